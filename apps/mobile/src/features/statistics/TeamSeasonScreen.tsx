import type { OwnTeam } from "@amical/api-client";
import {
  BadgeRow,
  Card,
  Screen,
  ScreenScroll,
  Section,
  SkeletonBlock,
  SkeletonRows,
  YStack,
} from "@amical/ui";
import { router, useLocalSearchParams } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../components/NotFoundScreen";
import { OfflineTag } from "../../components/OfflineTag";
import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { QueryScreen } from "../../components/QueryScreen";
import { QueryView } from "../../components/QueryView";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { PlaceRow } from "../places/PlaceRow";
import { TeamBadges } from "../teams/TeamBadges";
import { TeamHeading } from "../teams/TeamHeading";
import { formatTeamName, formatTeamProfile } from "../teams/teamLabels";
import { TeamPreferences } from "../teams/TeamPreferences";
import { useOwnTeams } from "../teams/useOwnTeams";
import { SeasonStatistics } from "./SeasonStatistics";
import { SeasonStepper } from "./SeasonStepper";
import { useSeasonSelection } from "./useSeasonSelection";

export function TeamSeasonScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const teamsQuery = useOwnTeams();
  return (
    <QueryScreen query={teamsQuery} title={t("statistics.team.title")}>
      {(teams) => {
        const team = teams.find((candidate) => candidate.id === id);
        return team ? <TeamOverview team={team} /> : <NotFoundScreen />;
      }}
    </QueryScreen>
  );
}

function TeamOverview({ team }: { team: OwnTeam }): ReactNode {
  const { t } = useTranslation();
  const { seasonQuery, ...selection } = useSeasonSelection(team.id);
  const refreshControl = usePullToRefresh(seasonQuery.refetch);
  return (
    <Screen
      footer={
        <>
          <OfflineNotice />
          <OnlineButton
            label={t("teams.edit.title")}
            icon={Pencil}
            variant="secondary"
            onPress={() => router.navigate(`/teams/${team.id}/edit`)}
          />
        </>
      }
    >
      <ScreenHeader title={t("statistics.team.title")} />
      <ScreenScroll refreshControl={refreshControl}>
        <TeamHeading
          size="large"
          team={team}
          title={formatTeamName(team)}
          subtitle={formatTeamProfile(team)}
        />
        <TeamBadges team={team} />
        <YStack gap="$1">
          <BadgeRow>
            <OfflineTag query={seasonQuery} />
          </BadgeRow>
          <SeasonStepper {...selection} />
          <QueryView query={seasonQuery} skeleton={<SeasonSkeleton />}>
            {(season) => (
              <SeasonStatistics
                season={season}
                isCurrent={season.startYear === selection.currentStartYear}
              />
            )}
          </QueryView>
        </YStack>
        <GroundAndPreferences team={team} />
      </ScreenScroll>
    </Screen>
  );
}

function SeasonSkeleton(): ReactNode {
  return (
    <YStack gap="$4">
      <SkeletonBlock height={180} borderRadius="$card" />
      <SkeletonRows count={3} />
    </YStack>
  );
}

function GroundAndPreferences({ team }: { team: OwnTeam }): ReactNode {
  const { t } = useTranslation();
  const ground = {
    place: team.groundAddress,
    commune: team.groundCommune,
    departmentCode: team.groundDepartmentCode,
  };
  return (
    <Section title={t("statistics.team.groundAndPreferences")}>
      <Card gap="$1" paddingTop="$1">
        <PlaceRow venue={ground} />
        <TeamPreferences team={team} />
      </Card>
    </Section>
  );
}
