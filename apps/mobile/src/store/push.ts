import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PushPermission } from "../adapters/types";

type PushState = {
  /** `null` until it has been read from the system. */
  permission: PushPermission | null;
  /** The explanation sheet is shown at most once per launch. */
  promptStatus: "idle" | "requested" | "shown";
};

const initialState: PushState = { permission: null, promptStatus: "idle" };

export const pushSlice = createSlice({
  name: "push",
  initialState,
  reducers: {
    pushPermissionRead(state, { payload: permission }: PayloadAction<PushPermission>) {
      state.permission = permission;
    },
    pushPromptRequested(state) {
      if (state.permission === "undetermined" && state.promptStatus === "idle")
        state.promptStatus = "requested";
    },
    pushPromptShown(state) {
      state.promptStatus = "shown";
    },
  },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectIsPushPromptRequested: (state) => state.promptStatus === "requested",
  },
});

export const { pushPermissionRead, pushPromptRequested, pushPromptShown } = pushSlice.actions;
export const { selectPushPermission, selectIsPushPromptRequested } = pushSlice.selectors;
