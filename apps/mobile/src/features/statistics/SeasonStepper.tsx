import { IconButton, Text, XStack } from "@amical/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SeasonSelection } from "./useSeasonSelection";

/** Covers a squad that its coach follows from U7 to senior. */
const MAX_EARLIER_SEASON_COUNT = 15;

export function SeasonStepper({
  startYear,
  currentStartYear,
  onSelect,
}: SeasonSelection): ReactNode {
  const { t } = useTranslation();
  if (startYear === undefined || currentStartYear === undefined) return null;
  return (
    <XStack alignItems="center" marginRight={-10}>
      <Text role="heading" aria-level={2} variant="heading" flex={1}>
        {t("statistics.season.title", { startYear, endYear: startYear + 1 })}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t("statistics.season.previous")}
        isDisabled={startYear <= currentStartYear - MAX_EARLIER_SEASON_COUNT}
        onPress={() => onSelect(startYear - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t("statistics.season.next")}
        isDisabled={startYear >= currentStartYear}
        onPress={() => onSelect(startYear + 1)}
      />
    </XStack>
  );
}
