import { Badge } from "@amical/ui";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function SameLevelBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="success" icon={Check} label={t("announcements.reason.same_level")} />;
}

export function InterestCountBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    count > 0 && <Badge tone="warning" label={t("announcements.card.interestCount", { count })} />
  );
}
