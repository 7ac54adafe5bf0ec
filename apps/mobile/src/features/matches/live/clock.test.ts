import { MINUTE_MS } from "../../../lib/dates";
import { computeMinute } from "./clock";

const RUNNING_CLOCK = { startedAt: "2027-01-16T10:00:00Z", pausedAt: null, pausedMs: 0 };

function parseTime(time: string) {
  return Date.parse(`2027-01-16T${time}Z`);
}

it.each([
  ["09:59:59", 1],
  ["10:00:00", 1],
  ["10:00:59", 1],
  ["10:01:00", 2],
  ["11:59:00", 120],
  ["13:00:00", 120],
])("gives at %s minute %i of a match started at 10:00", (time, expectedMinute) => {
  expect(computeMinute(RUNNING_CLOCK, parseTime(time))).toBe(expectedMinute);
});

it("excludes the finished pauses", () => {
  const clock = { ...RUNNING_CLOCK, pausedMs: 5 * MINUTE_MS };

  expect(computeMinute(clock, parseTime("10:20:00"))).toBe(16);
});

it("freezes during a pause", () => {
  const clock = { ...RUNNING_CLOCK, pausedAt: "2027-01-16T10:30:00Z" };

  expect(computeMinute(clock, parseTime("10:45:00"))).toBe(31);
});
