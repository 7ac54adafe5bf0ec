import type { ChatMessage } from "@amical/api-client";
import { isSameDay } from "date-fns/isSameDay";

import { MINUTE_MS } from "../../lib/dates";
import type { UnsentMessage } from "./unsentMessages";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export type SentRow = {
  kind: "sent";
  message: ChatMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** A group is a run of messages from one coach. Only its last message shows its time. */
  isLastOfGroup: boolean;
};

export type ThreadRow = SentRow | { kind: "unsent"; message: UnsentMessage; isOwn: true };

function isSameGroup(message: ChatMessage, nextMessage: ChatMessage): boolean {
  return (
    message.senderId === nextMessage.senderId &&
    isSameDay(message.createdAt, nextMessage.createdAt) &&
    Date.parse(nextMessage.createdAt) - Date.parse(message.createdAt) <= MAX_GROUP_GAP_MS
  );
}

/** A message keeps its key once it is sent. A `clientId` is unique only for its sender. */
export function getRowKey({ isOwn, message }: ThreadRow): string {
  return `${isOwn ? "own" : "received"}-${message.clientId}`;
}

/** Returns the rows of the thread with `coachId`. Like `messages`, they are newest first. */
export function buildThreadRows(
  coachId: string,
  messages: ChatMessage[],
  unsentMessages: UnsentMessage[],
): ThreadRow[] {
  const sentRows = messages.map((message, index): ThreadRow => {
    const previousMessage = messages[index + 1];
    const nextMessage = messages[index - 1];
    return {
      kind: "sent",
      message,
      isOwn: message.recipientId === coachId,
      isFirstOfDay: !previousMessage || !isSameDay(previousMessage.createdAt, message.createdAt),
      isLastOfGroup: !nextMessage || !isSameGroup(message, nextMessage),
    };
  });
  // After a lost acknowledgement, a message is both in the history and in the queue.
  const sentKeys = new Set(sentRows.map(getRowKey));
  const unsentRows = unsentMessages
    .filter((message) => message.recipientId === coachId)
    .map((message): ThreadRow => ({ kind: "unsent", message, isOwn: true }))
    .filter((row) => !sentKeys.has(getRowKey(row)));
  return [...unsentRows.reverse(), ...sentRows];
}
