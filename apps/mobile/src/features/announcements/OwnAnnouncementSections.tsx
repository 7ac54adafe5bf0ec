import {
  type AnnouncementSummary,
  useOwnAnnouncementPagesInfiniteQuery,
  useOwnInterestPagesInfiniteQuery,
} from "@amical/api-client";
import { Crest, Row, RowGroup, Section } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLoadedItems, type PagedQuery } from "../../components/query";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { formatSchedule } from "../../lib/dates";
import { InterestCountBadge } from "./badges";
import { openAnnouncement } from "./routes";

/** The coach's open announcements and pending interests. An empty section renders nothing. */
export function OwnAnnouncementSections(): ReactNode {
  const { t } = useTranslation();
  const announcementsQuery = useOwnAnnouncementPagesInfiniteQuery();
  const interestsQuery = useOwnInterestPagesInfiniteQuery();
  return (
    <>
      <PagedSection
        title={t("announcements.profile.announcements")}
        query={announcementsQuery}
        renderRow={(announcement) => (
          <AnnouncementRow
            key={announcement.id}
            announcement={announcement}
            title={announcement.team.name}
            interestCount={announcement.interestCount}
          />
        )}
      />
      <PagedSection
        title={t("announcements.profile.interests")}
        query={interestsQuery}
        renderRow={({ id, team, announcement }) => (
          <AnnouncementRow
            key={id}
            announcement={announcement}
            title={t("announcements.profile.pairing", {
              team: team.name,
              club: announcement.team.club,
            })}
          />
        )}
      />
    </>
  );
}

type PagedSectionProps<Item> = {
  title: string;
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactNode;
};

function PagedSection<Item>({ title, query, renderRow }: PagedSectionProps<Item>): ReactNode {
  const items = getLoadedItems(query);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{items.map(renderRow)}</RowGroup>
      <ShowMoreButton query={query} />
    </Section>
  );
}

type AnnouncementRowProps = {
  announcement: AnnouncementSummary;
  title: string;
  interestCount?: number;
};

function AnnouncementRow({ announcement, title, interestCount }: AnnouncementRowProps): ReactNode {
  return (
    <Row
      leading={<Crest team={announcement.team} size={34} />}
      title={title}
      subtitle={formatSchedule(announcement)}
      trailing={interestCount ? <InterestCountBadge count={interestCount} /> : undefined}
      onPress={() => openAnnouncement(announcement.id)}
    />
  );
}
