import { api } from "@amical/api-client";
import { type Dispatch, createSlice } from "@reduxjs/toolkit";
import { setupListeners } from "@reduxjs/toolkit/query";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

export const networkSlice = createSlice({
  name: "network",
  initialState: { apiUrl: "", isOffline: false },
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(api.internalActions.onOnline, (state) => ({ ...state, isOffline: false }))
      .addCase(api.internalActions.onOffline, (state) => ({ ...state, isOffline: true }));
  },
  selectors: {
    selectApiUrl: (state) => state.apiUrl,
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { selectApiUrl, selectIsOffline } = networkSlice.selectors;

/** Refetches the mounted queries when the network or the app comes back. Returns the cleanup. */
export function watchConnectivity(dispatch: Dispatch): () => void {
  return setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    let wasConnected = true;
    function handleNetworkState({ isConnected = true }: NetworkState): void {
      if (isConnected !== wasConnected) dispatch(isConnected ? onOnline() : onOffline());
      wasConnected = isConnected;
    }
    void getNetworkStateAsync().then(handleNetworkState);
    const subscriptions = [
      addNetworkStateListener(handleNetworkState),
      AppState.addEventListener("change", (status) =>
        dispatch(status === "active" ? onFocus() : onFocusLost()),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
}
