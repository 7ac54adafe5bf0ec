import type { MatchSummary } from "@amical/api-client";
import { Icon, Text, XStack } from "@amical/ui";
import Circle from "lucide-react-native/icons/circle";
import Pause from "lucide-react-native/icons/pause";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SECOND_MS } from "../../../lib/dates";
import { useServerNow } from "../../../store/hooks";
import { computeMinute, formatMinute } from "./clock";

/** The minute of a match in progress. It owns the timer, so that a tick renders nothing else. */
export function MatchClock({ match }: { match: MatchSummary }): ReactNode {
  const { t } = useTranslation();
  const minute = computeMinute(match, useServerNow(SECOND_MS));
  const isPaused = match.state === "paused";
  const foreground = isPaused ? "onAccent" : "white";
  return (
    <XStack
      accessible
      role="timer"
      aria-label={t(isPaused ? "live.clock.paused" : "live.clock.running", { minute })}
      alignItems="center"
      gap="$1.5"
      paddingHorizontal="$3"
      paddingVertical="$1"
      borderRadius="$round"
      backgroundColor={isPaused ? "$accent" : "$signal"}
    >
      <Icon icon={isPaused ? Pause : Circle} size={isPaused ? 13 : 9} color={foreground} isFilled />
      <Text variant="heading" color={`$${foreground}`}>
        {formatMinute(minute)}
      </Text>
    </XStack>
  );
}
