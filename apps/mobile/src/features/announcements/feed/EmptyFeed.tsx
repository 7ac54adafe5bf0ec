import { EmptyState, TextButton } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "../../../components/OnlineButton";
import { useOwnTeams } from "../../teams/useOwnTeams";
import { getWiderRadius } from "./feedQuery";
import { useFeedFilters } from "./useFeedFilters";

export function EmptyFeed({ onPost }: { onPost: () => void }): ReactNode {
  const { t } = useTranslation();
  const firstTeam = useOwnTeams().currentData?.[0];
  const { filters, selectedTeam, changeFilters } = useFeedFilters();
  return (
    <EmptyState
      team={selectedTeam ?? firstTeam}
      title={t("announcements.empty.title")}
      message={t("announcements.empty.message")}
    >
      <OnlineButton label={t("announcements.post")} onPress={onPost} />
      {selectedTeam && filters.radiusKm !== null && (
        <RadiusButton radiusKm={getWiderRadius(filters.radiusKm)} />
      )}
      {filters.datePreset && (
        <TextButton
          label={t("announcements.empty.searchAnyDate")}
          onPress={() => changeFilters({ datePreset: null })}
        />
      )}
    </EmptyState>
  );
}

function RadiusButton({ radiusKm }: { radiusKm: number | null }): ReactNode {
  const { t } = useTranslation();
  const { changeFilters } = useFeedFilters();
  const label =
    radiusKm === null
      ? t("announcements.empty.searchAnyDistance")
      : t("announcements.empty.searchWithinRadius", { radiusKm });
  return <TextButton label={label} onPress={() => changeFilters({ radiusKm })} />;
}
