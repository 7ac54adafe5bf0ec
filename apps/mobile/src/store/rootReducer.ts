import { api } from "@amical/api-client";
import { combineSlices } from "@reduxjs/toolkit";

import { feedFiltersSlice } from "./feedFilters";
import { networkSlice } from "./network";
import { offlineQueueSlice } from "./offlineQueue/slice";
import { preferencesSlice } from "./preferences";
import { pushSlice } from "./push";
import { connectionSlice } from "./realtime/connection";
import { serverClockSlice } from "./serverClock";
import { sessionSlice } from "./session";

export const rootReducer = combineSlices(
  api,
  connectionSlice,
  feedFiltersSlice,
  networkSlice,
  offlineQueueSlice,
  preferencesSlice,
  pushSlice,
  serverClockSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
