import { type Category, enumValues, type Level, type Sport } from "@amical/api-client";
import type { Option } from "@amical/ui";
import { useTranslation } from "react-i18next";

export function useSportOptions(): Option<Sport>[] {
  const { t } = useTranslation();
  return enumValues.Sport.map((value) => ({ value, label: t(`enums.sport.${value}`) }));
}

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation();
  return enumValues.Category.map((value) => ({ value, label: t(`enums.category.${value}`) }));
}

export function useLevelOptions(): Option<Level>[] {
  const { t } = useTranslation();
  return enumValues.Level.map((value) => ({ value, label: t(`enums.level.${value}`) }));
}
