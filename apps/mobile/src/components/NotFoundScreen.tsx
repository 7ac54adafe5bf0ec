import { Screen } from "@amical/ui";
import type { ReactNode } from "react";

import { NotFoundState } from "./NotFoundState";
import { ScreenHeader } from "./ScreenHeader";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader />
      <NotFoundState />
    </Screen>
  );
}
