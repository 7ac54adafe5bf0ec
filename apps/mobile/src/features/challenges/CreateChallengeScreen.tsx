import type { ReactNode } from "react";

export function CreateChallengeScreen(): ReactNode {
  return null;
}
