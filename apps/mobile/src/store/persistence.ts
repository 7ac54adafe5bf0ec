import { api } from "@amical/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreEnhancer } from "@reduxjs/toolkit";
import { rememberEnhancer } from "redux-remember";

import { deserializeCache, serializeCache } from "./cacheSnapshot";
import type { RootState } from "./rootReducer";
import { selectSession } from "./session";

export const STORAGE_KEY_PREFIX = "amical.v1.";
const PERSISTED_SLICES: (keyof RootState)[] = ["api", "feedFilters", "preferences", "serverClock"];
const PERSIST_THROTTLE_MS = 500;

export function createPersistenceEnhancer(getState: () => RootState): StoreEnhancer {
  return rememberEnhancer(AsyncStorage, PERSISTED_SLICES, {
    prefix: STORAGE_KEY_PREFIX,
    persistThrottle: PERSIST_THROTTLE_MS,
    serialize: (sliceState: unknown, sliceName) => {
      if (sliceName !== api.reducerPath) return JSON.stringify(sliceState);
      const state = getState();
      return serializeCache(selectSession(state)?.isRemembered ? state.api.queries : {});
    },
    unserialize: (text: string, sliceName) =>
      sliceName === api.reducerPath ? deserializeCache(text) : JSON.parse(text),
  });
}
