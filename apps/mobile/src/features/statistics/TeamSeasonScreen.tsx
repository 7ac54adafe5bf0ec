import type { ReactNode } from "react";

export function TeamSeasonScreen(): ReactNode {
  return null;
}
