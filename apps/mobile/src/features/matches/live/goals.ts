import type { AddGoalCommand, MatchDetail, MatchGoal, ScoreReportInput } from "@amical/api-client";

import { i18n } from "../../../lib/i18n";
import { joinDetails } from "../../../lib/text";
import { formatMinute } from "./clock";
import { formatSide } from "./sides";

/** A goal that the server has stored, or one that is pending in the offline queue. */
export type DisplayedGoal = Omit<MatchGoal, "id" | "matchId" | "teamId" | "playerId"> & {
  isPending?: boolean;
};

export function convertGoalCommand(command: AddGoalCommand, match: MatchDetail): DisplayedGoal {
  const side = command.teamId === match.homeTeamId ? "home" : "away";
  const player = match[`${side}Players`].find(({ id }) => id === command.playerId);
  return {
    clientId: command.clientId,
    side,
    minute: command.minute ?? 1,
    ownGoal: command.ownGoal ?? false,
    playerNumber: player?.number ?? null,
    playerName: player?.name ?? null,
    possibleDuplicate: false,
    isPending: true,
  };
}

/** Returns the goals of `match` and those of `commands` that it lacks, in chronological order. */
export function mergeGoals(match: MatchDetail, commands: AddGoalCommand[]): DisplayedGoal[] {
  const pendingGoals = commands
    .filter((command) => !match.goals.some(({ clientId }) => clientId === command.clientId))
    .map((command) => convertGoalCommand(command, match));
  return [...match.goals, ...pendingGoals].sort((first, second) => first.minute - second.minute);
}

export function computeScore(goals: DisplayedGoal[]): ScoreReportInput {
  const homeScore = goals.filter(({ side }) => side === "home").length;
  return { homeScore, awayScore: goals.length - homeScore };
}

/** "N° 9 · Noah", "N° 10", "Contre son camp", "Buteur inconnu" */
export function formatScorer({ ownGoal, playerNumber, playerName }: DisplayedGoal): string {
  if (ownGoal) return i18n.t("live.scorer.ownGoal");
  if (playerNumber === null) return i18n.t("live.scorer.unknown");
  return formatPlayer(playerNumber, playerName);
}

export function formatPlayer(number: number, name: string | null): string {
  return joinDetails(i18n.t("live.scorer.number", { number }), name);
}

/** "38′ · ES Montreuil · N° 7 · Inès" */
export function formatGoal(goal: DisplayedGoal, match: MatchDetail): string {
  return joinDetails(formatMinute(goal.minute), formatSide(match, goal.side), formatScorer(goal));
}
