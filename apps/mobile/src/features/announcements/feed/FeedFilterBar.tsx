import type { OwnTeam } from "@amical/api-client";
import { Chip, Crest, OptionSheet, useSheet, XStack, YStack } from "@amical/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { formatDistance } from "../../../lib/text";
import { DATE_PRESETS } from "../../../store/feedFilters";
import { buildTeamOption } from "../../teams/teamOptions";
import { useOwnTeams } from "../../teams/useOwnTeams";
import { RADIUS_OPTIONS_KM } from "./feedQuery";
import { useFeedFilters } from "./useFeedFilters";

export function FeedFilterBar(): ReactNode {
  const { t } = useTranslation();
  const teams = useOwnTeams().currentData ?? [];
  const { filters, selectedTeam, changeFilters } = useFeedFilters();
  return (
    <YStack>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <XStack gap="$2" paddingHorizontal="$4">
          <TeamChip teams={teams} />
          {selectedTeam && <RadiusChip />}
          {DATE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="checkbox"
              label={t(`announcements.filters.date.${preset}`)}
              isSelected={preset === filters.datePreset}
              onPress={() =>
                changeFilters({ datePreset: preset === filters.datePreset ? null : preset })
              }
            />
          ))}
        </XStack>
      </ScrollView>
    </YStack>
  );
}

/** A toggle for a coach with one team, and a picker for a coach with several. */
function TeamChip({ teams }: { teams: OwnTeam[] }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { filters, selectedTeam, changeFilters } = useFeedFilters();
  const [firstTeam] = teams;
  const chipProps = {
    label: selectedTeam
      ? t("announcements.filters.forTeam", { team: selectedTeam.name })
      : t("announcements.filters.forMyTeam"),
    isSelected: selectedTeam !== undefined,
  };

  if (!firstTeam) return null;
  if (teams.length === 1) {
    return (
      <Chip
        {...chipProps}
        role="checkbox"
        onPress={() => changeFilters({ teamId: selectedTeam ? null : firstTeam.id })}
      />
    );
  }
  return (
    <YStack>
      <Chip {...chipProps} trailingIcon={ChevronDown} onPress={sheet.open} />
      <OptionSheet
        sheet={sheet}
        title={t("announcements.filters.teamTitle")}
        options={[
          ...teams.map(buildTeamOption),
          {
            value: null,
            label: t("announcements.filters.anyTeam"),
            leading: <Crest team={null} size={30} />,
          },
        ]}
        value={filters.teamId}
        onSelect={(teamId) => changeFilters({ teamId })}
      />
    </YStack>
  );
}

function RadiusChip(): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { filters, changeFilters } = useFeedFilters();
  const title = t("announcements.filters.radiusTitle");

  function formatRadius(radiusKm: number | null): string {
    return formatDistance(radiusKm) ?? t("announcements.filters.anyDistance");
  }

  return (
    <YStack>
      <Chip
        label={formatRadius(filters.radiusKm)}
        accessibilityLabel={`${title}, ${formatRadius(filters.radiusKm)}`}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <OptionSheet
        sheet={sheet}
        title={title}
        options={[...RADIUS_OPTIONS_KM, null].map((value) => ({
          value,
          label: formatRadius(value),
        }))}
        value={filters.radiusKm}
        onSelect={(radiusKm) => changeFilters({ radiusKm })}
      />
    </YStack>
  );
}
