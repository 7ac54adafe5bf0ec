import { Screen, ScreenScroll } from "@amical/ui";
import type { ReactNode } from "react";

import { getDisplayableData } from "./query";
import { QueryView, type QueryViewProps } from "./QueryView";
import { ScreenHeader } from "./ScreenHeader";

/** A `QueryView` whose `children` render a whole `Screen`. The other states get one with `title`. */
export function QueryScreen<Data>({
  title,
  ...viewProps
}: QueryViewProps<Data> & { title?: string }): ReactNode {
  const data = getDisplayableData(viewProps.query);
  if (data !== undefined) return viewProps.children(data);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        <QueryView {...viewProps} />
      </ScreenScroll>
    </Screen>
  );
}
