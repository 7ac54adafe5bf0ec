import { formatAge, formatIsoDate, formatKickoffTime, formatLongDate, MINUTE_MS } from "./dates";
import { i18n } from "./i18n";

const KICKOFF = { kickoff: "2027-01-16T09:30:00Z", date: "2027-01-16", time: "10:30" };
const DEVICE_UTC_OFFSET_MINUTES = -new Date(KICKOFF.kickoff).getTimezoneOffset();

afterEach(() => i18n.changeLanguage("en"));

it.each([
  ["fr", "Samedi 16 janvier"],
  ["en", "Saturday 16 January"],
])("formats a date in %s", async (language, expectedText) => {
  await i18n.changeLanguage(language);

  expect(formatLongDate(KICKOFF.date)).toBe(expectedText);
});

it("reads the local date of an instant just after midnight", () => {
  expect(formatIsoDate(new Date(2027, 0, 16, 0, 5))).toBe("2027-01-16");
});

it("shows a plain time for a venue with the device's UTC offset", () => {
  expect(formatKickoffTime({ ...KICKOFF, utcOffsetMinutes: DEVICE_UTC_OFFSET_MINUTES })).toBe(
    "10:30",
  );
});

it("labels the time as local for a venue with another UTC offset", () => {
  expect(formatKickoffTime({ ...KICKOFF, utcOffsetMinutes: DEVICE_UTC_OFFSET_MINUTES + 180 })).toBe(
    "10:30 (local time)",
  );
});

it.each([
  [0.5, "just now"],
  [12, "12 min ago"],
  [185, "3 h ago"],
  [3000, "2 d ago"],
])("formats an age of %d minutes as %s", (minutes, expectedText) => {
  expect(formatAge(minutes * MINUTE_MS)).toBe(expectedText);
});
