import { api } from "@amical/api-client";

import { deleteQueue } from "../../store/offlineQueue/storage";
import { selectSession, signedOut } from "../../store/session";
import type { AppThunk } from "../../store/types";

/** Deletes the account on the server, then its session, cache and offline queue on the phone. */
export function deleteAccount(password: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { realtime }) => {
    const session = selectSession(getState());
    if (!session) return;
    // The server can close the socket before it responds, and that sign-out would abort the request.
    realtime.disconnect();
    const { error } = await dispatch(
      api.endpoints.deleteAccount.initiate({ accountDeletion: { password } }, { track: false }),
    );
    if (error) {
      if (selectSession(getState()) === session) realtime.connect(session.token);
      throw error;
    }
    dispatch(signedOut());
    await deleteQueue(session.coachId);
  };
}
