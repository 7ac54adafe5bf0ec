import type { ReactNode } from "react";

export function EditTeamScreen(): ReactNode {
  return null;
}
