import type { MatchDetail } from "@amical/api-client";
import type { MenuItem } from "@amical/ui";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OnlineMenuButton } from "../../../components/OnlineMenuButton";
import { buildRescheduleHref } from "./followUpRoutes";

type MatchMenuButtonProps = { match: MatchDetail; onCancel: () => void };

export function MatchMenuButton({ match, onCancel }: MatchMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const rescheduleItem: MenuItem = {
    label: t("matches.reschedule"),
    icon: CalendarClock,
    onPress: () => router.navigate(buildRescheduleHref(match)),
  };
  const cancelItem: MenuItem = {
    label: t("matches.cancel.action"),
    icon: CalendarX,
    isDestructive: true,
    onPress: onCancel,
  };
  return (
    <OnlineMenuButton
      title={t("matches.title")}
      items={match.opponentCoach ? [rescheduleItem, cancelItem] : [cancelItem]}
      isOnDark
    />
  );
}
