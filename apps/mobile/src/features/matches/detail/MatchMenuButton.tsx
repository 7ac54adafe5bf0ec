import type { MatchDetail } from "@amical/api-client";
import { IconButton, type MenuItem, MenuSheet, useSheet } from "@amical/ui";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOffline } from "../../../store/hooks";
import { buildRescheduleHref } from "./followUpRoutes";

type MatchMenuButtonProps = { match: MatchDetail; onCancel: () => void };

export function MatchMenuButton({ match, onCancel }: MatchMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const disabledReason = useIsOffline() ? t("common.needsConnection") : undefined;
  const rescheduleItem: MenuItem = {
    label: t("matches.reschedule"),
    icon: CalendarClock,
    disabledReason,
    onPress: () => router.navigate(buildRescheduleHref(match)),
  };
  const cancelItem: MenuItem = {
    label: t("matches.cancel.action"),
    icon: CalendarX,
    isDestructive: true,
    disabledReason,
    onPress: onCancel,
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("common.moreActions")}
        variant="onDark"
        onPress={sheet.open}
      />
      <MenuSheet
        sheet={sheet}
        title={t("matches.title")}
        items={match.opponentCoach ? [rescheduleItem, cancelItem] : [cancelItem]}
      />
    </>
  );
}
