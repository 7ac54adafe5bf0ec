import type { CoachProfile } from "@amical/api-client";
import { Screen, ScreenScroll, SkeletonBlock, SkeletonCards, YStack } from "@amical/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import type { Query } from "../../components/query";
import { QueryScreen } from "../../components/QueryScreen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { useAppSelector } from "../../store/hooks";
import { selectSession } from "../../store/session";
import { ModerationMenuButton } from "../moderation/ModerationMenuButton";
import { useCoachProfile } from "../teams/useCoachProfile";
import { CoachActions } from "./CoachActions";
import { CoachHeading, CoachHeadingSkeleton } from "./CoachHeading";
import { CoachTeamList } from "./CoachTeamList";
import { GroundCard, MAP_HEIGHT } from "./GroundCard";

export function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, teamId } = useLocalSearchParams<{ id: string; teamId?: string }>();
  const query = useCoachProfile(id);
  return (
    <QueryScreen query={query} skeleton={<CoachSkeleton />} notFoundTitle={t("coaches.notFound")}>
      {(coach) => (
        <CoachDetails key={`${id}/${teamId}`} coach={coach} query={query} initialTeamId={teamId} />
      )}
    </QueryScreen>
  );
}

type CoachDetailsProps = { coach: CoachProfile; query: Query<unknown>; initialTeamId?: string };

function CoachDetails({ coach, query, initialTeamId }: CoachDetailsProps): ReactNode {
  const refreshControl = usePullToRefresh(query.refetch);
  const isOwnProfile = useAppSelector(selectSession)?.coachId === coach.id;
  const [selectedTeamId, setSelectedTeamId] = useState(initialTeamId);
  // The team that led to this profile comes first, directly below its ground.
  const teams = [
    ...coach.teams.filter((team) => team.id === initialTeamId),
    ...coach.teams.filter((team) => team.id !== initialTeamId),
  ];
  const selectedTeam = teams.find((team) => team.id === selectedTeamId) ?? teams[0];
  return (
    <Screen footer={!isOwnProfile && <CoachActions coachId={coach.id} teamId={selectedTeam?.id} />}>
      <ScreenHeader
        trailing={
          <>
            <OfflineTag query={query} />
            {!isOwnProfile && (
              <ModerationMenuButton coach={coach} reportSubject={{ type: "coach", id: coach.id }} />
            )}
          </>
        }
      />
      <ScreenScroll refreshControl={refreshControl}>
        <CoachHeading coach={coach} />
        {selectedTeam && <GroundCard team={selectedTeam} />}
        <CoachTeamList
          teams={teams}
          selectedTeamId={selectedTeam?.id}
          onSelect={setSelectedTeamId}
        />
      </ScreenScroll>
    </Screen>
  );
}

function CoachSkeleton(): ReactNode {
  return (
    <YStack gap="$4">
      <CoachHeadingSkeleton />
      <SkeletonBlock height={MAP_HEIGHT} borderRadius="$card" />
      <SkeletonCards count={2} />
    </YStack>
  );
}
