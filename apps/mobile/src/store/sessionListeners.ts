import { api } from "@amical/api-client";

import { signedIn, signedOut } from "./session";
import type { StartListening } from "./types";

export function addSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: signedIn,
    effect: async ({ payload: session }, { extra }) => {
      extra.realtime.connect(session.token);
      if (session.isRemembered) await extra.tokenStorage.save(JSON.stringify(session));
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch, extra }) => {
      extra.realtime.disconnect();
      dispatch(api.util.resetApiState());
      await extra.tokenStorage.clear();
    },
  });
}
