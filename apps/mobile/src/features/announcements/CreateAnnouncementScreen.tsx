import type { ReactNode } from "react";

export function CreateAnnouncementScreen(): ReactNode {
  return null;
}
