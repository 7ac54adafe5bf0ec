import type { OwnTeam } from "@amical/api-client";
import { Badge, BadgeRow } from "@amical/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { listTeamDetails } from "./teamLabels";

/** The size of the squad, and the optional details that the team has. */
export function TeamBadges({ team }: { team: OwnTeam }): ReactNode {
  const { t } = useTranslation();
  return (
    <BadgeRow>
      <Badge icon={Users} label={t("teams.playerCount", { count: team.players.length })} />
      {listTeamDetails(team).map((label) => (
        <Badge key={label} label={label} />
      ))}
    </BadgeRow>
  );
}
