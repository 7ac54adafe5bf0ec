import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The server's time minus the device's. It is persisted, so that it is known offline too. */
export const serverClockSlice = createSlice({
  name: "serverClock",
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured: (_state, action: PayloadAction<number>) => ({ offsetMs: action.payload }),
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { clockOffsetMeasured } = serverClockSlice.actions;
export const { selectClockOffsetMs } = serverClockSlice.selectors;
