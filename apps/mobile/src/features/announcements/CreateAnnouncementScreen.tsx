import { EmptyState, Screen, ScreenScroll } from "@amical/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { QueryScreen } from "../../components/QueryScreen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useOwnTeams } from "../teams/useOwnTeams";
import { useSelectedTeam } from "../teams/useSelectedTeam";
import { AnnouncementForm } from "./form/AnnouncementForm";
import { parsePrefill } from "./form/formValues";
import { ADD_FIRST_TEAM_HREF } from "./routes";

export function CreateAnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const prefill = parsePrefill(useLocalSearchParams());
  const selectedTeam = useSelectedTeam();
  const teamsQuery = useOwnTeams();

  return (
    <QueryScreen query={teamsQuery} title={t("announcements.form.title")}>
      {(teams) => {
        const initialTeam =
          teams.find(({ id }) => id === prefill.teamId) ?? selectedTeam ?? teams[0];
        if (!initialTeam) return <TeamRequiredScreen />;
        return <AnnouncementForm teams={teams} initialTeam={initialTeam} prefill={prefill} />;
      }}
    </QueryScreen>
  );
}

function TeamRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t("announcements.form.title")} navigationKind="close" />
      <ScreenScroll>
        <EmptyState
          title={t("announcements.form.noTeamTitle")}
          message={t("announcements.form.noTeamMessage")}
        >
          <OfflineNotice />
          <OnlineButton
            label={t("teams.add.title")}
            onPress={() => router.replace(ADD_FIRST_TEAM_HREF)}
          />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
