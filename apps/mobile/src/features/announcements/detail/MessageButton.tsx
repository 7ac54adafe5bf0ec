import type { CoachSummary } from "@amical/api-client";
import { IconButton } from "@amical/ui";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openConversation } from "../routes";

export function MessageButton({ coach }: { coach: CoachSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="outlined"
      icon={MessageCircle}
      label={t("announcements.detail.messageCoach", { name: coach.firstName })}
      onPress={() => openConversation(coach.id)}
    />
  );
}
