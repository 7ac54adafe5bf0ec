import type { Outcome, TeamSummary } from "@amical/api-client";
import { Touchable } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatDistance, joinDetails } from "../../../lib/text";
import { RecentForm } from "../../matches/RecentForm";
import { openCoachProfile } from "../../teams/openCoachProfile";
import { TeamHeading } from "../../teams/TeamHeading";

type Opponent = { team: TeamSummary; distanceKm: number; recentForm: Outcome[] };

/** The first row of an interested or suggested team's card. It opens the coach's profile. */
export function OpponentHeading({ opponent }: { opponent: Opponent }): ReactNode {
  const { t } = useTranslation();
  const { team, distanceKm, recentForm } = opponent;
  return (
    <Touchable onPress={() => openCoachProfile(team.coachId, team.id)}>
      <TeamHeading
        team={team}
        title={team.club}
        subtitle={joinDetails(
          t(`enums.category.${team.category}`),
          t(`enums.level.${team.level}`),
          formatDistance(distanceKm),
        )}
        trailing={<RecentForm outcomes={recentForm} />}
      />
    </Touchable>
  );
}
