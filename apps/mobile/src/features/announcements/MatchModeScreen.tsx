import { useAnnouncementPagesInfiniteQuery } from "@amical/api-client";
import { FLOATING_BUTTON_INSET, TextButton, YStack } from "@amical/ui";
import { router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { PagedList } from "../../components/PagedList";
import { ScreenTitle } from "../../components/ScreenTitle";
import { MINUTE_MS } from "../../lib/dates";
import { useServerNow } from "../../store/hooks";
import { useOwnTeams } from "../teams/useOwnTeams";
import { EmptyFeed } from "./feed/EmptyFeed";
import { FeedCard } from "./feed/FeedCard";
import { FeedFilterBar } from "./feed/FeedFilterBar";
import { buildFeedQueryArg } from "./feed/feedQuery";
import { PostButton } from "./feed/PostButton";
import { useFeedFilters } from "./feed/useFeedFilters";
import { ADD_FIRST_TEAM_HREF, openAnnouncement } from "./routes";

export function MatchModeScreen(): ReactNode {
  const { t } = useTranslation();
  const hasNoTeam = useOwnTeams().currentData?.length === 0;
  const { filters, changeFilters } = useFeedFilters();
  const now = useServerNow(MINUTE_MS);
  const feedQuery = useAnnouncementPagesInfiniteQuery(buildFeedQueryArg(filters, now));

  function openForm(): void {
    router.navigate(hasNoTeam ? ADD_FIRST_TEAM_HREF : "/announcements/new");
  }

  function toggleSort(): void {
    changeFilters({ sort: filters.sort === "recent" ? "soonest" : "recent" });
  }

  return (
    <YStack flex={1} backgroundColor="$background">
      <YStack paddingHorizontal="$4" paddingTop="$2">
        <ScreenTitle
          title={t("announcements.feed.title")}
          trailing={
            <OfflineTag query={feedQuery}>
              <TextButton
                icon={ArrowUpDown}
                label={t(`announcements.feed.sort.${filters.sort}`)}
                onPress={toggleSort}
              />
            </OfflineTag>
          }
        />
      </YStack>
      <FeedFilterBar />
      <PagedList
        // Other filters give another list, which must start at its first row.
        key={JSON.stringify(filters)}
        query={feedQuery}
        getKey={(announcement) => announcement.id}
        renderItem={(announcement) => (
          <FeedCard announcement={announcement} onPress={() => openAnnouncement(announcement.id)} />
        )}
        emptyState={<EmptyFeed onPost={openForm} />}
        bottomPadding={FLOATING_BUTTON_INSET}
      />
      <PostButton onPress={openForm} />
    </YStack>
  );
}
