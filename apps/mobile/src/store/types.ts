import type { ApiExtraArgument } from "@amical/api-client";
import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";

import type { TokenStorage } from "../adapters/types";
import type { RealtimeClient } from "./realtime/RealtimeClient";
import type { RootState } from "./rootReducer";

/** The `extra` argument of every thunk and listener. */
export type StoreServices = ApiExtraArgument & {
  realtime: RealtimeClient;
  tokenStorage: TokenStorage;
};

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
export type AppListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreServices>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreServices>;
