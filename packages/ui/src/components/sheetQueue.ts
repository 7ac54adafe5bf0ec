import { createContext } from "react";

/**
 * Shows the sheets of one parent, the app or another sheet, one at a time.
 *
 * iOS rejects a second modal on the same parent, and its invisible host then blocks every touch.
 */
export type SheetQueue = {
  /** Calls `showSheet` once every earlier entry has been removed. */
  add: (showSheet: () => void) => void;
  remove: (showSheet: () => void) => void;
};

export function createSheetQueue(): SheetQueue {
  let entries: (() => void)[] = [];

  function setEntries(nextEntries: (() => void)[]): void {
    const [previousHead] = entries;
    entries = nextEntries;
    if (entries[0] !== previousHead) entries[0]?.();
  }

  return {
    add: (showSheet) => setEntries([...entries, showSheet]),
    remove: (showSheet) => setEntries(entries.filter((entry) => entry !== showSheet)),
  };
}

export const SheetQueueContext = createContext(createSheetQueue());
