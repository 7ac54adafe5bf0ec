import type { CoachProfile, OwnTeam } from "@amical/api-client";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../components/NotFoundScreen";
import { QueryScreen } from "../../components/QueryScreen";
import { useCoachProfile } from "../teams/useCoachProfile";
import { useOwnTeams } from "../teams/useOwnTeams";
import { ChallengeForm } from "./ChallengeForm";
import { type ChallengeParams, challengeParamsSchema } from "./challengeFormValues";
import { NoPairingScreen } from "./NoPairingScreen";
import { findBestPairing, listPairings } from "./pairings";

export function CreateChallengeScreen(): ReactNode {
  const { data: params } = challengeParamsSchema.safeParse(useLocalSearchParams());
  return params ? <TeamsLoader params={params} /> : <NotFoundScreen />;
}

function TeamsLoader({ params }: { params: ChallengeParams }): ReactNode {
  const { t } = useTranslation();
  const coachQuery = useCoachProfile(params.coachId);
  const ownTeamsQuery = useOwnTeams();
  const title = t(params.replacedMatchId ? "challenges.reschedule.title" : "challenges.form.title");

  function renderForm(coach: CoachProfile, ownTeams: OwnTeam[]): ReactNode {
    const pairings = listPairings(ownTeams, coach.teams);
    const pairing = findBestPairing(pairings, params);
    return pairing ? (
      <ChallengeForm title={title} pairings={pairings} defaultPairing={pairing} params={params} />
    ) : (
      <NoPairingScreen title={title} coach={coach} toTeamId={params.toTeamId} />
    );
  }

  return (
    <QueryScreen query={coachQuery} title={title}>
      {(coach) => (
        <QueryScreen query={ownTeamsQuery} title={title}>
          {(ownTeams) => renderForm(coach, ownTeams)}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
