import { useGetOwnCoachQuery, useUpdateOwnCoachMutation } from "@amical/api-client";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getCurrentLanguage } from "../../lib/i18n";
import { useIsOffline } from "../../store/hooks";

/** Stores the app's language on the server, which writes mails and pushes in it. */
export function useLanguageSync(): void {
  const { i18n } = useTranslation();
  const isOffline = useIsOffline();
  const storedLanguage = useGetOwnCoachQuery().data?.language;
  const [updateOwnCoach] = useUpdateOwnCoachMutation();
  const isOutdated = storedLanguage !== undefined && storedLanguage !== i18n.language;

  useEffect(() => {
    if (isOutdated && !isOffline)
      void updateOwnCoach({ coachUpdate: { language: getCurrentLanguage() } });
  }, [isOutdated, isOffline, updateOwnCoach]);
}
