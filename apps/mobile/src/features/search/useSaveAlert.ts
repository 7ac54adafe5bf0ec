import { useCreateAlertMutation } from "@amical/api-client";
import { useToast } from "@amical/ui";
import { useTranslation } from "react-i18next";

import type { Action } from "../../components/useAction";
import { useToastAction } from "../../components/useToastAction";
import { formatAlertCriteria, type SearchFilters } from "./searchFilters";

/** Saves `filters` as an alert. The toast lists them, since the search text is not part of it. */
export function useSaveAlert(filters: SearchFilters): Omit<Action, "error"> {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createAlert] = useCreateAlertMutation();
  return useToastAction(async () => {
    await createAlert({ alertCreation: filters }).unwrap();
    showToast(t("search.alerts.saved", { criteria: formatAlertCriteria(filters) }));
  });
}
