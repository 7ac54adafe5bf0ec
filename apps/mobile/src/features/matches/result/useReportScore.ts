import { type ScoreReportInput, useReportScoreMutation } from "@amical/api-client";
import type { SheetController } from "@amical/ui";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router } from "expo-router";

import { type Action, useAction } from "../../../components/useAction";

/** Returns the action that reports a score, closes `sheet`, and opens the thread of a dispute. */
export function useReportScore(
  matchId: string,
  { homeScore, awayScore }: ScoreReportInput,
  sheet?: SheetController,
): Action {
  const [reportScore] = useReportScoreMutation();
  return useAction(async () => {
    const match = await reportScore({
      id: matchId,
      scoreReportInput: { homeScore, awayScore },
    }).unwrap();
    const isDisputed = match.state === "disputed";
    void notificationAsync(
      isDisputed ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success,
    );
    if (sheet) await new Promise<void>((resolve) => sheet.close(resolve));
    if (isDisputed && match.opponentCoach) router.push(`/conversations/${match.opponentCoach.id}`);
  });
}
