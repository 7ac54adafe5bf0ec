import { type AnnouncementDetail, useWithdrawAnnouncementMutation } from "@amical/api-client";
import { IconButton, MenuSheet, useSheet, useToast } from "@amical/ui";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { useIsOffline } from "../../../store/hooks";

export function OwnAnnouncementMenuButton({
  announcement,
}: {
  announcement: AnnouncementDetail;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const menuSheet = useSheet();
  const withdrawalSheet = useSheet();
  const [withdrawAnnouncement] = useWithdrawAnnouncementMutation();
  return (
    <>
      {announcement.status === "open" && (
        <IconButton icon={Ellipsis} label={t("common.moreActions")} onPress={menuSheet.open} />
      )}
      <MenuSheet
        sheet={menuSheet}
        title={t("announcements.detail.ownTitle")}
        items={[
          {
            label: t("announcements.withdrawal.action"),
            icon: MegaphoneOff,
            isDestructive: true,
            disabledReason: isOffline ? t("common.needsConnection") : undefined,
            onPress: withdrawalSheet.open,
          },
        ]}
      />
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
