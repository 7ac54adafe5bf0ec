import type { ReactNode } from "react";
import { YStack } from "tamagui";

import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

/** A red counter of unread items. It renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <YStack
      minWidth={18}
      paddingHorizontal={5}
      paddingVertical={1}
      alignItems="center"
      borderRadius="$round"
      backgroundColor="$signal"
    >
      <Text variant="badge" fontFamily="$bold" fontSize={11} color="$white">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
