import { isAnyOf } from "@reduxjs/toolkit";

import { isTransientError } from "../../lib/apiError";
import { computeBackoffMs } from "../../lib/backoff";
import { SECOND_MS } from "../../lib/dates";
import { convertRejection } from "../realtime/commands";
import { selectIsSocketConnected } from "../realtime/connection";
import type { RootState } from "../rootReducer";
import { selectSession, signedIn, signedOut } from "../session";
import type { AppListenerApi, StartListening } from "../types";
import { deleteRetractedGoal } from "./goalRetraction";
import {
  commandRejected,
  commandRemoved,
  commandSent,
  type QueuedCommand,
  queueRestored,
  selectQueuedCommands,
} from "./slice";
import { loadQueue, saveQueue } from "./storage";

function selectSendableCommand(state: RootState): QueuedCommand | undefined {
  return selectIsSocketConnected(state) ? selectQueuedCommands(state)[0] : undefined;
}

/** Never rejects: when the storage is full, sending the commands is the only way to keep them. */
async function persistQueue({ offlineQueue: { ownerId, ...queue } }: RootState): Promise<void> {
  if (ownerId === null) return;
  await saveQueue(ownerId, queue).catch((error: unknown) =>
    console.error("Failed to save the offline queue", error),
  );
}

/** Sends `command` until it leaves the queue, the socket closes or the session ends. */
async function deliverCommand(
  command: QueuedCommand,
  { dispatch, delay, pause, extra }: AppListenerApi,
): Promise<void> {
  for (let failureCount = 0; ; failureCount += 1) {
    const reply = await pause(extra.realtime.sendCommand(command));
    // The socket reconnects with its own backoff, and the command is then sent again.
    if (reply === null) return;

    if (reply.type === "command.accepted") {
      const error = await pause(dispatch(deleteRetractedGoal(reply.match)));
      if (!error) return void dispatch(commandRemoved(command.clientId));
      if (!isTransientError(error))
        return void dispatch(commandRejected({ command, error, isRetraction: true }));
    } else if (reply.status === 429 || reply.status >= 500) {
      await delay((reply.retryAfterSeconds ?? 0) * SECOND_MS);
    } else if (reply.status === 401) {
      return void dispatch(signedOut());
    } else {
      return void dispatch(commandRejected({ command, error: convertRejection(reply) }));
    }
    await delay(computeBackoffMs(failureCount));
  }
}

/** Sends the commands one at a time and in order, until the listener is cancelled. */
async function sendQueue(listenerApi: AppListenerApi): Promise<never> {
  const { dispatch, getState, condition, pause } = listenerApi;
  while (true) {
    const command = selectSendableCommand(getState());
    if (command) {
      dispatch(commandSent(command.clientId));
      await pause(persistQueue(getState()));
      await deliverCommand(command, listenerApi);
    } else {
      await condition((_action, state) => selectSendableCommand(state) !== undefined);
    }
  }
}

export function addOfflineQueueListeners(startListening: StartListening): void {
  // Each change starts its own write, so that a sign-out right after it loses nothing.
  // AsyncStorage runs its operations in order.
  startListening({
    predicate: (_action, state, previousState) => state.offlineQueue !== previousState.offlineQueue,
    effect: (_action, { getState }) => persistQueue(getState()),
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: async (_action, listenerApi) => {
      listenerApi.cancelActiveListeners();
      const ownerId = selectSession(listenerApi.getState())?.coachId;
      if (ownerId === undefined) return;
      const storedQueue = await listenerApi.pause(loadQueue(ownerId));
      listenerApi.dispatch(queueRestored({ ...storedQueue, ownerId }));
      await sendQueue(listenerApi);
    },
  });
}
