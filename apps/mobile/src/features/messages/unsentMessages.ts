import type { SendMessageCommand } from "@amical/api-client";
import { createSelector } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";

import { type ApiError, getErrorMessage } from "../../lib/apiError";
import { i18n } from "../../lib/i18n";
import {
  commandQueued,
  draftChanged,
  rejectionDismissed,
  selectDraft,
  selectQueuedCommands,
  selectRejections,
} from "../../store/offlineQueue/slice";
import type { AppThunk } from "../../store/types";

/** A message that is in the offline queue or, with an `error`, that the server rejected. */
export type UnsentMessage = SendMessageCommand & { error?: ApiError };

/** Oldest first. The queue is sent in order, so rejected messages precede queued ones. */
export const selectUnsentMessages = createSelector(
  [selectRejections, selectQueuedCommands],
  (rejections, commands): UnsentMessage[] =>
    [...rejections.map(({ command, error }) => ({ ...command, error })), ...commands].filter(
      (command) => command.type === "message.send",
    ),
);

/** Returns `draft` as the server measures and stores it. */
export function normalizeDraft(draft: string): string {
  return draft.normalize().trim();
}

export function getRejectionMessage(error: ApiError): string {
  return error.code === "not_found" ? i18n.t("messages.coachUnavailable") : getErrorMessage(error);
}

/** Moves the draft to the offline queue. It reads the store, so a double tap queues it once. */
export function sendDraft(recipientId: string): AppThunk {
  return (dispatch, getState) => {
    const text = normalizeDraft(selectDraft(getState(), recipientId));
    if (text === "") return;
    dispatch(commandQueued({ type: "message.send", clientId: randomUUID(), recipientId, text }));
    dispatch(draftChanged({ recipientId, text: "" }));
  };
}

/** Moves the text of a rejected message to the draft, before whatever the draft has. */
export function editRejectedMessage({ clientId, recipientId, text }: UnsentMessage): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), recipientId);
    dispatch(draftChanged({ recipientId, text: draft === "" ? text : `${text}\n${draft}` }));
    dispatch(rejectionDismissed(clientId));
  };
}
