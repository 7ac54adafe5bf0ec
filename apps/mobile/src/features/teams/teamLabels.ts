import type { TeamSummary } from "@amical/api-client";

import { i18n } from "../../lib/i18n";
import { joinDetails } from "../../lib/text";

/** "ES Montreuil · U13 A" */
export function formatTeamName({ club, name }: Pick<TeamSummary, "club" | "name">): string {
  return joinDetails(club, name);
}

/** "Football · U13 · Avancé" */
export function formatTeamProfile({ sport, category, level }: TeamSummary): string {
  return joinDetails(
    i18n.t(`enums.sport.${sport}`),
    i18n.t(`enums.category.${category}`),
    i18n.t(`enums.level.${level}`),
  );
}

/** "Foot à 8" */
export function formatPlayersPerSide(playersPerSide: number | null): string | undefined {
  return playersPerSide === null ? undefined : i18n.t("enums.playersPerSide", { playersPerSide });
}

/** Returns the labels of the optional details that `team` has: "Foot à 8", "Féminine", "D1". */
export function listTeamDetails({ playersPerSide, gender, division }: TeamSummary): string[] {
  const labels = [
    formatPlayersPerSide(playersPerSide),
    gender && i18n.t(`enums.gender.${gender}`),
    division,
  ];
  return labels.filter((label): label is string => Boolean(label));
}
