import type { ChallengeDetail, ChallengeStatus, Side } from "@amical/api-client";
import { Badge, Icon, type Tone, YStack } from "@amical/ui";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Swords from "lucide-react-native/icons/swords";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MatchHeader } from "../matches/MatchHeader";
import type { MatchSides } from "../matches/matchTeams";
import { ModerationMenuButton } from "../moderation/ModerationMenuButton";
import { getChallengeKind } from "./challengeLabels";

const STATUS_TONES: Record<ChallengeStatus, Tone> = {
  pending: "warning",
  accepted: "success",
  declined: "danger",
  cancelled: "onDark",
  expired: "onDark",
};

/** `challenge.side` is that of the challenger. */
export function getViewerSide({ side, direction }: ChallengeDetail): Side {
  if (direction === "sent") return side;
  return side === "home" ? "away" : "home";
}

function buildMatchSides(challenge: ChallengeDetail): MatchSides {
  const viewerSide = getViewerSide(challenge);
  const ownTeam = { ...challenge.ownTeam, deleted: false };
  const opponentTeam = { ...challenge.opponentTeam, deleted: false };
  return viewerSide === "home"
    ? { viewerSide, homeTeam: ownTeam, awayTeam: opponentTeam }
    : { viewerSide, homeTeam: opponentTeam, awayTeam: ownTeam };
}

export function ChallengeHeader({ challenge }: { challenge: ChallengeDetail }): ReactNode {
  const { t } = useTranslation();
  const { opponentCoach, status } = challenge;
  const kind = getChallengeKind(challenge);
  return (
    <MatchHeader
      match={buildMatchSides(challenge)}
      title={t(`challenges.${kind}.heading.${challenge.direction}`)}
      trailing={
        <ModerationMenuButton
          coach={opponentCoach}
          reportSubject={{ type: "coach", id: opponentCoach.id }}
          isOnDark
        />
      }
    >
      <YStack marginVertical="$2" padding="$3" borderRadius="$round" backgroundColor="$accent">
        <Icon icon={kind === "challenge" ? Swords : CalendarClock} size={26} color="onAccent" />
      </YStack>
      <Badge tone={STATUS_TONES[status]} label={t(`challenges.status.${status}`)} />
    </MatchHeader>
  );
}
