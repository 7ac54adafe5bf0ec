import type { MatchSummary } from "@amical/api-client";
import { Badge, kitColors, Logo, PitchLines, Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDateWithYear } from "../../../lib/dates";
import { joinDetails } from "../../../lib/text";
import { Scoreboard, ScoreFigure } from "../Scoreboard";

/** The image of a confirmed result. It is made public, so it must never name a player. */
export function ResultImage({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack backgroundColor="$navy">
      <YStack gap="$5" paddingTop="$6" paddingBottom="$8">
        <PitchLines />
        <YStack gap="$1" paddingHorizontal="$4">
          <Text variant="section" color="$accent" textAlign="center">
            {joinDetails(t("matches.title"), t(`enums.sport.${match.sport}`))}
          </Text>
          <Text variant="caption" color="$whiteSecondary" textAlign="center">
            {joinDetails(formatDateWithYear(match.date), match.commune)}
          </Text>
        </YStack>
        <Scoreboard match={match} crestSize={72}>
          <ScoreFigure score={match} />
          <Badge tone="onDark" label={t("matches.status.confirmed")} />
        </Scoreboard>
      </YStack>
      <XStack height={5}>
        <YStack flex={1} backgroundColor={kitColors[match.homeTeam.kitColor].fill} />
        <YStack flex={1} backgroundColor={kitColors[match.awayTeam.kitColor].fill} />
      </XStack>
      <YStack alignItems="center" paddingVertical="$2" scale={0.75}>
        <Logo />
      </YStack>
    </YStack>
  );
}
