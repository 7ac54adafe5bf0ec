import { isAnyOf } from "@reduxjs/toolkit";

import { computeBackoffMs } from "../../lib/backoff";
import { SECOND_MS } from "../../lib/dates";
import { convertRejection } from "../realtime/commands";
import { selectIsSocketConnected } from "../realtime/connection";
import type { RootState } from "../rootReducer";
import { selectSession, signedIn, signedOut } from "../session";
import type { AppListenerApi, StartListening } from "../types";
import {
  commandRejected,
  commandRemoved,
  type QueuedCommand,
  queueRestored,
  selectQueuedCommands,
} from "./slice";
import { loadQueue, saveQueue } from "./storage";

function selectSendableCommand(state: RootState): QueuedCommand | undefined {
  return selectIsSocketConnected(state) ? selectQueuedCommands(state)[0] : undefined;
}

/** Writes the queue after each change, until the listener is cancelled. */
async function persistQueue(
  coachId: string,
  { getState, condition, pause }: AppListenerApi,
): Promise<never> {
  while (true) {
    const savedQueue = getState().offlineQueue;
    await pause(saveQueue(coachId, savedQueue));
    if (getState().offlineQueue === savedQueue)
      await condition((_action, state) => state.offlineQueue !== savedQueue);
  }
}

/** Sends the commands one at a time and in order, until the listener is cancelled. */
async function sendQueue(
  coachId: string,
  { dispatch, getState, condition, delay, pause, extra }: AppListenerApi,
): Promise<never> {
  let failureCount = 0;
  while (true) {
    if (!selectSendableCommand(getState()))
      await condition((_action, state) => selectSendableCommand(state) !== undefined);
    await pause(saveQueue(coachId, getState().offlineQueue));
    const command = selectSendableCommand(getState());
    if (!command) continue;

    const reply = await pause(extra.realtime.sendCommand(command));
    // Without a reply the socket reconnects with its own backoff, and the command is sent again.
    if (reply === null) continue;
    if (reply.type === "command.accepted") {
      failureCount = 0;
      dispatch(commandRemoved(command.clientId));
    } else if (reply.status === 401) {
      dispatch(signedOut());
    } else if (reply.status === 429 || reply.status >= 500) {
      await delay((reply.retryAfterSeconds ?? 0) * SECOND_MS + computeBackoffMs(failureCount));
      failureCount += 1;
    } else {
      dispatch(commandRejected({ command, error: convertRejection(reply) }));
    }
  }
}

export function addOfflineQueueListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const coachId = selectSession(listenerApi.getState())?.coachId;
      if (coachId === undefined) return;
      listenerApi.dispatch(queueRestored(await listenerApi.pause(loadQueue(coachId))));
      await Promise.all([persistQueue(coachId, listenerApi), sendQueue(coachId, listenerApi)]);
    },
  });
}
