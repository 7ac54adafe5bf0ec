import type { ReactNode } from "react";

export function MatchModeScreen(): ReactNode {
  return null;
}
