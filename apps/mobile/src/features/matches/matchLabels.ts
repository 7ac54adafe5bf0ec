import type { MatchTeamSummary, ScoreReportInput } from "@amical/api-client";

import { i18n } from "../../lib/i18n";

/** "ES Montreuil", or "Deleted team" */
export function formatClub(team: MatchTeamSummary): string {
  return team.deleted ? i18n.t("matches.deletedTeam") : team.club;
}

/** "2 – 1", with no-break spaces. */
export function formatScore({ homeScore, awayScore }: ScoreReportInput): string {
  return `${homeScore}\u00a0–\u00a0${awayScore}`;
}
