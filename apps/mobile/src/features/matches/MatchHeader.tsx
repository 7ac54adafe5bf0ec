import { PitchLines, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "../../components/LightStatusBar";
import { ScreenHeader } from "../../components/ScreenHeader";
import type { MatchSides } from "./matchTeams";
import { Scoreboard } from "./Scoreboard";

type MatchHeaderProps = {
  match: MatchSides;
  title: string;
  trailing?: ReactNode;
  /** Centred between the teams. */
  children: ReactNode;
};

/** The navy header of a match, as the first child of a `Screen` with `isUnderStatusBar`. */
export function MatchHeader({ match, title, trailing, children }: MatchHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      gap="$2"
      marginBottom="$1.5"
      paddingTop={insets.top}
      paddingBottom="$5"
      overflow="hidden"
      borderBottomLeftRadius="$sheet"
      borderBottomRightRadius="$sheet"
      backgroundColor="$navy"
    >
      <LightStatusBar />
      <PitchLines />
      <ScreenHeader title={title} trailing={trailing} isOnDark />
      <Scoreboard match={match} crestSize={64}>
        {children}
      </Scoreboard>
    </YStack>
  );
}
