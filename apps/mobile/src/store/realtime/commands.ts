import type { CommandRejectedFrame, MatchClockCommand } from "@amical/api-client";
import { randomUUID } from "expo-crypto";

import type { ApiError } from "../../lib/apiError";
import type { AppThunk } from "../types";

const NETWORK_ERROR: ApiError = { code: "network", fieldErrors: [], retryAfterSeconds: 0 };

export function convertRejection({
  code,
  fieldErrors,
  retryAfterSeconds,
}: CommandRejectedFrame): ApiError {
  return { code, fieldErrors, retryAfterSeconds: retryAfterSeconds ?? 0 };
}

/**
 * Starts, pauses, resumes or ends a match, or rejects with an `ApiError`.
 *
 * These commands are not queued, because the server applies them at the time they arrive.
 */
export function sendClockCommand(
  type: MatchClockCommand["type"],
  matchId: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { realtime }) => {
    const reply = await realtime.sendCommand({ type, matchId, clientId: randomUUID() });
    if (reply === null) throw NETWORK_ERROR;
    if (reply.type === "command.rejected") throw convertRejection(reply);
  };
}
