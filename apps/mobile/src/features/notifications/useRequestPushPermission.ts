import { useAdapters } from "../../adapters/context";
import { useAppDispatch } from "../../store/hooks";
import { pushPermissionRead } from "../../store/push";

/** Returns a function that shows the system's permission dialog and stores the answer. */
export function useRequestPushPermission(): () => Promise<void> {
  const { push } = useAdapters();
  const dispatch = useAppDispatch();
  return async () => {
    dispatch(pushPermissionRead(await push.requestPermission()));
  };
}
