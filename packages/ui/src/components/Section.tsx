import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";

import { Text } from "./Text";

type SectionProps = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <YStack>
      <XStack minHeight={32} alignItems="center" justifyContent="space-between" gap="$3">
        <Text role="heading" aria-level={2} variant="section" flexShrink={1}>
          {title}
        </Text>
        {action}
      </XStack>
      <YStack gap="$3">{children}</YStack>
    </YStack>
  );
}
