import type { LineupInput, LineupPlayer } from "@amical/api-client";
import { Icon, RowGroup, Section, TextButton, Touchable, YStack } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlayerRow } from "../teams/PlayerRow";
import { toggleSelection } from "../teams/selection";

type LineupFieldProps = { control: Control<LineupInput>; players: LineupPlayer[] };

export function LineupField({ control, players }: LineupFieldProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: selectedIds, onChange },
  } = useController({ control, name: "playerIds" });
  const squadIds = players.map((player) => player.id);
  const isSquadSelected = squadIds.every((id) => selectedIds.includes(id));
  return (
    <Section
      title={t("statistics.lineup.selectedCount", {
        selectedCount: selectedIds.length,
        playerCount: players.length,
      })}
      action={
        <TextButton
          label={t(isSquadSelected ? "statistics.lineup.clear" : "statistics.lineup.selectAll")}
          onPress={() => onChange(isSquadSelected ? [] : squadIds)}
        />
      }
    >
      <RowGroup>
        {players.map((player) => (
          <PlayerCheckbox
            key={player.id}
            player={player}
            isChecked={selectedIds.includes(player.id)}
            onPress={() => onChange(toggleSelection(squadIds, selectedIds, player.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type PlayerCheckboxProps = { player: LineupPlayer; isChecked: boolean; onPress: () => void };

function PlayerCheckbox({ player, isChecked, onPress }: PlayerCheckboxProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <PlayerRow
        player={player}
        trailing={
          <YStack
            width={26}
            height={26}
            alignItems="center"
            justifyContent="center"
            borderRadius="$badge"
            borderWidth={1.5}
            borderColor={isChecked ? "$primary" : "$colorSecondary"}
            backgroundColor={isChecked ? "$primary" : "$surface"}
          >
            {isChecked && <Icon icon={Check} size={18} color="onPrimary" />}
          </YStack>
        }
      />
    </Touchable>
  );
}
