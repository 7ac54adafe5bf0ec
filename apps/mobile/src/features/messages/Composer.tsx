import { fieldLimits } from "@amical/api-client";
import {
  fontFamilies,
  IconButton,
  Text,
  useColors,
  useScreenReaderAlert,
  XStack,
  YStack,
} from "@amical/ui";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getFieldErrorMessage } from "../../lib/apiError";
import { countCodePoints } from "../../lib/text";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { draftChanged, selectDraft } from "../../store/offlineQueue/slice";
import { normalizeDraft, sendDraft } from "./unsentMessages";

const MAX_LENGTH = fieldLimits.SendMessageCommand.text.maxLength;
const COUNTER_MIN_LENGTH = MAX_LENGTH * 0.9;

type ComposerProps = { recipientId: string; onSent: () => void };

export function Composer({ recipientId, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const draft = useAppSelector((state) => selectDraft(state, recipientId));
  const length = countCodePoints(normalizeDraft(draft));
  const isTooLong = length > MAX_LENGTH;

  function sendMessage(): void {
    dispatch(sendDraft(recipientId));
    onSent();
  }

  return (
    <YStack
      gap="$2"
      paddingHorizontal="$4"
      paddingTop="$3"
      paddingBottom={12 + insets.bottom}
      borderTopWidth={1}
      borderColor="$borderColor"
      backgroundColor="$surface"
    >
      {length >= COUNTER_MIN_LENGTH && <LengthCounter length={length} isTooLong={isTooLong} />}
      <XStack alignItems="flex-end" gap="$2">
        {/* No `maxLength`: it counts UTF-16 code units, and truncates pasted text silently. */}
        <TextInput
          multiline
          aria-label={t("messages.composer")}
          placeholder={t("messages.composer")}
          placeholderTextColor={colors.colorSecondary}
          cursorColor={colors.primary}
          value={draft}
          onChangeText={(text) => dispatch(draftChanged({ recipientId, text }))}
          style={[
            styles.input,
            {
              color: colors.color,
              backgroundColor: colors.background,
              borderColor: isTooLong ? colors.danger : colors.borderColor,
            },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t("messages.send")}
          isDisabled={length === 0 || isTooLong}
          onPress={sendMessage}
        />
      </XStack>
    </YStack>
  );
}

function LengthCounter({ length, isTooLong }: { length: number; isTooLong: boolean }): ReactNode {
  const errorMessage = getFieldErrorMessage({ code: "too_long", limit: MAX_LENGTH });
  useScreenReaderAlert(isTooLong ? errorMessage : undefined);
  return (
    <XStack justifyContent="flex-end" gap="$2">
      {isTooLong && (
        <Text role="alert" variant="badge" color="$danger" flex={1}>
          {errorMessage}
        </Text>
      )}
      <Text variant="badge" color={isTooLong ? "$danger" : "$colorSecondary"}>
        {length} / {MAX_LENGTH}
      </Text>
    </XStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 124,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: 22,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
    // The caret shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
