import type { ReactNode } from "react";

export function PlayingTimeScreen(): ReactNode {
  return null;
}
