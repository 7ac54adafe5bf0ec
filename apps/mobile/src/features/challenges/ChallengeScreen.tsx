import type { ReactNode } from "react";

export function ChallengeScreen(): ReactNode {
  return null;
}
