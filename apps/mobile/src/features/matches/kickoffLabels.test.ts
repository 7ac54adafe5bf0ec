import { buildMatch } from "../../../tests/factories/matches";
import { formatCountdown, formatKickoffDay, formatStartAvailability } from "./kickoffLabels";

/** Saturday at 00:15 in La Réunion, which is still Friday in UTC. */
const MATCH = buildMatch({
  kickoff: "2027-01-15T20:15:00Z",
  startAllowedAt: "2027-01-15T19:45:00Z",
  date: "2027-01-16",
  time: "00:15",
  utcOffsetMinutes: 240,
});

it.each([
  ["2027-01-14T12:00:00+04:00", "In 2 days"],
  ["2027-01-15T00:10:00+04:00", "In 1 day"],
  ["2027-01-15T21:00:00+04:00", "In 3 h"],
  ["2027-01-16T00:03:00+04:00", "In 12 min"],
  ["2027-01-16T00:14:59+04:00", "In 1 min"],
  ["2027-01-16T00:15:00+04:00", "Not started"],
])("formats the countdown at %s as %s", (now, expectedText) => {
  expect(formatCountdown(MATCH, Date.parse(now))).toBe(expectedText);
});

it.each([
  ["2027-01-14T23:59:00+04:00", "Sat 16 Jan"],
  ["2027-01-15T23:59:00+04:00", "Tomorrow"],
  ["2027-01-16T00:00:00+04:00", "Today"],
])("formats the venue's kickoff day at %s as %s", (now, expectedText) => {
  expect(formatKickoffDay(MATCH, Date.parse(now))).toBe(expectedText);
});

it.each([
  ["2027-01-14T12:00:00+04:00", "Available on Fri 15 Jan from 23:45"],
  ["2027-01-15T12:00:00+04:00", "Available from 23:45"],
])("formats the start availability at %s as %s", (now, expectedText) => {
  expect(formatStartAvailability(MATCH, Date.parse(now))).toContain(expectedText);
});
