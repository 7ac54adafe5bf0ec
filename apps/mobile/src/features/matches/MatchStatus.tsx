import type { MatchSummary } from "@amical/api-client";
import { Badge, Text, type Tone } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isVenueInOtherTimeZone, SECOND_MS } from "../../lib/dates";
import { useServerNow } from "../../store/hooks";
import { formatCountdown, formatKickoffDay } from "./kickoffLabels";
import { MatchClock } from "./live/MatchClock";
import { getDisplayedScore } from "./matchScores";
import { ScoreFigure } from "./Scoreboard";

const STATE_TONES = {
  ended: "onDark",
  disputed: "danger",
  confirmed: "onDark",
  cancelled: "danger",
} satisfies Record<string, Tone>;

/** The centre of a `Scoreboard`: the kickoff time or the score, above the state. */
export function MatchStatus({ match }: { match: MatchSummary }): ReactNode {
  const now = useServerNow(5 * SECOND_MS);
  const score = getDisplayedScore(match);
  return (
    <>
      {score ? <ScoreFigure score={score} /> : <KickoffTime match={match} now={now} />}
      <StateBadge match={match} now={now} />
    </>
  );
}

function StateBadge({ match, now }: { match: MatchSummary; now: number }): ReactNode {
  const { t } = useTranslation();
  const { state } = match;
  if (state === "scheduled") return <Badge tone="onDark" label={formatCountdown(match, now)} />;
  if (state === "live" || state === "paused") return <MatchClock match={match} />;
  return <Badge tone={STATE_TONES[state]} label={t(`matches.status.${state}`)} />;
}

function KickoffTime({ match, now }: { match: MatchSummary; now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="caption" color="$whiteSecondary">
        {formatKickoffDay(match, now)}
      </Text>
      <Text
        variant="figure"
        fontSize={32}
        lineHeight={36}
        color="$white"
        textDecorationLine={match.state === "cancelled" ? "line-through" : "none"}
      >
        {match.time}
      </Text>
      {isVenueInOtherTimeZone(match) && (
        <Text variant="caption" color="$whiteSecondary">
          {t("common.localTime")}
        </Text>
      )}
    </>
  );
}
