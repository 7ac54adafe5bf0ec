import { useMatchPagesInfiniteQuery } from "@amical/api-client";
import { TextButton } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLoadedItems } from "../../../components/query";
import { ShowMoreButton } from "../../../components/ShowMoreButton";
import { MatchSection } from "../MatchSection";

const LATEST_RESULT_COUNT = 3;

export function UnconfirmedResultSection(): ReactNode {
  const { t } = useTranslation();
  const query = useMatchPagesInfiniteQuery({ view: "awaiting_confirmation" });
  return (
    <>
      <MatchSection title={t("matches.upcoming.unconfirmed")} matches={getLoadedItems(query)} />
      <ShowMoreButton query={query} />
    </>
  );
}

export function LatestResultSection({ onShowHistory }: { onShowHistory: () => void }): ReactNode {
  const { t } = useTranslation();
  // The History view has the same arguments, so it opens from the cache, offline too.
  const query = useMatchPagesInfiniteQuery({ view: "history" });
  return (
    <MatchSection
      title={t("matches.upcoming.latestResults")}
      matches={getLoadedItems(query).slice(0, LATEST_RESULT_COUNT)}
      action={<TextButton label={t("matches.upcoming.seeAll")} onPress={onShowHistory} />}
    />
  );
}
