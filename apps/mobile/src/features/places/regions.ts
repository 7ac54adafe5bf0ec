import { enumValues, type Region } from "@amical/api-client";
import type { Option } from "@amical/ui";
import { useTranslation } from "react-i18next";

export function useRegionOptions(): Option<Region>[] {
  const { t } = useTranslation();
  return enumValues.Region.map((region) => ({ value: region, label: t(`enums.region.${region}`) }));
}
