import type { ServerFrame } from "@amical/api-client";
import { createAction, createSlice } from "@reduxjs/toolkit";

export const frameReceived = createAction<ServerFrame>("connection/frameReceived");

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isConnected: false },
  reducers: {
    socketConnected: () => ({ isConnected: true }),
    socketDisconnected: () => ({ isConnected: false }),
  },
  selectors: { selectIsSocketConnected: (state) => state.isConnected },
});

export const { socketConnected, socketDisconnected } = connectionSlice.actions;
export const { selectIsSocketConnected } = connectionSlice.selectors;
