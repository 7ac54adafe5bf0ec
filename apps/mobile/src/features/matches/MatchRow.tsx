import type { MatchSummary } from "@amical/api-client";
import { Badge, BadgeRow, Crest, Text, Touchable, XStack, YStack } from "@amical/ui";
import { differenceInYears } from "date-fns/differenceInYears";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  formatDateWithYear,
  formatDayAndMonth,
  formatShortDate,
  isVenueInOtherTimeZone,
} from "../../lib/dates";
import { joinDetails } from "../../lib/text";
import { formatClub, formatScore } from "./matchLabels";
import { getMatchHref } from "./matchRoutes";
import { getDisplayedScore } from "./matchScores";
import { getCrestTeam, getOpponentTeam, getOwnTeam } from "./matchTeams";
import { OutcomeBadge } from "./RecentForm";

type MatchProps = { match: MatchSummary };

/** A match from the viewer's side: it names the opponent, and the viewer's score comes first. */
export function MatchRow({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const opponentTeam = getOpponentTeam(match);
  return (
    <Touchable onPress={() => router.push(getMatchHref(match))}>
      <XStack alignItems="center" gap={10} paddingVertical={10}>
        <Crest team={getCrestTeam(opponentTeam)} size={36} />
        <YStack flex={1} gap="$0.5">
          <Text variant="label" numberOfLines={2}>
            {formatClub(opponentTeam)}
          </Text>
          <Text variant="caption">
            {joinDetails(
              formatRowDate(match),
              t(`enums.side.${match.viewerSide}`),
              getOwnTeam(match).name,
            )}
          </Text>
          <StateBadge match={match} />
        </YStack>
        <ScoreOrTime match={match} />
        {match.outcome && <OutcomeBadge outcome={match.outcome} />}
      </XStack>
    </Touchable>
  );
}

function formatRowDate({ state, date, kickoff, serverTime }: MatchSummary): string {
  if (differenceInYears(serverTime, kickoff) > 0) return formatDateWithYear(date);
  return state === "confirmed" ? formatDayAndMonth(date) : formatShortDate(date);
}

function ScoreOrTime({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const score = getDisplayedScore(match);
  if (score) {
    const reversedScore = { homeScore: score.awayScore, awayScore: score.homeScore };
    return (
      <Text variant="heading" fontFamily="$extrabold">
        {formatScore(match.viewerSide === "home" ? score : reversedScore)}
      </Text>
    );
  }
  const isCancelled = match.state === "cancelled";
  return (
    <YStack alignItems="flex-end">
      <Text
        variant="heading"
        color={isCancelled ? "$colorSecondary" : "$color"}
        textDecorationLine={isCancelled ? "line-through" : "none"}
      >
        {match.time}
      </Text>
      {isVenueInOtherTimeZone(match) && <Text variant="caption">{t("common.localTime")}</Text>}
    </YStack>
  );
}

const STATUS_TONES = {
  cancelled: "danger",
  disputed: "danger",
  scoreNeeded: "warning",
  toConfirm: "warning",
  awaitingOpponent: "neutral",
} as const;

function getRowStatus(match: MatchSummary): keyof typeof STATUS_TONES | null {
  if (match.state === "cancelled" || match.state === "disputed") return match.state;
  if (match.state !== "ended") return match.needsScore ? "scoreNeeded" : null;
  if (match.ownReport) return "awaitingOpponent";
  return match.opponentReport ? "toConfirm" : "scoreNeeded";
}

function StateBadge({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const status = getRowStatus(match);
  if (!status) return null;
  return (
    <BadgeRow marginTop="$1">
      <Badge tone={STATUS_TONES[status]} label={t(`matches.status.${status}`)} />
    </BadgeRow>
  );
}
