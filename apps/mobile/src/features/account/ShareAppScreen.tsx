import type { ReactNode } from "react";

export function ShareAppScreen(): ReactNode {
  return null;
}
