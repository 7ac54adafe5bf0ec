import type { OwnTeam } from "@amical/api-client";
import { Card, EmptyState, Icon, ScreenScroll, Touchable, YStack } from "@amical/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { AddTeamButton } from "./AddTeamButton";
import { TeamBadges } from "./TeamBadges";
import { TeamHeading } from "./TeamHeading";
import { formatTeamName, formatTeamProfile } from "./teamLabels";
import { TeamPreferences } from "./TeamPreferences";
import { useOwnTeams } from "./useOwnTeams";

export function OwnTeamList(): ReactNode {
  const { t } = useTranslation();
  const teamsQuery = useOwnTeams();
  const refreshControl = usePullToRefresh(teamsQuery.refetch);
  return (
    <ScreenScroll refreshControl={refreshControl}>
      <QueryView query={teamsQuery}>
        {(teams) =>
          teams.length === 0 ? (
            <EmptyState
              icon={Shirt}
              title={t("teams.empty.title")}
              message={t("teams.empty.message")}
            >
              <AddTeamButton />
            </EmptyState>
          ) : (
            <YStack gap="$3">
              {teams.map((team) => (
                <OwnTeamCard key={team.id} team={team} />
              ))}
              <AddTeamButton variant="secondary" />
            </YStack>
          )
        }
      </QueryView>
    </ScreenScroll>
  );
}

function OwnTeamCard({ team }: { team: OwnTeam }): ReactNode {
  return (
    <Touchable onPress={() => router.navigate(`/teams/${team.id}`)}>
      <Card>
        <TeamHeading
          team={team}
          title={formatTeamName(team)}
          subtitle={formatTeamProfile(team)}
          trailing={<Icon icon={ChevronRight} size={18} color="colorSecondary" />}
        />
        <TeamBadges team={team} />
        <TeamPreferences team={team} />
      </Card>
    </Touchable>
  );
}
