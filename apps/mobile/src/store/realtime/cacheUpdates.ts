/** What each server frame changes in the cache. */

import {
  api,
  type ChatMessage,
  type MatchDetail,
  type PageChatMessage,
  type ServerFrame,
} from "@amical/api-client";

import { selectSession } from "../session";
import type { AppThunk } from "../types";

/** Stores `match`, unless the cache has a newer version of it. */
export function storeMatch(match: MatchDetail): AppThunk {
  return (dispatch, getState) => {
    const arg = { id: match.id };
    const cachedMatch = api.endpoints.getMatch.select(arg)(getState()).data;
    if (cachedMatch && match.version < cachedMatch.version) return;
    dispatch(api.util.upsertQueryEntries([{ endpointName: "getMatch", arg, value: match }]));
    if (match.version !== cachedMatch?.version) dispatch(api.util.invalidateTags(["matchLists"]));
    if (match.state !== cachedMatch?.state)
      dispatch(api.util.invalidateTags(["challenges", "statistics"]));
  };
}

/** Inserts `message` by date, unless `page` has it or it belongs to an older page. */
function insertMessage(page: PageChatMessage, message: ChatMessage): void {
  if (page.items.some(({ id }) => id === message.id)) return;
  const createdAt = Date.parse(message.createdAt);
  const index = page.items.findIndex((item) => Date.parse(item.createdAt) <= createdAt);
  if (index >= 0) page.items.splice(index, 0, message);
  else if (page.nextCursor === null) page.items.push(message);
}

function storeMessage(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const isOwn = message.senderId === selectSession(getState())?.coachId;
    const coachId = isOwn ? message.recipientId : message.senderId;
    dispatch(
      api.util.updateQueryData("messagePages", { coachId }, ({ pages: [newestPage] }) => {
        if (newestPage) insertMessage(newestPage, message);
      }),
    );
    // A pending response can lack the message, and a failed request can have left no page for it.
    const { isLoading, isError } = api.endpoints.messagePages.select({ coachId })(getState());
    if (isLoading || isError) dispatch(api.util.invalidateTags([{ type: "thread", id: coachId }]));
  };
}

export function applyFrame(frame: ServerFrame): AppThunk {
  return (dispatch) => {
    switch (frame.type) {
      case "command.accepted":
        if (frame.message) dispatch(storeMessage(frame.message));
        if (frame.match) dispatch(storeMatch(frame.match));
        break;
      case "command.rejected":
        // No event announces a block or a deleted account, which removes the conversation.
        if (frame.code === "not_found") dispatch(api.util.invalidateTags(["messages"]));
        break;
      case "message.new":
        dispatch(storeMessage(frame.message));
        dispatch(api.util.invalidateTags(["messages"]));
        break;
      case "match.updated":
      case "result.requested":
        dispatch(storeMatch(frame.match));
        break;
      case "interest.new":
      case "announcement.updated":
        dispatch(api.util.invalidateTags(["announcements"]));
        break;
      case "challenge.new":
      case "challenge.updated":
        dispatch(api.util.invalidateTags(["challenges"]));
        break;
      case "conversation.read":
        dispatch(api.util.invalidateTags(["messages", "notifications"]));
        break;
      case "notification.new":
        // A notification is the only event for another coach's new announcement.
        dispatch(api.util.invalidateTags(["notifications", "feed"]));
        break;
    }
  };
}
