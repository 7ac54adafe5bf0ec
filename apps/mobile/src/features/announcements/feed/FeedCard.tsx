import type { AnnouncementCard } from "@amical/api-client";
import { Badge, BadgeRow, Card, Icon, Text, Touchable, XStack, YStack } from "@amical/ui";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatShortDate, isVenueInOtherTimeZone } from "../../../lib/dates";
import { formatDistance } from "../../../lib/text";
import { TeamHeading } from "../../teams/TeamHeading";
import { formatPlayersPerSide, formatTeamProfile } from "../../teams/teamLabels";
import { InterestCountBadge, SameLevelBadge } from "../badges";

type AnnouncementProps = { announcement: AnnouncementCard };

export function FeedCard({
  announcement,
  onPress,
}: AnnouncementProps & { onPress: () => void }): ReactNode {
  const { team } = announcement;
  return (
    <Touchable onPress={onPress}>
      <Card gap={10}>
        <TeamHeading
          team={team}
          title={team.club}
          subtitle={formatTeamProfile(team)}
          trailing={<CardKickoff announcement={announcement} />}
        />
        <XStack alignItems="center" gap="$1.5">
          <Icon icon={MapPin} size={15} color="colorSecondary" />
          <Text variant="caption" flex={1}>
            {announcement.place}
          </Text>
          <Text variant="captionStrong">{formatDistance(announcement.distanceKm)}</Text>
        </XStack>
        <CardBadges announcement={announcement} />
      </Card>
    </Touchable>
  );
}

function CardKickoff({ announcement }: AnnouncementProps): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack alignItems="flex-end">
      <Text variant="badge" color="$primary">
        {formatShortDate(announcement.date)}
      </Text>
      <Text variant="subtitle">{announcement.time}</Text>
      {isVenueInOtherTimeZone(announcement) && (
        <Text variant="caption">{t("common.localTime")}</Text>
      )}
    </YStack>
  );
}

function CardBadges({ announcement }: AnnouncementProps): ReactNode {
  const { t } = useTranslation();
  const { team } = announcement;
  const matchFormat = formatPlayersPerSide(team.playersPerSide);
  return (
    <BadgeRow>
      {announcement.isOwn && (
        <Badge tone="success" icon={Megaphone} label={t("announcements.detail.ownTitle")} />
      )}
      {announcement.isAnswered && (
        <Badge tone="success" icon={Send} label={t("announcements.interest.sent")} />
      )}
      {announcement.isSameLevel && <SameLevelBadge />}
      <Badge label={t(`announcements.side.${announcement.side}`)} />
      {matchFormat ? <Badge label={matchFormat} /> : null}
      {team.gender === "women" && <Badge label={t("enums.gender.women")} />}
      <InterestCountBadge count={announcement.interestCount} />
    </BadgeRow>
  );
}
