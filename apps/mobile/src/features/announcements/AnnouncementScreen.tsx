import { type AnnouncementDetail, useGetAnnouncementQuery } from "@amical/api-client";
import { Screen, ScreenScroll, SkeletonCards } from "@amical/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryScreen } from "../../components/QueryScreen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { ModerationMenuButton } from "../moderation/ModerationMenuButton";
import { AnnouncementOverview } from "./detail/AnnouncementOverview";
import { ClosedFooter } from "./detail/ClosedFooter";
import { InterestFooter } from "./detail/InterestFooter";
import { OwnAnnouncementMenuButton } from "./detail/OwnAnnouncementMenuButton";
import { PosterSection } from "./detail/PosterSection";
import { ReceivedInterestsSection } from "./detail/ReceivedInterestsSection";
import { SentInterestsSection } from "./detail/SentInterestsSection";
import { ShareAnnouncementButton } from "./detail/ShareAnnouncementButton";
import { SuggestionsSection } from "./detail/SuggestionsSection";

type AnnouncementProps = { announcement: AnnouncementDetail };

export function AnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetAnnouncementQuery({ id });
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <QueryScreen
      query={query}
      title={t("announcements.detail.title")}
      notFoundTitle={t("announcements.detail.notFound")}
      skeleton={<SkeletonCards count={2} />}
    >
      {(announcement) => (
        <Screen footer={<AnnouncementFooter announcement={announcement} />}>
          <AnnouncementHeader announcement={announcement} />
          <ScreenScroll refreshControl={refreshControl}>
            <AnnouncementOverview announcement={announcement} query={query} />
            <AnnouncementSections announcement={announcement} />
          </ScreenScroll>
        </Screen>
      )}
    </QueryScreen>
  );
}

function AnnouncementHeader({ announcement }: AnnouncementProps): ReactNode {
  const { t } = useTranslation();
  const { id, coach, isOwn } = announcement;
  return isOwn ? (
    <ScreenHeader
      title={t("announcements.detail.ownTitle")}
      trailing={<OwnAnnouncementMenuButton announcement={announcement} />}
    />
  ) : (
    <ScreenHeader
      title={t("announcements.detail.title")}
      trailing={<ModerationMenuButton coach={coach} reportSubject={{ type: "announcement", id }} />}
    />
  );
}

function AnnouncementSections({ announcement }: AnnouncementProps): ReactNode {
  const isOpen = announcement.status === "open";
  return announcement.isOwn ? (
    <>
      <ReceivedInterestsSection announcement={announcement} />
      {isOpen && <SuggestionsSection announcement={announcement} />}
    </>
  ) : (
    <>
      <SentInterestsSection announcement={announcement} />
      <PosterSection announcement={announcement} />
      {isOpen && <ShareAnnouncementButton announcement={announcement} />}
    </>
  );
}

function AnnouncementFooter({ announcement }: AnnouncementProps): ReactNode {
  const { status, isOwn } = announcement;
  if (status !== "open") return <ClosedFooter announcement={announcement} status={status} />;
  if (isOwn) return <ShareAnnouncementButton announcement={announcement} />;
  return <InterestFooter announcement={announcement} />;
}
