import type { ReactNode } from "react";

export function MatchHistoryList(): ReactNode {
  return null;
}
