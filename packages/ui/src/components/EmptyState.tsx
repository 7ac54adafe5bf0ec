import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { YStack } from "tamagui";

import { PitchIllustration, type PitchIllustrationProps } from "../graphics/PitchIllustration";
import { Text } from "./Text";

/** Below this window height, the spacing shrinks so that the actions need no scrolling. */
const COMPACT_WINDOW_HEIGHT = 700;

type EmptyStateProps = PitchIllustrationProps & {
  title: string;
  message?: string;
  /** The actions that fill the screen or lead away from it. */
  children?: ReactNode;
};

export function EmptyState({
  title,
  message,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <YStack
      alignItems="center"
      gap={isCompact ? "$2" : "$3"}
      paddingHorizontal="$4"
      paddingVertical={isCompact ? "$2" : "$8"}
    >
      <PitchIllustration {...illustrationProps} />
      <Text
        role="heading"
        aria-level={2}
        variant="subtitle"
        textAlign="center"
        marginTop="$3"
        maxWidth="100%"
      >
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" textAlign="center" maxWidth="100%">
          {message}
        </Text>
      ) : null}
      <YStack alignSelf="stretch" gap="$2" marginTop="$2">
        {children}
      </YStack>
    </YStack>
  );
}
