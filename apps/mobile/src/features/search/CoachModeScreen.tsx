import type { ReactNode } from "react";

export function CoachModeScreen(): ReactNode {
  return null;
}
