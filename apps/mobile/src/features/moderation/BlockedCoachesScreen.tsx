import type { ReactNode } from "react";

export function BlockedCoachesScreen(): ReactNode {
  return null;
}
