import { useAppDispatch } from "../../store/hooks";
import { pushPromptRequested } from "../../store/push";

/**
 * Returns the function to call after an action that awaits an answer.
 *
 * `PushManager` shows the sheet, so the caller is free to navigate.
 */
export function usePushPrompt(): () => void {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(pushPromptRequested());
  };
}
