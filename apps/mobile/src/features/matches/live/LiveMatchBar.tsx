import type { ReactNode } from "react";

export function LiveMatchBar(): ReactNode {
  return null;
}
