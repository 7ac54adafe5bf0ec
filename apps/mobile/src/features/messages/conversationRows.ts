import type { ConversationSummary } from "@amical/api-client";

import type { UnsentMessage } from "./unsentMessages";

/** It has no `conversation` while its first message is unsent. */
export type ConversationRow = {
  coachId: string;
  conversation?: ConversationSummary;
  unsentMessage?: UnsentMessage;
};

/** Returns one row per coach, starting with those who have an unsent message. */
export function buildConversationRows(
  conversations: ConversationSummary[],
  unsentMessages: UnsentMessage[],
): ConversationRow[] {
  const rows = new Map<string, ConversationRow>();
  for (const unsentMessage of [...unsentMessages].reverse()) {
    const coachId = unsentMessage.recipientId;
    if (!rows.has(coachId)) rows.set(coachId, { coachId, unsentMessage });
  }
  for (const conversation of conversations) {
    const coachId = conversation.coach.id;
    rows.set(coachId, { ...rows.get(coachId), coachId, conversation });
  }
  return [...rows.values()];
}
