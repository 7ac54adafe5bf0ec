import { Text, YStack } from "@amical/ui";
import type { ReactNode } from "react";

export function ShirtNumber({ number }: { number: number }): ReactNode {
  return (
    <YStack
      minWidth={38}
      minHeight={38}
      justifyContent="center"
      borderRadius={10}
      backgroundColor="$surfaceMuted"
    >
      <Text variant="cardTitle" fontFamily="$extrabold" textAlign="center">
        {number}
      </Text>
    </YStack>
  );
}
