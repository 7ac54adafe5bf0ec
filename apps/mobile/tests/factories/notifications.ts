import type { InboxNotification } from "@amical/api-client";
import { randomUUID } from "expo-crypto";

export function buildNotification(fields: Partial<InboxNotification> = {}): InboxNotification {
  const subjectId = randomUUID();
  return {
    id: randomUUID(),
    kind: "challenge_received",
    subjectId,
    title: "New challenge",
    body: "FC Vincennes challenges you.",
    path: `/challenges/${subjectId}`,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...fields,
  };
}
