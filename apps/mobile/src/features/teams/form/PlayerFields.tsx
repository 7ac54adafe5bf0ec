import { Button, Section, Text, useSheet, XStack } from "@amical/ui";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PasteSquadSheet } from "../squad/PasteSquadSheet";
import { findFreeShirtNumber } from "../squad/shirtNumbers";
import { PlayerFieldRow } from "./PlayerFieldRow";
import type { TeamFieldsProps } from "./teamSchema";
import { buildPlayerValues } from "./teamValues";

export function PlayerFields({ control }: TeamFieldsProps): ReactNode {
  const { t } = useTranslation();
  const pasteSheet = useSheet();
  const { fields, append, remove } = useFieldArray({ control, name: "players" });
  const takenNumbers = useWatch({
    control,
    name: "players",
    compute: (players) => players.map((player) => Number(player.number)),
  });
  const freeNumber = findFreeShirtNumber(takenNumbers);

  function addEmptyRow(number: number): void {
    append(buildPlayerValues({ name: "", number }), { focusName: `players.${fields.length}.name` });
  }

  return (
    <Section
      title={t("teams.fields.players")}
      action={
        fields.length > 0 && (
          <Text variant="caption">{t("teams.playerCount", { count: fields.length })}</Text>
        )
      }
    >
      <Text variant="caption">{t("teams.players.privacy")}</Text>
      {fields.map((field, index) => (
        <PlayerFieldRow
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {freeNumber !== undefined && (
        <XStack flexWrap="wrap" gap="$2">
          <Button
            label={t("teams.players.add")}
            icon={Plus}
            variant="secondary"
            size="compact"
            flexGrow={1}
            onPress={() => addEmptyRow(freeNumber)}
          />
          <Button
            label={t("teams.squad.title")}
            icon={ClipboardPaste}
            variant="secondary"
            size="compact"
            flexGrow={1}
            onPress={pasteSheet.open}
          />
        </XStack>
      )}
      <PasteSquadSheet
        sheet={pasteSheet}
        takenNumbers={takenNumbers}
        onAdd={(players) => append(players.map(buildPlayerValues), { shouldFocus: false })}
      />
    </Section>
  );
}
