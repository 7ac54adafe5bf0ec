import type { CoachSummary, MatchDetail } from "@amical/api-client";
import { Row, RowGroup, TextButton, useToast, XStack, YStack } from "@amical/ui";
import { router } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { useAction } from "../../../components/useAction";
import { formatDateWithYear, formatKickoffTime, formatLongDate } from "../../../lib/dates";
import { joinDetails } from "../../../lib/text";
import { DirectionsButton } from "../../places/DirectionsButton";
import { PlaceRow } from "../../places/PlaceRow";
import { formatPlayersPerSide } from "../../teams/teamLabels";
import { buildCalendarEvent } from "./matchExports";

/** The date, place and opponent coach of a match. */
export function MatchFacts({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const isScheduled = match.state === "scheduled";
  return (
    <RowGroup>
      <Row
        icon={Calendar}
        title={
          match.state === "confirmed"
            ? joinDetails(formatDateWithYear(match.date), formatKickoffTime(match))
            : formatLongDate(match.date)
        }
        subtitle={
          (match.sport === "football" && formatPlayersPerSide(match.playersPerSide)) ||
          t(`enums.sport.${match.sport}`)
        }
        trailing={isScheduled && <CalendarButton match={match} />}
      />
      <PlaceRow
        venue={match}
        trailing={isScheduled && <DirectionsButton address={match.place} />}
      />
      {match.opponentCoach && <OpponentCoachRow coach={match.opponentCoach} />}
    </RowGroup>
  );
}

function CalendarButton({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const showToast = useToast();
  const addition = useAction(async () => {
    const result = await calendar
      .addEvent(buildCalendarEvent(match))
      .catch(() => "failed" as const);
    if (result !== "closed") showToast(t(`matches.calendar.${result}`), "danger");
  });
  return <TextButton label={t("matches.calendar.action")} onPress={addition.run} />;
}

function OpponentCoachRow({ coach }: { coach: CoachSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap="$3">
      <YStack flex={1}>
        <Row
          icon={User}
          title={`${coach.firstName} ${coach.lastName}`}
          subtitle={t("matches.opponentCoach")}
          trailing={null}
          onPress={() => router.navigate(`/coaches/${coach.id}`)}
        />
      </YStack>
      <TextButton
        label={t("common.message")}
        onPress={() => router.navigate(`/conversations/${coach.id}`)}
      />
    </XStack>
  );
}
