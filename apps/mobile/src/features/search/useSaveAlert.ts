import { useCreateAlertMutation } from "@amical/api-client";
import { useToast } from "@amical/ui";
import { useTranslation } from "react-i18next";

import { type Action, useAction } from "../../components/useAction";
import { getErrorMessage } from "../../lib/apiError";
import { formatAlertCriteria, type SearchFilters } from "./searchFilters";

/** Saves `filters` as an alert. The toast lists them, since the search text is not part of it. */
export function useSaveAlert(filters: SearchFilters): Action {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createAlert] = useCreateAlertMutation();
  return useAction(async () => {
    const { error } = await createAlert({ alertCreation: filters });
    if (error) showToast(getErrorMessage(error), "danger");
    else showToast(t("search.alerts.saved", { criteria: formatAlertCriteria(filters) }));
  });
}
