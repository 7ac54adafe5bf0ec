import type { Category, MatchWarning } from "@amical/api-client";
import { Banner } from "@amical/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type MatchWarningsProps = { warnings: MatchWarning[]; opponentCategory: Category };

export function MatchWarnings({ warnings, opponentCategory }: MatchWarningsProps): ReactNode {
  const { t } = useTranslation();
  const category = t(`enums.category.${opponentCategory}`);
  return warnings.map((warning) => (
    <Banner
      key={warning}
      tone="warning"
      icon={TriangleAlert}
      message={t(`enums.warning.${warning}`, { category })}
    />
  ));
}
