import type { AnnouncementDetail } from "@amical/api-client";
import { Banner, Section, Text } from "@amical/ui";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "../../../components/OnlineButton";
import { ReceivedInterestCard } from "./ReceivedInterestCard";

export function ReceivedInterestsSection({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { interests, interestCount, side, status } = announcement;
  const pendingCount = interests.filter((interest) => interest.status === "pending").length;

  if (interests.length === 0) {
    return (
      status === "open" && (
        <Banner tone="neutral" icon={BellRing} message={t("announcements.received.empty")} />
      )
    );
  }
  return (
    <Section
      title={
        pendingCount > 0
          ? t("announcements.received.title", { count: interestCount })
          : t("announcements.received.closedTitle")
      }
    >
      {pendingCount > 0 && <OfflineNotice />}
      {interests.map((interest) => (
        <ReceivedInterestCard key={interest.id} interest={interest} posterSide={side} />
      ))}
      {pendingCount > 1 && <Text variant="caption">{t("announcements.received.acceptHint")}</Text>}
    </Section>
  );
}
