import type { ReactNode } from "react";

export function UpcomingView(_props: { onShowHistory: () => void }): ReactNode {
  return null;
}
