/** What each server frame changes in the cache. */

import { api, type ChatMessage, type MatchDetail, type ServerFrame } from "@amical/api-client";

import { clockOffsetMeasured } from "../serverClock";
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

function storeMessage(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const isOwn = message.senderId === selectSession(getState())?.coachId;
    const coachId = isOwn ? message.recipientId : message.senderId;
    const thread = api.endpoints.messagePages.select({ coachId })(getState());
    if (thread.data?.pages[0]?.items.some(({ id }) => id === message.id)) return;
    dispatch(
      api.util.updateQueryData("messagePages", { coachId }, ({ pages }) => {
        pages[0]?.items.unshift(message);
      }),
    );
    dispatch(api.util.invalidateTags(["messages"]));
    // A response that is already on its way can lack the message, and will replace the pages.
    if (thread.isLoading) dispatch(api.util.invalidateTags([{ type: "thread", id: coachId }]));
  };
}

export function applyFrame(frame: ServerFrame): AppThunk {
  return (dispatch) => {
    switch (frame.type) {
      case "pong":
        dispatch(clockOffsetMeasured(Date.parse(frame.serverTime) - Date.now()));
        break;
      case "command.accepted":
        if (frame.message) dispatch(storeMessage(frame.message));
        if (frame.match) dispatch(storeMatch(frame.match));
        break;
      case "message.new":
        dispatch(storeMessage(frame.message));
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
        dispatch(api.util.invalidateTags(["notifications"]));
        break;
    }
  };
}
