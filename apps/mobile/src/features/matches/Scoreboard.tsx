import type { MatchTeamSummary, ScoreReportInput } from "@amical/api-client";
import { Crest, Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { formatClub, formatScore } from "./matchLabels";
import { getCrestTeam, type MatchSides } from "./matchTeams";

const NARROW_WINDOW_WIDTH = 360;

type ScoreboardProps = {
  match: MatchSides;
  crestSize: number;
  /** Centred between the teams. */
  children: ReactNode;
};

/** The home and away teams side by side, for a navy background. */
export function Scoreboard({ match, crestSize, children }: ScoreboardProps): ReactNode {
  return (
    <XStack gap="$1" paddingHorizontal="$2">
      <TeamColumn team={match.homeTeam} crestSize={crestSize} />
      <YStack maxWidth="44%" alignItems="center" gap="$1">
        {children}
      </YStack>
      <TeamColumn team={match.awayTeam} crestSize={crestSize} />
    </XStack>
  );
}

function TeamColumn({ team, crestSize }: { team: MatchTeamSummary; crestSize: number }): ReactNode {
  return (
    <YStack flex={1} gap="$0.5">
      <YStack alignItems="center" marginBottom="$1.5">
        <Crest team={getCrestTeam(team)} size={crestSize} />
      </YStack>
      <Text variant="label" fontFamily="$bold" color="$white" textAlign="center" numberOfLines={3}>
        {formatClub(team)}
      </Text>
      <Text variant="caption" color="$whiteSecondary" textAlign="center" numberOfLines={2}>
        {team.name}
      </Text>
    </YStack>
  );
}

/** The score in the centre of a `Scoreboard`, scaled down where it would squeeze the teams. */
export function ScoreFigure({ score }: { score: ScoreReportInput }): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  const hasTwoDigits = Math.max(score.homeScore, score.awayScore) > 9;
  const fontSize = (hasTwoDigits ? 40 : 54) * (windowWidth < NARROW_WINDOW_WIDTH ? 0.8 : 1);
  return (
    <Text variant="score" fontSize={fontSize} color="$white" maxFontSizeMultiplier={1}>
      {formatScore(score)}
    </Text>
  );
}
