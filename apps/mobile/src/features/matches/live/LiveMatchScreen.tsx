import type { ReactNode } from "react";

export function LiveMatchScreen(): ReactNode {
  return null;
}
