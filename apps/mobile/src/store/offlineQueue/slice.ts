import type { AddGoalCommand, SendMessageCommand } from "@amical/api-client";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ApiError } from "../../lib/apiError";
import { signedOut } from "../session";

export type QueuedCommand = SendMessageCommand | AddGoalCommand;
export type Rejection = { command: QueuedCommand; error: ApiError };

/** The signed-in coach's unsent commands, oldest first, and the rejections not yet dismissed. */
export type OfflineQueue = { commands: QueuedCommand[]; rejections: Rejection[] };

export const EMPTY_QUEUE: OfflineQueue = { commands: [], rejections: [] };

export const offlineQueueSlice = createSlice({
  name: "offlineQueue",
  initialState: EMPTY_QUEUE,
  reducers: {
    queueRestored(state, { payload: storedQueue }: PayloadAction<OfflineQueue>) {
      state.commands.unshift(...storedQueue.commands);
      state.rejections.unshift(...storedQueue.rejections);
    },
    commandQueued(state, { payload: command }: PayloadAction<QueuedCommand>) {
      state.commands.push(command);
    },
    commandRemoved(state, { payload: clientId }: PayloadAction<string>) {
      state.commands = state.commands.filter((command) => command.clientId !== clientId);
    },
    commandRejected(state, { payload: rejection }: PayloadAction<Rejection>) {
      state.commands = state.commands.filter(
        ({ clientId }) => clientId !== rejection.command.clientId,
      );
      state.rejections.push(rejection);
    },
    rejectionDismissed(state, { payload: clientId }: PayloadAction<string>) {
      state.rejections = state.rejections.filter(({ command }) => command.clientId !== clientId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => EMPTY_QUEUE);
  },
  selectors: {
    selectQueuedCommands: (state) => state.commands,
    selectRejections: (state) => state.rejections,
  },
});

export const { queueRestored, commandQueued, commandRemoved, commandRejected, rejectionDismissed } =
  offlineQueueSlice.actions;
export const { selectQueuedCommands, selectRejections } = offlineQueueSlice.selectors;
