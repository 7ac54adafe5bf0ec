import type { AnnouncementDetail, AnnouncementStatus } from "@amical/api-client";
import { Banner, Button } from "@amical/ui";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";

type ClosedFooterProps = {
  announcement: AnnouncementDetail;
  status: Exclude<AnnouncementStatus, "open">;
};

/** Says why the announcement can no longer be answered, and offers the next step. */
export function ClosedFooter({ announcement, status }: ClosedFooterProps): ReactNode {
  const { t } = useTranslation();
  const { matchId, teamId, isOwn } = announcement;

  if (matchId) {
    return (
      <>
        <Banner tone="success" icon={CircleCheck} message={t("announcements.closed.ownMatch")} />
        <Button
          label={t("announcements.closed.viewMatch")}
          onPress={() => router.navigate(`/matches/${matchId}`)}
        />
      </>
    );
  }
  return (
    <>
      <Banner tone="neutral" icon={Info} message={t(`announcements.closed.${status}`)} />
      {isOwn ? (
        <>
          <OfflineNotice />
          <OnlineButton
            label={t("announcements.post")}
            onPress={() => router.replace({ pathname: "/announcements/new", params: { teamId } })}
          />
        </>
      ) : (
        <Button
          label={t("announcements.closed.viewOthers")}
          onPress={() => router.dismissTo("/")}
        />
      )}
    </>
  );
}
