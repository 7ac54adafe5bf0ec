import type { PlayerInput } from "@amical/api-client";
import { Button, Sheet, type SheetController, TextField } from "@amical/ui";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { parseSquad } from "./parseSquad";
import { SquadPreview } from "./SquadPreview";

/** Twice the largest squad. The preview is not virtualized. */
const MAX_LINE_COUNT = 200;

type PasteSquadSheetProps = {
  sheet: SheetController;
  takenNumbers: number[];
  onAdd: (players: PlayerInput[]) => void;
};

export function PasteSquadSheet({ sheet, takenNumbers, onAdd }: PasteSquadSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const lines = parseSquad(text, takenNumbers);
  const isTooLong = lines.length > MAX_LINE_COUNT;
  const players = lines.flatMap((line) => (line.kind === "player" ? [line.player] : []));

  function addPlayers(): void {
    onAdd(players);
    setText("");
  }

  return (
    <Sheet
      sheet={sheet}
      title={t("teams.squad.title")}
      subtitle={t("teams.squad.subtitle")}
      footer={
        <Button
          label={t("teams.squad.add", { count: players.length })}
          isDisabled={players.length === 0 || isTooLong}
          onPress={() => sheet.close(addPlayers)}
        />
      }
    >
      <TextField
        label={t("teams.squad.label")}
        isLabelHidden
        placeholder={t("teams.squad.placeholder")}
        error={isTooLong ? t("teams.squad.tooManyLines", { limit: MAX_LINE_COUNT }) : undefined}
        multiline
        numberOfLines={5}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {lines.length > 0 && !isTooLong && <SquadPreview lines={lines} />}
    </Sheet>
  );
}
