import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "../components/Text";
import { Ball } from "./Ball";

/** The yellow ball mark and the name, for a dark background. */
export function Logo(): ReactNode {
  return (
    <XStack alignItems="center" gap={10}>
      <YStack padding={7} borderRadius={11} backgroundColor="$accent">
        <Ball size={24} color="pitchDark" />
      </YStack>
      <Text variant="title" fontSize={24} color="$white">
        Amical
      </Text>
    </XStack>
  );
}
