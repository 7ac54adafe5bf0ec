import type { ChallengeCard } from "@amical/api-client";
import { Card, Crest, Icon, Text, Touchable, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatSchedule } from "../../lib/dates";
import { MatchWarnings } from "../matches/MatchWarnings";
import { openCoachProfile } from "../teams/openCoachProfile";
import { ChallengeAnswerButtons } from "./ChallengeAnswerButtons";
import { formatChallengeSummary } from "./challengeLabels";

/** The crest leads to the opponent's coach, and the text to the challenge. */
export function PendingChallengeCard({ challenge }: { challenge: ChallengeCard }): ReactNode {
  const { t } = useTranslation();
  const { opponentTeam } = challenge;
  return (
    <Card>
      <XStack alignItems="center">
        <Touchable
          aria-label={t("challenges.openCoachProfile", { club: opponentTeam.club })}
          style={{ paddingRight: 12 }}
          onPress={() => openCoachProfile(opponentTeam.coachId, opponentTeam.id)}
        >
          <Crest team={opponentTeam} />
        </Touchable>
        <Touchable
          style={{ flex: 1 }}
          onPress={() => router.navigate(`/challenges/${challenge.id}`)}
        >
          <XStack minHeight="$touchTarget" alignItems="center" gap="$1">
            <YStack flex={1} gap="$0.5">
              <Text variant="cardTitle">{formatChallengeSummary(challenge)}</Text>
              <Text variant="caption">{formatSchedule(challenge)}</Text>
            </YStack>
            <Icon icon={ChevronRight} size={18} color="colorSecondary" />
          </XStack>
        </Touchable>
      </XStack>
      {challenge.direction === "received" && (
        <>
          <MatchWarnings warnings={challenge.warnings} opponentCategory={opponentTeam.category} />
          <ChallengeAnswerButtons challenge={challenge} size="compact" />
        </>
      )}
    </Card>
  );
}
