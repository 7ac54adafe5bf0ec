import { enumValues, type TeamSeason } from "@amical/api-client";
import { Badge, BadgeRow, PitchLines, Row, RowGroup, Text, XStack, YStack } from "@amical/ui";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function SeasonRecordCard({ season }: { season: TeamSeason }): ReactNode {
  const { t } = useTranslation();
  if (season.matchCount === 0) {
    return (
      <RowGroup>
        <Row
          icon={Trophy}
          title={t("statistics.season.empty.title")}
          subtitle={t("statistics.season.empty.message")}
        />
      </RowGroup>
    );
  }
  return (
    <YStack gap="$3" padding="$4" overflow="hidden" borderRadius="$card" backgroundColor="$navy">
      <PitchLines />
      <Text variant="caption" color="$whiteSecondary" textAlign="center">
        {t("statistics.season.playedCount", { count: season.matchCount })}
      </Text>
      <XStack>
        {enumValues.Outcome.map((outcome) => (
          <OutcomeTotal
            key={outcome}
            count={season[outcome]}
            label={t(`statistics.season.${outcome}`, { count: season[outcome] })}
          />
        ))}
      </XStack>
      <BadgeRow justifyContent="center">
        <Badge tone="onDark" label={t("statistics.season.goalsFor", { count: season.goalsFor })} />
        <Badge
          tone="onDark"
          label={t("statistics.season.goalsAgainst", { count: season.goalsAgainst })}
        />
      </BadgeRow>
    </YStack>
  );
}

function OutcomeTotal({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <YStack accessible role="group" aria-label={`${count} ${label}`} flex={1} alignItems="center">
      <Text variant="score" fontSize={40} lineHeight={48} color="$white">
        {count}
      </Text>
      <Text variant="captionStrong" color="$white">
        {label}
      </Text>
    </YStack>
  );
}
