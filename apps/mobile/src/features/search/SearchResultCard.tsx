import type { CoachSearchResult, TeamProfile } from "@amical/api-client";
import {
  Avatar,
  Badge,
  BadgeRow,
  Card,
  Crest,
  Icon,
  Text,
  Touchable,
  XStack,
  YStack,
} from "@amical/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { formatCoachName, formatDistance, joinDetails } from "../../lib/text";
import { openCoachProfile } from "../teams/openCoachProfile";
import { formatTeamName } from "../teams/teamLabels";

export function SearchResultCard({ result }: { result: CoachSearchResult }): ReactNode {
  const { t } = useTranslation();
  const { coach, team } = result;
  // The current target would be wrong for the results that stay displayed during the next search.
  const isTeamResult = result.id === team?.id;
  const coachName = formatCoachName(coach);
  const teamName = team ? formatTeamName(team) : t("search.noTeam");
  const location =
    formatDistance(team?.distanceKm ?? null) ??
    team?.groundCommune ??
    t(`enums.region.${coach.region}`);

  function openProfile(): void {
    Keyboard.dismiss();
    openCoachProfile(coach.id, team?.id);
  }

  return (
    <Touchable role="link" onPress={openProfile}>
      <Card>
        <XStack alignItems="center" gap="$3">
          {isTeamResult ? <Crest team={team} size={44} /> : <Avatar person={coach} />}
          <YStack flex={1} gap="$0.5">
            <Text variant="cardTitle">{isTeamResult ? teamName : coachName}</Text>
            <Text variant="caption">
              {joinDetails(isTeamResult ? coachName : teamName, location)}
            </Text>
          </YStack>
          <Icon icon={ChevronRight} size={18} />
        </XStack>
        {team && <SearchResultBadges team={team} />}
      </Card>
    </Touchable>
  );
}

function SearchResultBadges({ team }: { team: TeamProfile }): ReactNode {
  const { t } = useTranslation();
  const preferredDays = team.prefDays.map((day) => t(`enums.shortWeekday.${day}`));
  return (
    <BadgeRow>
      <Badge label={t(`enums.sport.${team.sport}`)} />
      <Badge label={t(`enums.category.${team.category}`)} />
      <Badge label={t(`enums.level.${team.level}`)} />
      {preferredDays.length > 0 && <Badge tone="success" label={joinDetails(...preferredDays)} />}
    </BadgeRow>
  );
}
