import type { MatchDetail } from "@amical/api-client";
import { Button, Row, RowGroup, useSheet, XStack } from "@amical/ui";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice, OnlineButton } from "../../../components/OnlineButton";
import { GoalTimeline } from "../GoalTimeline";
import { buildRematchHref } from "./followUpRoutes";
import { MatchFacts } from "./MatchFacts";
import { ShareResultSheet } from "./ShareResultSheet";

export function ConfirmedMatchBody({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <Row
          icon={Users}
          title={t("matches.whoPlayed.title")}
          subtitle={t("matches.whoPlayed.hint")}
          onPress={() => router.navigate(`/matches/${match.id}/playing-time`)}
        />
      </RowGroup>
      <GoalTimeline match={match} />
      <MatchFacts match={match} />
    </>
  );
}

export function ConfirmedMatchFooter({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const shareSheet = useSheet();
  const canRematch = match.opponentCoach !== null;
  return (
    <>
      {canRematch && <OfflineNotice />}
      <XStack gap="$2">
        {canRematch && (
          <OnlineButton
            label={t("matches.rematch")}
            variant="secondary"
            flexGrow={1}
            onPress={() => router.navigate(buildRematchHref(match))}
          />
        )}
        <Button
          label={t("matches.shareResult.action")}
          accessibilityLabel={t("matches.shareResult.title")}
          icon={Share}
          flexGrow={1}
          onPress={shareSheet.open}
        />
      </XStack>
      <ShareResultSheet sheet={shareSheet} match={match} />
    </>
  );
}
