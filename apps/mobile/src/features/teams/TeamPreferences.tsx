import { enumValues, type PublicTeam } from "@amical/api-client";
import { Text, XStack, YStack } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WeekdayTile } from "./WeekdayTile";

type TeamPreferencesProps = { team: Pick<PublicTeam, "prefDays" | "prefSide" | "prefNote"> };

export function TeamPreferences({
  team: { prefDays, prefSide, prefNote },
}: TeamPreferencesProps): ReactNode {
  const { t } = useTranslation();
  const days = prefDays.map((day) => t(`enums.weekday.${day}`)).join(", ");
  return (
    <YStack gap="$3">
      {prefDays.length > 0 && (
        <XStack accessible role="img" aria-label={t("teams.preferences.days", { days })} gap="$1">
          {enumValues.Weekday.map((day) => (
            <WeekdayTile key={day} day={day} isPreferred={prefDays.includes(day)} />
          ))}
        </XStack>
      )}
      <Text variant="caption" color="$color">
        {t(`teams.preferences.side.${prefSide}`)} {prefNote}
      </Text>
    </YStack>
  );
}
