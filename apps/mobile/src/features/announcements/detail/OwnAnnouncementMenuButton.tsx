import { type AnnouncementDetail, useWithdrawAnnouncementMutation } from "@amical/api-client";
import { type MenuItem, useSheet, useToast } from "@amical/ui";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { OnlineMenuButton } from "../../../components/OnlineMenuButton";

export function OwnAnnouncementMenuButton({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const withdrawalSheet = useSheet();
  const [withdrawAnnouncement] = useWithdrawAnnouncementMutation();
  const withdrawalItem: MenuItem = {
    label: t("announcements.withdrawal.action"),
    icon: MegaphoneOff,
    isDestructive: true,
    onPress: withdrawalSheet.open,
  };
  return (
    <>
      {announcement.status === "open" && (
        <OnlineMenuButton title={t("announcements.detail.ownTitle")} items={[withdrawalItem]} />
      )}
      <ConfirmSheet
        sheet={withdrawalSheet}
        title={t("announcements.withdrawal.title")}
        message={t("announcements.withdrawal.message")}
        confirmLabel={t("announcements.withdraw")}
        onConfirm={() => withdrawAnnouncement({ id: announcement.id }).unwrap()}
        onConfirmed={() => showToast(t("announcements.withdrawal.done"))}
      />
    </>
  );
}
