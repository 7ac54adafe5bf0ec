import { useToast } from "@amical/ui";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../store/hooks";
import { getRejectionMessage, selectUnsentMessages } from "./unsentMessages";

/** Reports a rejected message on any screen, since the coach may have left its thread. */
export function useRejectedMessageToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const queuedClientIdsRef = useRef<string[]>([]);

  useEffect(() => {
    for (const { clientId, error } of unsentMessages) {
      if (error && queuedClientIdsRef.current.includes(clientId))
        showToast(t("messages.rejected", { reason: getRejectionMessage(error) }), "danger");
    }
    queuedClientIdsRef.current = unsentMessages
      .filter(({ error }) => !error)
      .map(({ clientId }) => clientId);
  }, [showToast, t, unsentMessages]);
}
