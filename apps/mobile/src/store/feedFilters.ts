import type { AnnouncementSort } from "@amical/api-client";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./session";

export const DATE_PRESETS = ["thisWeekend", "nextWeekend", "nextSevenDays"] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

export type FeedFilters = {
  sort: AnnouncementSort;
  teamId: string | null;
  /** Around the ground of `teamId`, and ignored without it. `null` is any distance. */
  radiusKm: number | null;
  datePreset: DatePreset | null;
};

const initialState: FeedFilters = { sort: "recent", teamId: null, radiusKm: 30, datePreset: null };

/** The sort order and filters of Match mode, which the app remembers. */
export const feedFiltersSlice = createSlice({
  name: "feedFilters",
  initialState,
  reducers: {
    feedFiltersChanged: (state, action: PayloadAction<Partial<FeedFilters>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: { selectFeedFilters: (state) => state },
});

export const { feedFiltersChanged } = feedFiltersSlice.actions;
export const { selectFeedFilters } = feedFiltersSlice.selectors;
