import type { OpenItem, OpenItemKind, PageOpenItem } from "@amical/api-client";
import { Row, RowGroup, Section, SkeletonRows } from "@amical/ui";
import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Hand from "lucide-react-native/icons/hand";
import Megaphone from "lucide-react-native/icons/megaphone";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorBanner } from "../../components/ErrorBanner";
import type { Query } from "../../components/query";
import { formatShortKickoff } from "../../lib/dates";
import { joinDetails } from "../../lib/text";

const KIND_ICONS: Record<OpenItemKind, LucideIcon> = {
  announcement: Megaphone,
  interest: Hand,
  challenge: Swords,
  match: CalendarX,
};

/** What a confirmation is about to cancel. It renders nothing when there is no such item. */
export function OpenItemList({ query }: { query: Query<PageOpenItem> }): ReactNode {
  const { t } = useTranslation();
  if (query.error) return <ErrorBanner error={query.error} onRetry={query.refetch} />;
  if (!query.currentData) return <SkeletonRows count={1} />;
  if (query.currentData.items.length === 0) return null;
  return (
    <Section title={t("moderation.openItems.title")}>
      <RowGroup>
        {query.currentData.items.map((item) => (
          <OpenItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}

function OpenItemRow({ item }: { item: OpenItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={KIND_ICONS[item.kind]}
      tone="warning"
      title={t(`moderation.openItems.${item.kind}`, { club: item.opponentClub })}
      subtitle={joinDetails(item.ownTeamName, formatShortKickoff(item))}
    />
  );
}
