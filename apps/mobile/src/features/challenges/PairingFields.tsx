import { SelectField } from "@amical/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { buildTeamOption } from "../teams/teamOptions";
import { findBestPairing, type Pairing } from "./pairings";

type PairingFieldsProps = {
  pairings: Pairing[];
  value: Pairing;
  onChange: (pairing: Pairing) => void;
};

/** The two team pickers. They only ever select one of `pairings`. */
export function PairingFields({ pairings, value, onChange }: PairingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const ownTeams = [...new Set(pairings.map(({ ownTeam }) => ownTeam))];
  const opponentTeams = listTeamPairings(value.ownTeam.id).map(({ opponentTeam }) => opponentTeam);

  function listTeamPairings(ownTeamId: string): Pairing[] {
    return pairings.filter(({ ownTeam }) => ownTeam.id === ownTeamId);
  }

  function selectTeams(fromTeamId: string, toTeamId: string): void {
    onChange(findBestPairing(listTeamPairings(fromTeamId), { toTeamId }) ?? value);
  }

  return (
    <>
      <SelectField
        label={t("challenges.form.ownTeam")}
        options={ownTeams.map(buildTeamOption)}
        value={value.ownTeam.id}
        onChange={(teamId) => selectTeams(teamId, value.opponentTeam.id)}
      />
      <SelectField
        label={t("challenges.form.opponentTeam")}
        options={opponentTeams.map(buildTeamOption)}
        value={value.opponentTeam.id}
        onChange={(teamId) => selectTeams(value.ownTeam.id, teamId)}
      />
    </>
  );
}
