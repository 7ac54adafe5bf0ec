import type { AnnouncementDetail, AnnouncementStatus } from "@amical/api-client";
import {
  Badge,
  BadgeRow,
  Card,
  Divider,
  Row,
  Text,
  type Tone,
  Touchable,
  YStack,
} from "@amical/ui";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../../components/OfflineTag";
import type { Query } from "../../../components/query";
import { formatLongKickoff } from "../../../lib/dates";
import { formatDistance } from "../../../lib/text";
import { PlaceRow } from "../../places/PlaceRow";
import { openCoachProfile } from "../../teams/openCoachProfile";
import { TeamHeading } from "../../teams/TeamHeading";
import { formatPlayersPerSide, formatTeamProfile } from "../../teams/teamLabels";
import { InterestCountBadge, SameLevelBadge } from "../badges";

const STATUS_TONES: Record<AnnouncementStatus, Tone> = {
  open: "success",
  matched: "success",
  cancelled: "danger",
  expired: "neutral",
};

type AnnouncementOverviewProps = { announcement: AnnouncementDetail; query: Query<unknown> };

/** The team, status, kickoff, place and note, which the poster and the other coaches all see. */
export function AnnouncementOverview({
  announcement,
  query,
}: AnnouncementOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { team, status, isOwn } = announcement;
  const heading = (
    <TeamHeading size="large" team={team} title={team.club} subtitle={formatTeamProfile(team)} />
  );
  return (
    <YStack gap="$3">
      {isOwn ? (
        heading
      ) : (
        <Touchable onPress={() => openCoachProfile(team.coachId, team.id)}>{heading}</Touchable>
      )}
      <BadgeRow>
        <Badge tone={STATUS_TONES[status]} label={t(`announcements.status.${status}`)} />
        {announcement.isSameLevel && <SameLevelBadge />}
        {team.name !== team.category && <Badge label={team.name} />}
        {team.gender && <Badge label={t(`enums.gender.${team.gender}`)} />}
        {team.division ? <Badge label={team.division} /> : null}
        {!isOwn && status === "open" && <InterestCountBadge count={announcement.interestCount} />}
        <OfflineTag query={query} />
      </BadgeRow>
      <ScheduleCard announcement={announcement} />
    </YStack>
  );
}

function ScheduleCard({ announcement }: { announcement: AnnouncementDetail }): ReactNode {
  const { t } = useTranslation();
  const { side, note, isOwn } = announcement;
  return (
    <Card gap={0} paddingVertical="$1">
      <Row
        icon={Calendar}
        title={formatLongKickoff(announcement)}
        subtitle={formatPlayersPerSide(announcement.team.playersPerSide)}
      />
      <PlaceRow
        venue={announcement}
        detail={isOwn ? t(`announcements.ownSide.${side}`) : t(`announcements.side.${side}`)}
        trailing={
          !isOwn && <Text variant="captionStrong">{formatDistance(announcement.distanceKm)}</Text>
        }
      />
      {note ? (
        <>
          <Divider />
          <Text variant="secondary" color="$color" paddingVertical={10}>
            {note}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
