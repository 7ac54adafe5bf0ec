import type { ReactNode } from "react";

export function OwnTeamList(): ReactNode {
  return null;
}
