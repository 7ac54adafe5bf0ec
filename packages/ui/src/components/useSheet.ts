import { createRef, type RefObject, use, useState } from "react";
import { Keyboard } from "react-native";
import type { ActionSheetRef } from "react-native-actions-sheet";

import { type SheetQueue, SheetQueueContext } from "./sheetQueue";

export type SheetController = {
  /** Shows the sheet, after any other open sheet of the same parent has closed. */
  open: () => void;
  /** `onClosed` is called at the end of the closing animation. */
  close: (onClosed?: () => void) => void;
  /** Called by `Sheet` once its modal is unmounted. */
  leaveQueue: () => void;
  actionSheetProps: { ref: RefObject<ActionSheetRef | null>; onClose: () => void };
};

function createSheetController(queue: SheetQueue): SheetController {
  const ref = createRef<ActionSheetRef>();
  const showSheet = (): void => ref.current?.show();
  let pendingCallback: (() => void) | undefined;
  return {
    open() {
      // An unmounted sheet would never leave the queue.
      if (!ref.current) return;
      Keyboard.dismiss();
      pendingCallback = undefined;
      queue.add(showSheet);
    },
    close(onClosed) {
      if (!ref.current?.isOpen()) return onClosed?.();
      pendingCallback = onClosed;
      ref.current.hide();
    },
    leaveQueue: () => queue.remove(showSheet),
    actionSheetProps: { ref, onClose: () => pendingCallback?.() },
  };
}

export function useSheet(): SheetController {
  const queue = use(SheetQueueContext);
  const [controller] = useState(() => createSheetController(queue));
  return controller;
}
