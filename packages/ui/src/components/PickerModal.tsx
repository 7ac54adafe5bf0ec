import type { ReactNode } from "react";
import { Modal, Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { YStack } from "tamagui";

import { Button } from "./Button";
import { Text } from "./Text";

type PickerModalProps = {
  isOpen: boolean;
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
};

/** Holds a native picker, whose wheels cannot turn in a `Sheet`: its pan gesture takes every drag. */
export function PickerModal({
  isOpen,
  title,
  closeLabel,
  onClose,
  children,
}: PickerModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" visible={isOpen} onRequestClose={onClose}>
      <YStack flex={1} backgroundColor="rgba(0, 0, 0, 0.5)">
        <Pressable aria-hidden onPress={onClose} style={{ flex: 1 }} />
        <YStack
          gap="$3"
          padding="$4"
          paddingBottom={16 + insets.bottom}
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$surface"
        >
          <Text role="heading" aria-level={2} variant="subtitle">
            {title}
          </Text>
          <YStack alignItems="center">{children}</YStack>
          <Button label={closeLabel} onPress={onClose} />
        </YStack>
      </YStack>
    </Modal>
  );
}
