import { api, type ApiExtraArgument } from "@amical/api-client";
import { configureStore, createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";
import { REMEMBER_REHYDRATED, rememberReducer } from "redux-remember";

import type { TokenStorage } from "../adapters/types";
import { createBaseQuery } from "./baseQuery";
import { retainCacheEntries } from "./cacheRetention";
import { createPersistenceEnhancer } from "./persistence";
import { rootReducer, type RootState } from "./rootReducer";
import { selectSession, type Session, signedIn, signedOut } from "./session";

function configureAppStore(
  apiUrl: string,
  session: Session | null,
  listenerMiddleware: Middleware,
) {
  const getState = (): RootState => store.getState();
  const extraArgument: ApiExtraArgument = {
    baseQuery: createBaseQuery(apiUrl, () => selectSession(getState())?.token),
  };
  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    preloadedState: { session: { current: session }, network: { apiUrl, isOffline: false } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(retainCacheEntries, api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(getState)),
  });
  return store;
}

export type AppStore = ReturnType<typeof configureAppStore>;
export type AppDispatch = AppStore["dispatch"];

/** Resolves once the remembered session, the preferences and the cache are in the store. */
export async function loadStore(apiUrl: string, tokenStorage: TokenStorage): Promise<AppStore> {
  const storedSession: Session | null = JSON.parse((await tokenStorage.load()) ?? "null");
  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: signedIn,
    effect: async ({ payload: session }) => {
      if (session.isRemembered) await tokenStorage.save(JSON.stringify(session));
    },
  });
  listener.startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      await tokenStorage.clear();
    },
  });
  const rehydration = new Promise((resolve) => {
    listener.startListening({ type: REMEMBER_REHYDRATED, effect: resolve });
  });
  const store = configureAppStore(apiUrl, storedSession, listener.middleware);
  await rehydration;
  return store;
}
