import type { OwnTeam } from "@amical/api-client";
import { Badge, BadgeRow, type Tone } from "@amical/ui";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatPlayersPerSide } from "./teamLabels";

/** The size of the squad, and the optional details that the team has. */
export function TeamBadges({ team, tone }: { team: OwnTeam; tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  const playersPerSideLabel = formatPlayersPerSide(team.playersPerSide);
  return (
    <BadgeRow>
      <Badge
        tone={tone}
        icon={Users}
        label={t("teams.playerCount", { count: team.players.length })}
      />
      {playersPerSideLabel ? <Badge tone={tone} label={playersPerSideLabel} /> : null}
      {team.gender && <Badge tone={tone} label={t(`enums.gender.${team.gender}`)} />}
      {team.division ? <Badge tone={tone} label={team.division} /> : null}
    </BadgeRow>
  );
}
