import type { ReactNode } from "react";

export function PushManager(): ReactNode {
  return null;
}
