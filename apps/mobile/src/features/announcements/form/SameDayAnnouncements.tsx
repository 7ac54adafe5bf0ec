import { type OwnTeam, useListAnnouncementsQuery } from "@amical/api-client";
import { Icon, Sheet, Text, Touchable, useSheet, XStack } from "@amical/ui";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatLongDate } from "../../../lib/dates";
import { FeedCard } from "../feed/FeedCard";
import { openAnnouncement } from "../routes";

const NEARBY_RADIUS_KM = 30;

/** The open announcements that `team` could answer on `date`, instead of posting its own. */
export function SameDayAnnouncements({ team, date }: { team: OwnTeam; date: string }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { currentData } = useListAnnouncementsQuery({
    sort: "soonest",
    teamId: team.id,
    radiusKm: NEARBY_RADIUS_KM,
    dateFrom: date,
    dateTo: date,
    excludeOwn: true,
  });
  const announcements = currentData?.items ?? [];
  const teamCount = new Set(announcements.map(({ teamId }) => teamId)).size;

  if (teamCount === 0) return null;
  return (
    <>
      <Touchable onPress={sheet.open}>
        <XStack
          minHeight="$control"
          alignItems="center"
          gap="$3"
          paddingHorizontal="$3"
          paddingVertical={10}
          borderRadius="$field"
          backgroundColor="$primarySoft"
        >
          <Icon icon={Zap} size={18} color="primary" />
          <Text variant="captionStrong" color="$primary" flex={1}>
            {t("announcements.form.sameDay", {
              count: teamCount,
              category: t(`enums.category.${team.category}`),
            })}
          </Text>
          <Icon icon={ChevronRight} size={18} color="primary" />
        </XStack>
      </Touchable>
      <Sheet
        sheet={sheet}
        title={t("announcements.form.sameDayTitle")}
        subtitle={formatLongDate(date)}
      >
        {announcements.map((announcement) => (
          <FeedCard
            key={announcement.id}
            announcement={announcement}
            onPress={() => sheet.close(() => openAnnouncement(announcement.id))}
          />
        ))}
      </Sheet>
    </>
  );
}
