import { Field, IconButton, TextField, XStack, YStack } from "@amical/ui";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { TeamFieldsProps } from "./teamSchema";

type PlayerFieldRowProps = TeamFieldsProps & { index: number; onRemove: () => void };

/** A shirt number and a name. Their errors are below the row, since the number field is narrow. */
export function PlayerFieldRow({ control, index, onRemove }: PlayerFieldRowProps): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref: numberRef, value: number, onChange: setNumber },
    fieldState: { error: numberError },
    // Changing one number can resolve the duplicate of another row.
  } = useController({ control, name: `players.${index}.number`, rules: { deps: "players" } });
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState: { error: nameError },
  } = useController({ control, name: `players.${index}.name` });
  const position = index + 1;

  return (
    <Field error={(numberError ?? nameError)?.message}>
      <XStack alignItems="center" gap="$1.5">
        <YStack width={60}>
          <TextField
            ref={numberRef}
            label={t("teams.players.number", { position })}
            isLabelHidden
            isInvalid={Boolean(numberError)}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            value={number}
            onChangeText={setNumber}
          />
        </YStack>
        <YStack flex={1}>
          <TextField
            ref={nameRef}
            label={t("teams.players.name", { position })}
            isLabelHidden
            isInvalid={Boolean(nameError)}
            placeholder={t("teams.players.namePlaceholder")}
            autoComplete="off"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            value={name}
            onChangeText={setName}
          />
        </YStack>
        <IconButton icon={X} label={t("teams.players.remove", { position })} onPress={onRemove} />
      </XStack>
    </Field>
  );
}
