import {
  type ReceivedInterest,
  type Side,
  useAcceptInterestMutation,
  useDeclineInterestMutation,
} from "@amical/api-client";
import { Badge, Banner, Card, IconButton, useSheet, useToast, XStack } from "@amical/ui";
import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { OnlineButton } from "../../../components/OnlineButton";
import { useToastAction } from "../../../components/useToastAction";
import { MatchWarnings } from "../../matches/MatchWarnings";
import { OpponentHeading } from "./OpponentHeading";

type ReceivedInterestCardProps = { interest: ReceivedInterest; posterSide: Side };

export function ReceivedInterestCard({
  interest,
  posterSide,
}: ReceivedInterestCardProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const declineSheet = useSheet();
  const [acceptInterest] = useAcceptInterestMutation();
  const [declineInterest] = useDeclineInterestMutation();
  const { id, team, coach, venue, status } = interest;
  const isPending = status === "pending";
  const acceptance = useToastAction(async () => {
    const match = await acceptInterest({ id }).unwrap();
    void notificationAsync();
    showToast(t("announcements.received.accepted"));
    router.navigate(`/matches/${match.id}`);
  });

  return (
    <Card>
      <OpponentHeading opponent={interest} />
      {isPending && posterSide === "away" && (
        <Banner
          tone="neutral"
          icon={MapPin}
          message={t("announcements.interest.venue", { place: venue.place })}
        />
      )}
      {isPending && <MatchWarnings warnings={interest.warnings} opponentCategory={team.category} />}
      <XStack alignItems="center" justifyContent="space-between" gap="$2">
        <IconButton
          variant="outlined"
          icon={MessageCircle}
          label={t("announcements.detail.messageCoach", { name: coach.firstName })}
          onPress={() => router.navigate(`/conversations/${coach.id}`)}
        />
        {isPending ? (
          <>
            <OnlineButton
              label={t("common.decline")}
              accessibilityLabel={`${t("common.decline")}, ${team.club}`}
              variant="secondary"
              size="compact"
              flexGrow={1}
              isDisabled={acceptance.isRunning}
              onPress={declineSheet.open}
            />
            <OnlineButton
              label={t("common.accept")}
              accessibilityLabel={`${t("common.accept")}, ${team.club}`}
              size="compact"
              flexGrow={1}
              isLoading={acceptance.isRunning}
              onPress={acceptance.run}
            />
          </>
        ) : (
          <Badge
            tone={status === "accepted" ? "success" : "neutral"}
            label={t(`announcements.interest.status.${status}`)}
          />
        )}
      </XStack>
      <ConfirmSheet
        sheet={declineSheet}
        title={t("announcements.received.declineTitle", { club: team.club })}
        message={t("announcements.received.declineMessage", { name: coach.firstName })}
        confirmLabel={t("announcements.received.declineConfirm")}
        onConfirm={() => declineInterest({ id }).unwrap()}
      />
    </Card>
  );
}
