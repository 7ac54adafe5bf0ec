import type { PlayerSeason, TeamSeason } from "@amical/api-client";
import { Card, Row, RowGroup, Section, Text, XStack, YStack } from "@amical/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ShirtNumber } from "../teams/ShirtNumber";

export function PlayingTimeBars({ season }: { season: TeamSeason }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("statistics.playingTime.title")}>
      {season.players.length === 0 ? (
        <RowGroup>
          <Row
            icon={Users}
            title={t("statistics.noPlayers.title")}
            subtitle={t("statistics.noPlayers.message")}
          />
        </RowGroup>
      ) : (
        <Card>
          <Text variant="caption">{t("statistics.playingTime.explanation")}</Text>
          {season.players.map((player) => (
            <PlayerBar key={player.id} player={player} teamMatchCount={season.matchCount} />
          ))}
        </Card>
      )}
    </Section>
  );
}

type PlayerBarProps = { player: PlayerSeason; teamMatchCount: number };

function PlayerBar({
  player: { name, number, matchCount },
  teamMatchCount,
}: PlayerBarProps): ReactNode {
  const { t } = useTranslation();
  const percentage = teamMatchCount === 0 ? 0 : (100 * matchCount) / teamMatchCount;
  const matchCountLabel = t("statistics.playingTime.matchCount", { count: matchCount });
  return (
    <XStack
      accessible
      role="img"
      aria-label={`${name}, ${matchCountLabel}`}
      alignItems="center"
      gap="$3"
    >
      <ShirtNumber number={number} />
      <YStack flex={1} gap="$1.5">
        <XStack alignItems="flex-end" gap="$2">
          <Text variant="label" flex={1}>
            {name}
          </Text>
          <Text variant="caption">{matchCountLabel}</Text>
        </XStack>
        <XStack height={8} overflow="hidden" borderRadius="$round" backgroundColor="$surfaceMuted">
          <YStack width={`${percentage}%`} borderRadius="$round" backgroundColor="$primary" />
        </XStack>
      </YStack>
    </XStack>
  );
}
