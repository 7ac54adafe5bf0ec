import type { ReactNode } from "react";

export function ResultScreen(): ReactNode {
  return null;
}
