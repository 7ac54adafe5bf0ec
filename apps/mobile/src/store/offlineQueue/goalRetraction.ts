import { api, type MatchDetail } from "@amical/api-client";

import { hasErrorCode } from "../../lib/apiError";
import { storeMatch } from "../realtime/cacheUpdates";
import type { AppThunk } from "../types";
import { selectRetractedClientId } from "./slice";

const TRANSIENT_ERROR_CODES = [
  "network",
  "rate_limited",
  "service_unavailable",
  "internal_error",
] as const;

/** Deletes the retracted goal if `match` has it. Resolves to false if that must be retried. */
export function deleteRetractedGoal(match: MatchDetail | null): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const retractedClientId = selectRetractedClientId(getState());
    const goal = match?.goals.find(({ clientId }) => clientId === retractedClientId);
    if (!goal) return true;
    const { data, error } = await dispatch(
      api.endpoints.deleteGoal.initiate({ id: goal.id }, { track: false }),
    );
    if (data) dispatch(storeMatch(data));
    return !TRANSIENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
  };
}
