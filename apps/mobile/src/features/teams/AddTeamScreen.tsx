import type { ReactNode } from "react";

export function AddTeamScreen(): ReactNode {
  return null;
}
