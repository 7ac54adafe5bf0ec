import type { OwnTeam } from "@amical/api-client";
import { Badge, BadgeRow } from "@amical/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatPlayersPerSide } from "./teamLabels";

/** The size of the squad, and the optional details that the team has. */
export function TeamBadges({ team }: { team: OwnTeam }): ReactNode {
  const { t } = useTranslation();
  const playersPerSideLabel = formatPlayersPerSide(team.playersPerSide);
  return (
    <BadgeRow>
      <Badge icon={Users} label={t("teams.playerCount", { count: team.players.length })} />
      {playersPerSideLabel ? <Badge label={playersPerSideLabel} /> : null}
      {team.gender && <Badge label={t(`enums.gender.${team.gender}`)} />}
      {team.division ? <Badge label={team.division} /> : null}
    </BadgeRow>
  );
}
