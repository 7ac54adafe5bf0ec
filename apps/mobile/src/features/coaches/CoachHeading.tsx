import type { CoachProfile } from "@amical/api-client";
import { Avatar, Badge, BadgeRow, SkeletonBlock, Text, XStack, YStack } from "@amical/ui";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatCoachName, joinDetails } from "../../lib/text";

const AVATAR_SIZE = 64;

export function CoachHeading({ coach }: { coach: CoachProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap="$3">
      <Avatar person={coach} size={AVATAR_SIZE} />
      <YStack flex={1} gap="$0.5">
        <Text role="heading" aria-level={1} variant="subtitle">
          {formatCoachName(coach)}
        </Text>
        <Text variant="caption">
          {joinDetails(t("coaches.role"), t(`enums.region.${coach.region}`))}
        </Text>
        <BadgeRow marginTop="$1">
          {coach.playedMatchCount > 0 ? (
            <Badge
              tone="success"
              icon={ShieldCheck}
              label={t("coaches.playedMatchCount", { count: coach.playedMatchCount })}
            />
          ) : (
            <Badge label={t("coaches.noPlayedMatch")} />
          )}
        </BadgeRow>
      </YStack>
    </XStack>
  );
}

export function CoachHeadingSkeleton(): ReactNode {
  return (
    <XStack alignItems="center" gap="$3">
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius="$round" />
      <YStack flex={1} gap="$2">
        <SkeletonBlock width="60%" height={22} />
        <SkeletonBlock width="48%" />
        <SkeletonBlock width={130} height={24} />
      </YStack>
    </XStack>
  );
}
