import { PermissionStatus } from "expo";
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import { calendar } from "./calendar";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: "Friendly match",
  location: "Stade des Guilands, Montreuil",
  startDate: new Date("2027-01-16T09:30:00Z"),
  endDate: new Date("2027-01-16T11:30:00Z"),
};

function mockDevice(
  system: "ios" | "android",
  version: string | number,
  status = PermissionStatus.DENIED,
) {
  jest.replaceProperty(Platform, "OS", system);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  jest.mocked(Calendar.requestCalendarPermissionsAsync).mockResolvedValue({
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: false,
    expires: "never",
  });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["ios", "17.0"],
  ["android", 35],
] as const)("opens the event editor without permission on %s %s", async (system, version) => {
  mockDevice(system, version);

  await calendar.addEvent(EVENT);

  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

it("opens the event editor on iOS 16 once permission is granted", async () => {
  mockDevice("ios", "16.7.2", PermissionStatus.GRANTED);

  expect(await calendar.addEvent(EVENT)).toBe("closed");
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
});

it("reports a denied permission on iOS 16", async () => {
  mockDevice("ios", "16.7.2", PermissionStatus.DENIED);

  expect(await calendar.addEvent(EVENT)).toBe("denied");
  expect(Calendar.createEventInCalendarAsync).not.toHaveBeenCalled();
});
