import { Button, EmptyState } from "@amical/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";
import { useOwnTeams } from "../../teams/useOwnTeams";

export function NoUpcomingMatchState(): ReactNode {
  const { t } = useTranslation();
  const teams = useOwnTeams().currentData;
  const title = t("matches.upcoming.emptyTitle");
  if (teams?.length === 0) {
    return (
      <EmptyState title={title} message={t("matches.upcoming.noTeamMessage")}>
        <OfflineNotice />
        <OnlineButton
          label={t("matches.upcoming.addFirstTeam")}
          onPress={() => router.navigate("/teams/new")}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState team={teams?.[0]} title={title} message={t("matches.upcoming.emptyMessage")}>
      <Button label={t("matches.findMatch")} onPress={() => router.navigate("/")} />
      <Button
        label={t("matches.upcoming.findCoach")}
        variant="secondary"
        onPress={() => router.navigate("/coach-mode")}
      />
    </EmptyState>
  );
}
