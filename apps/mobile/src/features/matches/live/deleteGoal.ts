import { api } from "@amical/api-client";

import { goalRetracted, selectQueuedCommands } from "../../../store/offlineQueue/slice";
import type { AppThunk } from "../../../store/types";

/** Deletes the goal `clientId` from the queue or from the server, or rejects with an `ApiError`. */
export function deleteGoal(
  matchId: string,
  clientId: string,
  { onlyIfDuplicate = false } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectQueuedCommands(getState()).some((command) => command.clientId === clientId)) {
      dispatch(goalRetracted(clientId));
      return;
    }
    const match = api.endpoints.getMatch.select({ id: matchId })(getState()).data;
    const id = match?.goals.find((goal) => goal.clientId === clientId)?.id;
    // The opponent can have deleted it first.
    if (id === undefined) return;
    await dispatch(
      api.endpoints.deleteGoal.initiate({ id, onlyIfDuplicate }, { track: false }),
    ).unwrap();
  };
}
