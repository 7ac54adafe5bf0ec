import type { AnnouncementDetail } from "@amical/api-client";
import { Button, useToast } from "@amical/ui";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { getErrorMessage } from "../../../lib/apiError";
import { formatKickoffTime, formatLongDate } from "../../../lib/dates";
import { getCurrentLanguage, i18n } from "../../../lib/i18n";
import { joinDetails } from "../../../lib/text";
import { formatPlayersPerSide, formatTeamProfile } from "../../teams/teamLabels";

function buildShareText(announcement: AnnouncementDetail): string {
  const { team, side, place, shareUrl } = announcement;
  return [
    i18n.t("announcements.share.heading", { club: team.club }),
    joinDetails(formatTeamProfile(team), formatPlayersPerSide(team.playersPerSide)),
    joinDetails(formatLongDate(announcement.date), formatKickoffTime(announcement)),
    i18n.t(`announcements.share.place.${side}`, { place }),
    i18n.t("announcements.share.link", { url: `${shareUrl}?language=${getCurrentLanguage()}` }),
  ].join("\n");
}

export function ShareAnnouncementButton({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const showToast = useToast();

  function shareAnnouncement(): void {
    share
      .shareText(buildShareText(announcement))
      .catch((error: unknown) => showToast(getErrorMessage(error), "danger"));
  }

  return (
    <Button
      variant="secondary"
      icon={Share}
      label={t("announcements.share.action")}
      onPress={shareAnnouncement}
    />
  );
}
