import type { TeamSummary } from "@amical/api-client";
import { Crest, type Option } from "@amical/ui";

import { formatTeamName, formatTeamProfile } from "./teamLabels";

export function buildTeamOption(team: TeamSummary): Option<string> {
  return {
    value: team.id,
    label: formatTeamName(team),
    description: formatTeamProfile(team),
    leading: <Crest team={team} size={30} />,
  };
}
