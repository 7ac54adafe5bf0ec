import { type MatchDetail, useGetLineupQuery, useGetMatchQuery } from "@amical/api-client";
import { Button, EmptyState, Screen, ScreenScroll, SkeletonRows } from "@amical/ui";
import { router, useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../components/QueryScreen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { goBack } from "../../lib/navigation";
import { getOwnTeam } from "../matches/matchTeams";
import { useOwnTeams } from "../teams/useOwnTeams";
import { LineupForm } from "./LineupForm";

export function PlayingTimeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const matchQuery = useGetMatchQuery({ id });
  const lineupQuery = useGetLineupQuery({ id });
  const screenProps = { title: t("statistics.playingTime.title"), skeleton: <SkeletonRows /> };
  return (
    <QueryScreen query={matchQuery} {...screenProps}>
      {(match) => (
        <QueryScreen query={lineupQuery} {...screenProps}>
          {({ players }) =>
            players.length === 0 ? (
              <NoPlayersScreen match={match} />
            ) : (
              <LineupForm match={match} players={players} />
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

function NoPlayersScreen({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const teamId = getOwnTeam(match).id;
  const isArchived = useOwnTeams().currentData?.every(({ id }) => id !== teamId);
  return (
    <Screen>
      <ScreenHeader title={t("statistics.playingTime.title")} />
      <ScreenScroll>
        <EmptyState
          icon={Users}
          title={t(isArchived ? "statistics.archivedTeam.title" : "statistics.noPlayers.title")}
          message={t(
            isArchived ? "statistics.archivedTeam.message" : "statistics.noPlayers.message",
          )}
        >
          {isArchived ? (
            <Button label={t("common.goBack")} onPress={goBack} />
          ) : (
            <Button
              label={t("statistics.noPlayers.action")}
              onPress={() => router.navigate(`/teams/${teamId}/edit`)}
            />
          )}
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
