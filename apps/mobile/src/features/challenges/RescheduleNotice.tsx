import { Banner } from "@amical/ui";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function RescheduleNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon={CalendarClock} message={t("challenges.reschedule.notice")} />;
}
