import type { ChatMessage, ConversationSummary, SendMessageCommand } from "@amical/api-client";
import { randomUUID } from "expo-crypto";

import { buildOtherCoach, OTHER_COACH_ID, OWN_COACH_ID } from "./coaches";

export function buildReceivedMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    senderId: OTHER_COACH_ID,
    recipientId: OWN_COACH_ID,
    text: "Is there a car park?",
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildOwnMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return buildReceivedMessage({ senderId: OWN_COACH_ID, recipientId: OTHER_COACH_ID, ...fields });
}

export function buildMessageCommand(fields: Partial<SendMessageCommand> = {}): SendMessageCommand {
  return {
    type: "message.send",
    clientId: randomUUID(),
    recipientId: OTHER_COACH_ID,
    text: "See you on Saturday",
    ...fields,
  };
}

export function buildConversation(fields: Partial<ConversationSummary> = {}): ConversationSummary {
  return {
    id: randomUUID(),
    participantIds: [OWN_COACH_ID, OTHER_COACH_ID],
    coach: buildOtherCoach(),
    club: "FC Vincennes",
    unreadCount: 0,
    lastMessage: buildReceivedMessage(),
    ...fields,
  };
}
