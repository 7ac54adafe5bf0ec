import { addTagTypes, api } from "@amical/api-client";
import { isAnyOf } from "@reduxjs/toolkit";

import type { StartListening } from "../types";
import { applyFrame, storeMatch } from "./cacheUpdates";
import { frameReceived, socketConnected } from "./connection";

const isMatchResponse = isAnyOf(
  api.endpoints.acceptChallenge.matchFulfilled,
  api.endpoints.acceptInterest.matchFulfilled,
  api.endpoints.cancelMatch.matchFulfilled,
  api.endpoints.deleteGoal.matchFulfilled,
  api.endpoints.reportScore.matchFulfilled,
);

export function addRealtimeListeners(startListening: StartListening): void {
  startListening({
    actionCreator: frameReceived,
    effect: ({ payload: frame }, { dispatch }) => dispatch(applyFrame(frame)),
  });

  startListening({
    matcher: isMatchResponse,
    effect: (action, { dispatch }) => {
      if (isMatchResponse(action)) dispatch(storeMatch(action.payload));
    },
  });

  // The server does not replay the events that the socket missed.
  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags([...addTagTypes, "thread"]));
    },
  });

  startListening({
    matcher: isAnyOf(api.internalActions.onOnline, api.internalActions.onFocus),
    effect: (_action, { extra }) => extra.realtime.checkConnection(),
  });

  // A socket whose network is gone reports no close until the next heartbeat times out.
  startListening({
    actionCreator: api.internalActions.onOffline,
    effect: (_action, { extra }) => extra.realtime.scheduleReconnection(),
  });
}
