import { api } from "@amical/api-client";
import { combineSlices } from "@reduxjs/toolkit";

import { feedFiltersSlice } from "./feedFilters";
import { networkSlice } from "./network";
import { preferencesSlice } from "./preferences";
import { sessionSlice } from "./session";

export const rootReducer = combineSlices(
  api,
  feedFiltersSlice,
  networkSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
