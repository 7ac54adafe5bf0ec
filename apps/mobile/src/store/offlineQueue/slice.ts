import type { AddGoalCommand, SendMessageCommand } from "@amical/api-client";
import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "../../lib/apiError";
import { signedIn, signedOut } from "../session";

export type QueuedCommand = SendMessageCommand | AddGoalCommand;

export type Rejection = {
  command: QueuedCommand;
  error: ApiError;
  /** The server ran `command`, and rejected the deletion of its goal. */
  isRetraction?: boolean;
};

/** What a coach has entered and the server does not have. Later releases must read this format. */
export type OfflineQueue = {
  /** Oldest first. */
  commands: QueuedCommand[];
  /** Kept until the coach dismisses them. */
  rejections: Rejection[];
  /** The text of each composer, by recipient id. */
  drafts: Record<string, string>;
  /** The last command that was sent. Until its reply, the server may or may not have run it. */
  sentClientId: string | null;
  /** A goal that the coach deleted after it was sent and before its reply. */
  retractedClientId: string | null;
};

/** `ownerId` is `null` until the signed-in coach's stored queue has been restored. */
type OfflineQueueState = OfflineQueue & { ownerId: string | null };

export const EMPTY_QUEUE: OfflineQueue = {
  commands: [],
  rejections: [],
  drafts: {},
  sentClientId: null,
  retractedClientId: null,
};

const initialState: OfflineQueueState = { ...EMPTY_QUEUE, ownerId: null };

function removeCommand(queue: OfflineQueue, clientId: string): void {
  queue.commands = queue.commands.filter((command) => command.clientId !== clientId);
  if (queue.retractedClientId === clientId) queue.retractedClientId = null;
}

export const offlineQueueSlice = createSlice({
  name: "offlineQueue",
  initialState,
  reducers: {
    queueRestored: (state, { payload: storedQueue }: PayloadAction<OfflineQueueState>) => ({
      ...storedQueue,
      commands: [...storedQueue.commands, ...state.commands],
    }),
    commandQueued(state, { payload: command }: PayloadAction<QueuedCommand>) {
      state.commands.push(command);
    },
    commandSent(state, { payload: clientId }: PayloadAction<string>) {
      state.sentClientId = clientId;
    },
    commandRemoved(state, { payload: clientId }: PayloadAction<string>) {
      removeCommand(state, clientId);
    },
    commandRejected(state, { payload: rejection }: PayloadAction<Rejection>) {
      const { clientId } = rejection.command;
      // A retracted goal that the server never stored is no error.
      if (rejection.isRetraction || clientId !== state.retractedClientId)
        state.rejections.push(rejection);
      removeCommand(state, clientId);
    },
    goalRetracted(state, { payload: clientId }: PayloadAction<string>) {
      if (clientId === state.sentClientId) state.retractedClientId = clientId;
      else removeCommand(state, clientId);
    },
    rejectionDismissed(state, { payload: clientId }: PayloadAction<string>) {
      state.rejections = state.rejections.filter(({ command }) => command.clientId !== clientId);
    },
    draftChanged(state, { payload }: PayloadAction<{ recipientId: string; text: string }>) {
      if (payload.text === "") delete state.drafts[payload.recipientId];
      else state.drafts[payload.recipientId] = payload.text;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState);
  },
  selectors: {
    selectQueuedCommands: (state) => state.commands,
    selectRejections: (state) => state.rejections,
    selectRetractedClientId: (state) => state.retractedClientId,
    selectDraft: (state, recipientId: string) => state.drafts[recipientId] ?? "",
  },
});

export const {
  queueRestored,
  commandQueued,
  commandSent,
  commandRemoved,
  commandRejected,
  goalRetracted,
  rejectionDismissed,
  draftChanged,
} = offlineQueueSlice.actions;
export const { selectQueuedCommands, selectRejections, selectRetractedClientId, selectDraft } =
  offlineQueueSlice.selectors;
