import type { AnnouncementDetail } from "@amical/api-client";
import { Button } from "@amical/ui";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { useToastAction } from "../../../components/useToastAction";
import { formatLongKickoff } from "../../../lib/dates";
import { getCurrentLanguage, i18n } from "../../../lib/i18n";
import { joinDetails } from "../../../lib/text";
import { formatPlayersPerSide, formatTeamProfile } from "../../teams/teamLabels";

function buildShareText(announcement: AnnouncementDetail): string {
  const { team, side, place, shareUrl } = announcement;
  return [
    i18n.t("announcements.share.heading", { club: team.club }),
    joinDetails(formatTeamProfile(team), formatPlayersPerSide(team.playersPerSide)),
    formatLongKickoff(announcement),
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
  const sharing = useToastAction(() => share.shareText(buildShareText(announcement)));

  return (
    <Button
      variant="secondary"
      icon={Share}
      label={t("announcements.share.action")}
      onPress={sharing.run}
    />
  );
}
