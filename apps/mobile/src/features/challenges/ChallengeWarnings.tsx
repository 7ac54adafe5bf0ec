import { usePreviewChallengeQuery } from "@amical/api-client";
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { MatchWarnings } from "../matches/MatchWarnings";
import type { ChallengeValues, Grounds } from "./challengeFormValues";
import type { Pairing } from "./pairings";

type ChallengeWarningsProps = {
  pairing: Pairing;
  grounds: Grounds;
  replacedMatchId: string | undefined;
};

/** The server's warnings about the current values of the challenge form. */
export function ChallengeWarnings({
  pairing: { ownTeam, opponentTeam },
  grounds,
  replacedMatchId,
}: ChallengeWarningsProps): ReactNode {
  const { control } = useFormContext<ChallengeValues>();
  const [date, time, venue, address] = useWatch({
    control,
    name: ["date", "time", "venue", "address"],
  });
  // The location only decides the time zone, so the own ground serves until a commune is chosen.
  const location =
    venue === "other_address" ? { ...grounds.our_ground, ...address.coordinates } : grounds[venue];
  const { currentData: preview } = usePreviewChallengeQuery({
    ...location,
    date,
    time,
    fromTeamId: ownTeam.id,
    toTeamId: opponentTeam.id,
    replacedMatchId,
  });
  return (
    <MatchWarnings warnings={preview?.warnings ?? []} opponentCategory={opponentTeam.category} />
  );
}
