import type { Language } from "@amical/api-client";
import type { ThemeName } from "@amical/ui";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Preferences = { language: Language | "system"; theme: ThemeName | "system" };

const initialState: Preferences = { language: "system", theme: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
