import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { styled, XStack } from "tamagui";

import { type Tone, tones } from "../theme/themes";
import { Icon } from "./Icon";
import { Text } from "./Text";

type BadgeProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactNode {
  const { background, foreground } = tones[tone];
  return (
    <XStack
      flexShrink={1}
      maxWidth="100%"
      alignItems="center"
      gap="$1"
      paddingHorizontal="$2"
      paddingVertical="$1"
      borderRadius="$badge"
      backgroundColor={`$${background}`}
    >
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="badge" color={`$${foreground}`} flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

export const BadgeRow = styled(XStack, { flexWrap: "wrap", gap: "$1.5" });
