import type { Weekday } from "@amical/api-client";
import { Text, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type WeekdayTileProps = { day: Weekday; isPreferred: boolean };

export function WeekdayTile({ day, isPreferred }: WeekdayTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack
      flex={1}
      minHeight={28}
      justifyContent="center"
      borderRadius="$badge"
      backgroundColor={isPreferred ? "$primary" : "$surfaceMuted"}
    >
      <Text
        variant="badge"
        textAlign="center"
        color={isPreferred ? "$onPrimary" : "$colorSecondary"}
        // Seven tiles share one row, which leaves no room for larger text.
        maxFontSizeMultiplier={1.1}
      >
        {t(`enums.shortWeekday.${day}`)}
      </Text>
    </YStack>
  );
}
