import { Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";

type ScreenTitleProps = { title: string; subtitle?: string; trailing?: ReactNode };

export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactNode {
  return (
    <YStack>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap="$2">
        <Text role="heading" aria-level={1} variant="title" paddingVertical="$1.5" flexShrink={1}>
          {title}
        </Text>
        {trailing}
      </XStack>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </YStack>
  );
}
