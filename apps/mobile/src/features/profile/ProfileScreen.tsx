import {
  Avatar,
  IconButton,
  Screen,
  SegmentedControl,
  SkeletonBlock,
  Text,
  XStack,
  YStack,
} from "@amical/ui";
import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { formatCoachName, joinDetails } from "../../lib/text";
import { useOwnCoach } from "../auth/useOwnCoach";
import { MatchHistoryList } from "../matches/MatchHistoryList";
import { OwnTeamList } from "../teams/OwnTeamList";
import { useOwnTeams } from "../teams/useOwnTeams";
import { UpcomingView } from "./UpcomingView";

const VIEWS = ["upcoming", "teams", "history"] as const;

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("upcoming");
  return (
    <Screen>
      <ProfileHeader />
      <YStack paddingHorizontal="$4" paddingBottom="$1">
        <SegmentedControl
          label={t("profile.views.label")}
          options={VIEWS.map((value) => ({ value, label: t(`profile.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </YStack>
      {view === "upcoming" && <UpcomingView onShowHistory={() => setView("history")} />}
      {view === "teams" && <OwnTeamList />}
      {view === "history" && <MatchHistoryList />}
    </Screen>
  );
}

function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const coach = useOwnCoach();
  const teamsQuery = useOwnTeams();
  const teamCount = teamsQuery.currentData?.length ?? 0;
  return (
    <XStack alignItems="center" gap="$3" paddingVertical="$3" paddingLeft="$4" paddingRight="$2">
      {coach ? (
        <>
          <Avatar person={coach} size={52} />
          <YStack flex={1} alignItems="flex-start" gap="$0.5">
            <Text
              role="heading"
              aria-level={1}
              variant="subtitle"
              numberOfLines={2}
              maxWidth="100%"
            >
              {formatCoachName(coach)}
            </Text>
            <OfflineTag query={teamsQuery}>
              <Text variant="caption">
                {joinDetails(
                  t(`enums.region.${coach.region}`),
                  teamCount > 0 && t("common.teamCount", { count: teamCount }),
                )}
              </Text>
            </OfflineTag>
          </YStack>
        </>
      ) : (
        <SkeletonBlock flex={1} height={52} />
      )}
      <IconButton
        icon={Settings}
        label={t("profile.settings.title")}
        onPress={() => router.navigate("/settings")}
      />
    </XStack>
  );
}
