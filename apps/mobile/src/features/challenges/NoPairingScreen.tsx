import type { CoachProfile } from "@amical/api-client";
import { Button, EmptyState, Screen, ScreenScroll } from "@amical/ui";
import { router } from "expo-router";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../components/ScreenHeader";
import { AddTeamButton } from "../teams/AddTeamButton";

type NoPairingScreenProps = { title: string; coach: CoachProfile; toTeamId: string | undefined };

/** Says why `coach` cannot be challenged: they have no team, or none in a sport of the viewer. */
export function NoPairingScreen({ title, coach, toTeamId }: NoPairingScreenProps): ReactNode {
  const { t } = useTranslation();
  const team = coach.teams.find(({ id }) => id === toTeamId) ?? coach.teams[0];
  return (
    <Screen>
      <ScreenHeader title={title} navigationKind="close" />
      <ScreenScroll>
        {team ? (
          <EmptyState
            team={team}
            title={t("challenges.noOwnTeam.title", {
              sport: t(`enums.sport.${team.sport}`).toLowerCase(),
            })}
            message={t("challenges.noOwnTeam.message", { club: team.club })}
          >
            <AddTeamButton sport={team.sport} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={Swords}
            title={t("challenges.noOpponentTeam.title", { name: coach.firstName })}
            message={t("challenges.noOpponentTeam.message")}
          >
            <Button
              label={t("common.message")}
              onPress={() => router.replace(`/conversations/${coach.id}`)}
            />
          </EmptyState>
        )}
      </ScreenScroll>
    </Screen>
  );
}
