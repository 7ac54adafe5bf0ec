import { Badge } from "@amical/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isTransientError } from "../lib/apiError";
import { formatAge, MINUTE_MS } from "../lib/dates";
import { joinDetails } from "../lib/text";
import { useNow } from "../lib/useNow";
import { useIsOffline } from "../store/hooks";
import type { Query } from "./query";

type OfflineTagProps = {
  /** Adds the age of its data, and shows the tag too when the server did not answer it. */
  query?: Query<unknown>;
  /** Rendered in place of the tag while online. */
  children?: ReactNode;
};

export function OfflineTag({ query, children }: OfflineTagProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const now = useNow(MINUTE_MS);
  const fulfilledAt = query?.fulfilledTimeStamp;
  const isStale = fulfilledAt !== undefined && isTransientError(query?.error);
  if (!isOffline && !isStale) return children;
  const ageMs = now - (fulfilledAt ?? now);
  return (
    <Badge
      tone="warning"
      icon={CloudOff}
      label={joinDetails(t("common.offline"), ageMs >= MINUTE_MS && formatAge(ageMs))}
    />
  );
}
