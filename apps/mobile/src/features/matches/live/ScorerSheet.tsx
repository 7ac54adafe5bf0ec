import type { AddGoalCommand, MatchDetail, MatchPlayer, Side } from "@amical/api-client";
import {
  Button,
  Crest,
  Sheet,
  type SheetController,
  Text,
  Touchable,
  XStack,
  YStack,
} from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../../lib/text";
import { formatMinute } from "./clock";
import { formatPlayer } from "./goals";
import { formatSide } from "./sides";

/** What the tap on "+ Goal" fixes, before the scorer is chosen. */
export type GoalDraft = { side: Side; minute: number };
export type Scorer = Pick<AddGoalCommand, "playerId" | "ownGoal">;

type ScorerSheetProps = {
  sheet: SheetController;
  match: MatchDetail;
  draft: GoalDraft;
  onSelect: (scorer: Scorer) => void;
};

export function ScorerSheet({ sheet, match, draft, onSelect }: ScorerSheetProps): ReactNode {
  const { t } = useTranslation();
  const players = match[`${draft.side}Players`];
  return (
    <Sheet
      sheet={sheet}
      title={t("live.scorer.title")}
      subtitle={joinDetails(formatSide(match, draft.side), formatMinute(draft.minute))}
      leading={<Crest team={match[`${draft.side}Team`]} size={38} />}
      footer={
        <XStack gap="$2">
          <Button
            label={t("live.scorer.unknown")}
            variant="secondary"
            flexGrow={1}
            onPress={() => onSelect({})}
          />
          <Button
            label={t("live.scorer.ownGoal")}
            variant="secondary"
            flexGrow={1}
            onPress={() => onSelect({ ownGoal: true })}
          />
        </XStack>
      }
    >
      {players.length > 0 ? (
        <XStack flexWrap="wrap" marginHorizontal={-4} rowGap="$2">
          {players.map((player) => (
            <PlayerTile
              key={player.id}
              player={player}
              onPress={() => onSelect({ playerId: player.id })}
            />
          ))}
        </XStack>
      ) : (
        <Text variant="secondary">{t("live.scorer.noPlayers")}</Text>
      )}
    </Sheet>
  );
}

function PlayerTile({ player, onPress }: { player: MatchPlayer; onPress: () => void }): ReactNode {
  return (
    <Touchable
      aria-label={formatPlayer(player.number, player.name)}
      onPress={onPress}
      style={{ width: "25%", paddingHorizontal: 4 }}
    >
      <YStack
        flexGrow={1}
        minHeight={72}
        justifyContent="center"
        padding="$1"
        borderRadius="$button"
        backgroundColor="$surfaceMuted"
      >
        <Text variant="figure" fontSize={24} lineHeight={28} textAlign="center">
          {player.number}
        </Text>
        {player.name ? (
          <Text variant="caption" textAlign="center" numberOfLines={1}>
            {player.name}
          </Text>
        ) : null}
      </YStack>
    </Touchable>
  );
}
