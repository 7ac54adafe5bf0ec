import { api, type MatchDetail } from "@amical/api-client";

import { type ApiError, isApiError } from "../../lib/apiError";
import type { AppThunk } from "../types";
import { selectRetractedClientId } from "./slice";

/** Deletes the retracted goal if `match` has it. Resolves to the error of that deletion, if any. */
export function deleteRetractedGoal(
  match: MatchDetail | null,
): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, getState) => {
    const retractedClientId = selectRetractedClientId(getState());
    const goal = match?.goals.find(({ clientId }) => clientId === retractedClientId);
    if (!goal) return undefined;

    const { error } = await dispatch(
      api.endpoints.deleteGoal.initiate({ id: goal.id }, { track: false }),
    );
    return isApiError(error) ? error : undefined;
  };
}
