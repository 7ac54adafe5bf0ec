import { type MatchDetail, useGetMatchQuery, useMatchPagesInfiniteQuery } from "@amical/api-client";
import { Icon, Text, Touchable, XStack } from "@amical/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLoadedItems } from "../../../components/query";
import { formatScore } from "../matchLabels";
import { getMatchHref } from "../matchRoutes";
import { isInProgress } from "./clock";
import { computeScore } from "./goals";
import { MatchClock } from "./MatchClock";
import { formatSide } from "./sides";
import { useLiveGoals } from "./useLiveGoals";

/** Leads back to each of the coach's matches in progress. */
export function LiveMatchBar(): ReactNode {
  const query = useMatchPagesInfiniteQuery({ view: "upcoming" });
  return getLoadedItems(query)
    .filter(isInProgress)
    .map(({ id }) => <MatchLoader key={id} id={id} />);
}

/** Pending goals merge only with the match's detail, which the live screen then has offline too. */
function MatchLoader({ id }: { id: string }): ReactNode {
  const { currentData: match } = useGetMatchQuery({ id });
  return match && isInProgress(match) && <MatchLink match={match} />;
}

function MatchLink({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const score = formatScore(computeScore(useLiveGoals(match)));
  return (
    <Touchable
      accessibilityHint={t("live.barHint")}
      onPress={() => router.push(getMatchHref(match))}
    >
      <XStack
        minHeight="$control"
        alignItems="center"
        gap="$2"
        paddingHorizontal="$3"
        paddingVertical="$1.5"
        backgroundColor="$navy"
      >
        <MatchClock match={match} />
        <Text variant="badge" color="$white" textAlign="right" numberOfLines={2} flex={1}>
          {formatSide(match, "home")}
        </Text>
        <Text variant="heading" fontFamily="$extrabold" color="$white">
          {score}
        </Text>
        <Text variant="badge" color="$white" numberOfLines={2} flex={1}>
          {formatSide(match, "away")}
        </Text>
        <Icon icon={ChevronRight} size={18} color="whiteSecondary" />
      </XStack>
    </Touchable>
  );
}
