import type { AddGoalCommand, MatchDetail } from "@amical/api-client";

import { useAppSelector } from "../../../store/hooks";
import { selectQueuedCommands, selectRetractedClientId } from "../../../store/offlineQueue/slice";
import { type DisplayedGoal, mergeGoals } from "./goals";

export function useQueuedGoalCommands(matchId: string): AddGoalCommand[] {
  return useAppSelector(selectQueuedCommands)
    .filter((command) => command.type === "goal.add")
    .filter((command) => command.matchId === matchId);
}

/** Returns the goals that `match` will have once this phone's queue is sent. */
export function useLiveGoals(match: MatchDetail): DisplayedGoal[] {
  const commands = useQueuedGoalCommands(match.id);
  const retractedClientId = useAppSelector(selectRetractedClientId);
  return mergeGoals(match, commands).filter(({ clientId }) => clientId !== retractedClientId);
}
