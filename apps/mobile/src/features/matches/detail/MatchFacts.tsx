import type { MatchDetail } from "@amical/api-client";
import { Row, RowGroup, TextButton, useToast } from "@amical/ui";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { useAction } from "../../../components/useAction";
import { formatDateWithYear, formatKickoffTime, formatLongDate } from "../../../lib/dates";
import { joinDetails } from "../../../lib/text";
import { DirectionsButton } from "../../places/DirectionsButton";
import { PlaceRow } from "../../places/PlaceRow";
import { CoachRow } from "../../teams/CoachRow";
import { formatPlayersPerSide } from "../../teams/teamLabels";
import { getOpponentTeam } from "../matchTeams";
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
      {match.opponentCoach && (
        <CoachRow
          coach={match.opponentCoach}
          teamId={getOpponentTeam(match).id}
          subtitle={t("matches.opponentCoach")}
        />
      )}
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
