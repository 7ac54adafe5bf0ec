import { buildOtherTeam, buildOwnTeam } from "../../../tests/factories/teams";
import { getDefaultKickoff } from "./defaultKickoff";

const MONDAY = new Date(2027, 0, 11, 0, 30);

beforeEach(() => jest.useFakeTimers({ now: MONDAY }));

it("selects the nearest preferred day", () => {
  const team = buildOwnTeam({ prefDays: ["sunday", "wednesday"] });

  expect(getDefaultKickoff(team).date).toBe("2027-01-13");
});

it("selects next week when today is the only preferred day", () => {
  expect(getDefaultKickoff(buildOwnTeam({ prefDays: ["monday"] })).date).toBe("2027-01-18");
});

it("selects Saturday without a preferred day", () => {
  expect(getDefaultKickoff(buildOwnTeam({ prefDays: [] })).date).toBe("2027-01-16");
});

it("selects a day that both teams prefer", () => {
  const team = buildOwnTeam({ prefDays: ["wednesday", "sunday"] });
  const opponent = buildOtherTeam({ prefDays: ["saturday", "sunday"] });

  expect(getDefaultKickoff(team, opponent).date).toBe("2027-01-17");
});

it.each([
  ["U13", "saturday", "10:30"],
  ["U13", "wednesday", "15:00"],
  ["U13", "friday", "18:00"],
  ["senior", "sunday", "15:00"],
  ["veteran", "wednesday", "20:00"],
] as const)("starts a %s match on %s at %s", (category, weekday, expectedTime) => {
  expect(getDefaultKickoff({ category, prefDays: [weekday] }).time).toBe(expectedTime);
});
