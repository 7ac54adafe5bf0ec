import { formatDaySeparator, formatLastMessageDate } from "./messageDates";

const NOW = Date.parse("2027-01-09T00:30");

it.each([
  ["2027-01-09T00:05", "Today"],
  ["2027-01-08T23:55", "Yesterday"],
  ["2027-01-02T10:00", "Saturday 2 January"],
  ["2026-12-19T10:00", "19 Dec 2026"],
])("labels the day of %s as %s", (createdAt, expected) => {
  expect(formatDaySeparator(createdAt, NOW)).toBe(expected);
});

it.each([
  ["2027-01-09T00:05", "00:05"],
  ["2027-01-08T23:55", "Yesterday"],
  ["2027-01-02T10:00", "2 Jan"],
  ["2026-12-19T10:00", "19 Dec 2026"],
])("labels a last message of %s as %s", (createdAt, expected) => {
  expect(formatLastMessageDate(createdAt, NOW)).toBe(expected);
});
