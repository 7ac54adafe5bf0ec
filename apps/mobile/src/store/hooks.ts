import { useDispatch, useSelector } from "react-redux";

import { useNow } from "../lib/useNow";
import { selectIsOffline } from "./network";
import type { RootState } from "./rootReducer";
import { selectClockOffsetMs } from "./serverClock";
import type { AppDispatch } from "./types";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

/** Returns the server's time in milliseconds, even when the device's clock is wrong. */
export function useServerNow(intervalMs: number): number {
  return useNow(intervalMs) + useAppSelector(selectClockOffsetMs);
}
