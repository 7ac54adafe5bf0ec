import { enumValues, type PublicTeam, type Weekday } from "@amical/api-client";
import { addDays } from "date-fns/addDays";
import { getISODay } from "date-fns/getISODay";
import { isWednesday } from "date-fns/isWednesday";
import { isWeekend } from "date-fns/isWeekend";

import { formatIsoDate } from "../../lib/dates";

type Team = Pick<PublicTeam, "category" | "prefDays">;

/** Returns the days that both teams prefer, else those of either team, else Saturday. */
function listCandidateDays(teamDays: Weekday[], opponentDays: Weekday[] = []): Weekday[] {
  const commonDays = teamDays.filter((day) => opponentDays.includes(day));
  return [commonDays, teamDays, opponentDays].find((days) => days.length > 0) ?? ["saturday"];
}

/** Returns 1 to 7, so that `weekday` is never `date` itself. */
function countDaysUntil(weekday: Weekday, date: Date): number {
  return ((enumValues.Weekday.indexOf(weekday) - getISODay(date) + 7) % 7) + 1;
}

function getUsualTime({ category }: Team, date: Date): string {
  const isAdultTeam = category === "senior" || category === "veteran";
  if (isAdultTeam) return isWeekend(date) ? "15:00" : "20:00";
  if (isWeekend(date)) return "10:30";
  // French schools are closed on Wednesday afternoons.
  return isWednesday(date) ? "15:00" : "18:00";
}

/** Returns the form values for the next preferred day after today, at a usual kickoff time. */
export function getDefaultKickoff(team: Team, opponent?: Team): { date: string; time: string } {
  const today = new Date();
  const days = listCandidateDays(team.prefDays, opponent?.prefDays);
  const date = addDays(today, Math.min(...days.map((day) => countDaysUntil(day, today))));
  return { date: formatIsoDate(date), time: getUsualTime(team, date) };
}
