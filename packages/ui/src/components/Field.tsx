import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { styled, XStack, YStack } from "tamagui";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useScreenReaderAlert } from "./useScreenReaderAlert";

type FieldProps = { label?: string; hint?: string; error?: string; children: ReactNode };

/** A form control with its label above, and its error or else its hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  useScreenReaderAlert(error && label ? `${label}, ${error}` : error);
  return (
    <YStack gap="$1.5">
      {label ? <Text variant="captionStrong">{label}</Text> : null}
      {children}
      {error ? (
        <XStack alignItems="center" gap="$1.5">
          <Icon icon={CircleAlert} size={15} color="danger" />
          <Text role="alert" variant="caption" color="$danger" flex={1}>
            {error}
          </Text>
        </XStack>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </YStack>
  );
}

/** The bordered box of a text or picker field. A thicker border takes its width from the padding. */
export const FieldBox = styled(XStack, {
  minHeight: "$control",
  alignItems: "center",
  gap: 10,
  paddingHorizontal: 14,
  paddingVertical: 1,
  borderRadius: "$field",
  borderWidth: 1,
  borderColor: "$borderColor",
  backgroundColor: "$surface",
  variants: {
    isFocused: {
      true: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0, borderColor: "$primary" },
    },
    isInvalid: {
      true: { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0, borderColor: "$danger" },
    },
  } as const,
});
