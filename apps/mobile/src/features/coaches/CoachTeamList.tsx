import type { TeamProfile } from "@amical/api-client";
import { Badge, BadgeRow, Card, EmptyState, Section, Touchable, YStack } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecentForm } from "../matches/RecentForm";
import { TeamHeading } from "../teams/TeamHeading";
import { formatTeamName, formatTeamProfile, listTeamDetails } from "../teams/teamLabels";
import { TeamPreferences } from "../teams/TeamPreferences";

type CoachTeamListProps = {
  teams: TeamProfile[];
  selectedTeamId: string | undefined;
  onSelect: (teamId: string) => void;
};

/** A coach's teams. With several of them, a tap selects the team of the map and the challenge. */
export function CoachTeamList({ teams, selectedTeamId, onSelect }: CoachTeamListProps): ReactNode {
  const { t } = useTranslation();
  const [firstTeam] = teams;
  if (!firstTeam) {
    return <EmptyState title={t("coaches.noTeam.title")} message={t("coaches.noTeam.message")} />;
  }
  const title = t("common.teamCount", { count: teams.length });
  return (
    <Section title={title}>
      {teams.length === 1 ? (
        <TeamCard team={firstTeam} />
      ) : (
        <YStack role="radiogroup" aria-label={title} gap="$3">
          {teams.map((team) => (
            <Touchable
              key={team.id}
              role="radio"
              aria-checked={team.id === selectedTeamId}
              onPress={() => onSelect(team.id)}
            >
              <TeamCard team={team} isSelected={team.id === selectedTeamId} />
            </Touchable>
          ))}
        </YStack>
      )}
    </Section>
  );
}

function TeamCard({ team, isSelected }: { team: TeamProfile; isSelected?: boolean }): ReactNode {
  const { t } = useTranslation();
  const details = listTeamDetails(team);
  return (
    <Card borderColor={isSelected ? "$primary" : "$borderColor"}>
      <TeamHeading
        team={team}
        title={formatTeamName(team)}
        subtitle={formatTeamProfile(team)}
        trailing={<RecentForm outcomes={team.recentForm} />}
      />
      <TeamPreferences team={team} />
      {(isSelected || details.length > 0) && (
        <BadgeRow>
          {details.map((detail) => (
            <Badge key={detail} label={detail} />
          ))}
          {isSelected && <Badge tone="success" icon={Check} label={t("coaches.selectedTeam")} />}
        </BadgeRow>
      )}
    </Card>
  );
}
