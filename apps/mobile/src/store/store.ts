import { api } from "@amical/api-client";
import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { rememberReducer } from "redux-remember";

import type { TokenStorage } from "../adapters/types";
import { createBaseQuery } from "./baseQuery";
import { retainCacheEntries } from "./cacheRetention";
import { addOfflineQueueListeners } from "./offlineQueue/listeners";
import { createPersistenceEnhancer } from "./persistence";
import { addRealtimeListeners } from "./realtime/listeners";
import { RealtimeClient } from "./realtime/RealtimeClient";
import { rootReducer, type RootState } from "./rootReducer";
import { selectSession, type Session, signedIn, signedOut } from "./session";
import { addSessionListeners } from "./sessionListeners";
import type { AppDispatch, StoreServices } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function waitForNextAction(store: Store): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves once the remembered session, the preferences and the cache are in the store. */
export async function loadStore(apiUrl: string, tokenStorage: TokenStorage): Promise<AppStore> {
  const storedSession: Session | null = JSON.parse((await tokenStorage.load()) ?? "null");
  const services: StoreServices = {
    baseQuery: createBaseQuery(apiUrl, () => selectSession(store.getState())?.token),
    realtime: new RealtimeClient(`${apiUrl.replace(/^http/, "ws")}/ws`, (action) =>
      store.dispatch(action),
    ),
    tokenStorage,
  };

  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreServices
  >({ extra: services });
  addSessionListeners(startListening);
  addRealtimeListeners(startListening);
  addOfflineQueueListeners(startListening);

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    // The session is there from the start, or persistence would empty the stored cache.
    preloadedState: { session: { current: storedSession }, network: { apiUrl, isOffline: false } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole cache on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(retainCacheEntries, api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(() => store.getState())),
  });

  // Rehydration is the first action that the store receives.
  await waitForNextAction(store);
  // `signedOut` erases a cache that an interrupted sign-out has left behind.
  store.dispatch(storedSession ? signedIn(storedSession) : signedOut());
  return store;
}
