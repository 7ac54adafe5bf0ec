import { type ChallengeDetail, useGetChallengeQuery } from "@amical/api-client";
import {
  Banner,
  Button,
  Crest,
  Row,
  RowGroup,
  Screen,
  ScreenScroll,
  Section,
  Text,
} from "@amical/ui";
import { router, useLocalSearchParams } from "expo-router";
import Calendar from "lucide-react-native/icons/calendar";
import Info from "lucide-react-native/icons/info";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfflineTag } from "../../components/OfflineTag";
import { OfflineNotice, OnlineButton } from "../../components/OnlineButton";
import { QueryScreen } from "../../components/QueryScreen";
import { usePullToRefresh } from "../../components/usePullToRefresh";
import { formatLongKickoff, formatSchedule } from "../../lib/dates";
import { formatDistance, joinDetails } from "../../lib/text";
import { MatchWarnings } from "../matches/MatchWarnings";
import { RecentForm } from "../matches/RecentForm";
import { PlaceRow } from "../places/PlaceRow";
import { CoachRow } from "../teams/CoachRow";
import { openCoachProfile } from "../teams/openCoachProfile";
import { formatPlayersPerSide, formatTeamName, formatTeamProfile } from "../teams/teamLabels";
import { ChallengeAnswerButtons } from "./ChallengeAnswerButtons";
import { ChallengeHeader, getViewerSide } from "./ChallengeHeader";
import { RescheduleNotice } from "./RescheduleNotice";
import { WithdrawChallengeButton } from "./WithdrawChallengeButton";

type ChallengeProps = { challenge: ChallengeDetail };

export function ChallengeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<"/challenges/[id]">();
  const challengeQuery = useGetChallengeQuery({ id });
  const refreshControl = usePullToRefresh(challengeQuery.refetch);
  return (
    <QueryScreen query={challengeQuery} notFoundTitle={t("challenges.detail.notFound")}>
      {(challenge) => (
        <Screen isUnderStatusBar footer={<ChallengeActions challenge={challenge} />}>
          <ChallengeHeader challenge={challenge} />
          <ScreenScroll refreshControl={refreshControl}>
            <ChallengeNotices challenge={challenge} />
            <ChallengeTerms challenge={challenge} />
            <Section
              title={t("challenges.detail.opponent")}
              action={<OfflineTag query={challengeQuery} />}
            >
              <OpponentRows challenge={challenge} />
            </Section>
          </ScreenScroll>
        </Screen>
      )}
    </QueryScreen>
  );
}

function ChallengeNotices({ challenge }: ChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { status, opponentTeam } = challenge;
  if (status !== "pending") {
    return (
      <Banner
        tone={status === "accepted" ? "success" : "neutral"}
        icon={Info}
        message={t(`challenges.detail.outcome.${status}`)}
      />
    );
  }
  return (
    <>
      {challenge.replacedMatchId !== null && <RescheduleNotice />}
      <MatchWarnings warnings={challenge.warnings} opponentCategory={opponentTeam.category} />
    </>
  );
}

function ChallengeTerms({ challenge }: ChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { replacedSchedule, note } = challenge;
  const side = getViewerSide(challenge);
  const hostTeam = side === "home" ? challenge.ownTeam : challenge.opponentTeam;
  return (
    <RowGroup>
      <Row
        icon={Calendar}
        title={formatLongKickoff(challenge)}
        subtitle={
          replacedSchedule
            ? t("challenges.reschedule.insteadOf", { schedule: formatSchedule(replacedSchedule) })
            : formatPlayersPerSide(hostTeam.playersPerSide)
        }
      />
      <PlaceRow
        venue={challenge}
        detail={joinDetails(
          t(`challenges.side.${side}`),
          challenge.distanceKm > 0 && formatDistance(challenge.distanceKm),
        )}
      />
      {note !== "" && <Text paddingVertical="$3">{note}</Text>}
    </RowGroup>
  );
}

function OpponentRows({ challenge }: ChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { opponentTeam, opponentCoach } = challenge;
  return (
    <RowGroup>
      <Row
        leading={<Crest team={opponentTeam} />}
        title={formatTeamName(opponentTeam)}
        subtitle={formatTeamProfile(opponentTeam)}
        trailing={<RecentForm outcomes={challenge.opponentRecentForm} />}
        onPress={() => openCoachProfile(opponentCoach.id, opponentTeam.id)}
      />
      <CoachRow
        coach={opponentCoach}
        teamId={opponentTeam.id}
        subtitle={t("challenges.detail.coach")}
      />
    </RowGroup>
  );
}

function ChallengeActions({ challenge }: ChallengeProps): ReactNode {
  const { t } = useTranslation();
  if (challenge.status === "pending") {
    return challenge.direction === "received" ? (
      <ChallengeAnswerButtons
        challenge={challenge}
        onAccepted={(newMatchId) => router.replace(`/matches/${newMatchId}`)}
      />
    ) : (
      <WithdrawChallengeButton challenge={challenge} />
    );
  }
  const matchId = challenge.matchId ?? challenge.replacedMatchId;
  if (matchId) {
    return (
      <Button
        label={t("challenges.detail.openMatch")}
        onPress={() => router.navigate(`/matches/${matchId}`)}
      />
    );
  }
  const params = {
    coachId: challenge.opponentCoach.id,
    fromTeamId: challenge.ownTeam.id,
    toTeamId: challenge.opponentTeam.id,
  };
  return (
    <>
      <OfflineNotice />
      <OnlineButton
        label={t("challenges.form.title")}
        variant="accent"
        icon={Swords}
        onPress={() => router.replace({ pathname: "/challenges/new", params })}
      />
    </>
  );
}
