import { Crest, type CrestTeam, Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";

type TeamHeadingProps = {
  team: CrestTeam | null;
  title: string;
  subtitle: string;
  size?: "regular" | "large";
  trailing?: ReactNode;
};

/** A crest beside two lines of text: the first row of every card about a team. */
export function TeamHeading({
  team,
  title,
  subtitle,
  size = "regular",
  trailing,
}: TeamHeadingProps): ReactNode {
  const isLarge = size === "large";
  return (
    <XStack alignItems="center" gap="$3">
      <Crest team={team} size={isLarge ? 60 : 44} />
      <YStack flex={1} gap="$0.5">
        <Text variant={isLarge ? "subtitle" : "cardTitle"}>{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </YStack>
      {trailing}
    </XStack>
  );
}
