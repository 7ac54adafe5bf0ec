import { Button, EmptyState } from "@amical/ui";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../lib/navigation";

export function NotFoundState({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={title ?? t("common.notFound")}>
      <Button label={t("common.goBack")} onPress={goBack} />
    </EmptyState>
  );
}
