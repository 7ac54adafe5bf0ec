import type { MatchSummary } from "@amical/api-client";
import { Icon, PitchLines, Text, Touchable, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";

import { getMatchHref } from "./matchRoutes";
import { MatchStatus } from "./MatchStatus";
import { Scoreboard } from "./Scoreboard";

/** The navy card of a match, which opens the screen for its state. */
export function MatchCard({ match }: { match: MatchSummary }): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(getMatchHref(match))}>
      <YStack
        gap="$3"
        paddingTop="$4"
        paddingBottom="$3"
        overflow="hidden"
        borderRadius="$card"
        backgroundColor="$navy"
      >
        <PitchLines />
        <Scoreboard match={match} crestSize={52}>
          <MatchStatus match={match} />
        </Scoreboard>
        <XStack alignItems="center" justifyContent="center" gap="$1.5" paddingHorizontal="$4">
          <Icon icon={MapPin} size={14} color="whiteSecondary" />
          <Text variant="caption" color="$whiteSecondary" numberOfLines={1} flexShrink={1}>
            {match.place}
          </Text>
        </XStack>
      </YStack>
    </Touchable>
  );
}
