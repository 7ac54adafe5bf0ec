import type { MatchDetail, Side } from "@amical/api-client";
import { kitColors, Text, Touchable, useSheet, XStack, YStack } from "@amical/ui";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { joinDetails } from "../../../lib/text";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { commandQueued } from "../../../store/offlineQueue/slice";
import { selectClockOffsetMs } from "../../../store/serverClock";
import { computeMinute } from "./clock";
import { type GoalDraft, type Scorer, ScorerSheet } from "./ScorerSheet";
import { formatSide, getDistinctKitColor } from "./sides";

export function GoalButtons({ match }: { match: MatchDetail }): ReactNode {
  const dispatch = useAppDispatch();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const sheet = useSheet();
  const [draft, setDraft] = useState<GoalDraft>({ side: "home", minute: 1 });
  // The sheet still takes taps while it closes, and a second one must not queue a second goal.
  const isDraftQueuedRef = useRef(false);

  function startDraft(side: Side): void {
    setDraft({ side, minute: computeMinute(match, Date.now() + clockOffsetMs) });
    isDraftQueuedRef.current = false;
    sheet.open();
  }

  function queueDraft(scorer: Scorer): void {
    const teamId = match[`${draft.side}TeamId`];
    if (isDraftQueuedRef.current || teamId === null) return;
    isDraftQueuedRef.current = true;
    dispatch(
      commandQueued({
        type: "goal.add",
        clientId: randomUUID(),
        matchId: match.id,
        teamId,
        minute: draft.minute,
        ...scorer,
      }),
    );
    void notificationAsync(NotificationFeedbackType.Success);
    sheet.close();
  }

  return (
    <XStack gap="$2">
      <GoalButton match={match} side="home" onPress={startDraft} />
      <GoalButton match={match} side="away" onPress={startDraft} />
      <ScorerSheet sheet={sheet} match={match} draft={draft} onSelect={queueDraft} />
    </XStack>
  );
}

type GoalButtonProps = { match: MatchDetail; side: Side; onPress: (side: Side) => void };

function GoalButton({ match, side, onPress }: GoalButtonProps): ReactNode {
  const { t } = useTranslation();
  const kitColor = getDistinctKitColor(match, side);
  const kit = kitColors[kitColor];
  // Without an outline, these two look like a disabled button in one of the themes.
  const hasOutline = kitColor === "white" || kitColor === "black";
  const sideLabel = formatSide(match, side);
  return (
    <Touchable
      aria-label={joinDetails(t("live.addGoal"), sideLabel)}
      onPress={() => onPress(side)}
      style={{ flex: 1 }}
    >
      <YStack
        flexGrow={1}
        minHeight={92}
        justifyContent="center"
        padding="$2"
        borderRadius={20}
        borderWidth={hasOutline ? 2 : 0}
        borderColor="$color"
        style={{ backgroundColor: kit.fill }}
      >
        <Text variant="figure" fontSize={22} textAlign="center" style={{ color: kit.text }}>
          {t("live.addGoal")}
        </Text>
        <Text
          variant="captionStrong"
          textAlign="center"
          numberOfLines={2}
          style={{ color: kit.text }}
        >
          {sideLabel}
        </Text>
      </YStack>
    </Touchable>
  );
}
