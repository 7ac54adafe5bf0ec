import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type Session = {
  token: string;
  coachId: string;
  /** When false, the session and the cache stay in memory. */
  isRemembered: boolean;
};

const initialState: { current: Session | null } = { current: null };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Session>) => ({ current: action.payload }),
    signedOut: () => initialState,
  },
  selectors: { selectSession: (state) => state.current },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;
