import { useRef, useState } from "react";

export type Action = {
  /** Starts the action, unless it is already running. */
  run: () => Promise<void>;
  isRunning: boolean;
  /** What the last run threw. */
  error: unknown;
};

/** Tracks one run at a time of `performAction`, so that a double tap sends one request. */
export function useAction(performAction: () => Promise<unknown>): Action {
  // State updates are asynchronous, so a second tap in the same frame would not see `isRunning`.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    await performAction().catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error };
}
