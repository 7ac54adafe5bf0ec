import { fontFamilies, useColors, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

const TAIL_RADIUS = 6;

const VARIANT_COLORS = {
  received: { background: "$surface", border: "$borderColor", foreground: "color" },
  sent: { background: "$primary", border: "$primary", foreground: "onPrimary" },
  pending: { background: "$primarySoft", border: "$primary", foreground: "color" },
  rejected: { background: "$dangerSoft", border: "$danger", foreground: "color" },
} as const;

type MessageBubbleProps = { text: string; variant: keyof typeof VARIANT_COLORS };

export function MessageBubble({ text, variant }: MessageBubbleProps): ReactNode {
  const colors = useColors();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <YStack
      maxWidth="80%"
      paddingHorizontal={14}
      paddingVertical={9}
      borderRadius={18}
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
      {...(variant === "received"
        ? { alignSelf: "flex-start", borderBottomLeftRadius: TAIL_RADIUS }
        : { alignSelf: "flex-end", borderBottomRightRadius: TAIL_RADIUS })}
    >
      {/* Tamagui's Text drops `userSelect` on a phone, and a message must be copyable. */}
      <Text selectable style={[styles.text, { color: colors[foreground] }]}>
        {text}
      </Text>
    </YStack>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
});
