import type { ReactNode } from "react";
import { styled, XStack, YStack } from "tamagui";

import { Card } from "./Card";

export const SkeletonBlock = styled(YStack, {
  height: 12,
  borderRadius: "$badge",
  backgroundColor: "$surfaceMuted",
});

/** Placeholders in the shape of a card with a crest, two lines of text and badges. */
export function SkeletonCards({ count = 4 }: { count?: number }): ReactNode {
  return (
    <YStack gap="$3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <XStack alignItems="center" gap="$3">
            <SkeletonBlock width={44} height={44} borderRadius="$field" />
            <YStack flex={1} gap="$2">
              <SkeletonBlock width="60%" height={14} />
              <SkeletonBlock width="78%" />
            </YStack>
            <SkeletonBlock width={54} height={20} />
          </XStack>
          <SkeletonBlock width="68%" />
          <XStack gap="$1.5">
            <SkeletonBlock width={100} height={24} />
            <SkeletonBlock width={60} height={24} />
          </XStack>
        </Card>
      ))}
    </YStack>
  );
}

/** Placeholders in the shape of rows with an avatar and two lines of text. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Card gap="$5">
      {Array.from({ length: count }, (_, index) => (
        <XStack key={index} alignItems="center" gap="$3">
          <SkeletonBlock width={44} height={44} borderRadius="$round" />
          <YStack flex={1} gap="$2">
            <SkeletonBlock width="45%" height={14} />
            <SkeletonBlock width="80%" />
          </YStack>
        </XStack>
      ))}
    </Card>
  );
}
