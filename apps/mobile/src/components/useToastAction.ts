import { useToast } from "@amical/ui";

import { getErrorMessage } from "../lib/apiError";
import { type Action, useAction } from "./useAction";

/** A `useAction` that shows its error as a toast, which outlives a control that a refetch unmounts. */
export function useToastAction(performAction: () => Promise<unknown>): Omit<Action, "error"> {
  const showToast = useToast();
  return useAction(() =>
    performAction().catch((error: unknown) => showToast(getErrorMessage(error), "danger")),
  );
}
