import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { signedOut } from "./session";

export type FeedFilters = { teamId: string | null };

const initialState: FeedFilters = { teamId: null };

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
