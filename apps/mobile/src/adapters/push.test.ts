import * as Notifications from "expo-notifications";

import { push } from "./push";

const mockGetPermissions = jest.fn();
const mockGetLastResponse = jest.fn();
const mockAddResponseListener = jest.fn();

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  addNotificationResponseReceivedListener: (listener: unknown) => mockAddResponseListener(listener),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: "ios", data: "device-token" })),
  getLastNotificationResponse: () => mockGetLastResponse(),
  getPermissionsAsync: () => mockGetPermissions(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted", canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(),
}));

const TAP_DATA = { path: "/" };
const TAP_RESPONSE = { notification: { request: { content: { data: TAP_DATA } } } };

it.each([
  { status: "granted", canAskAgain: true, expected: "granted" },
  { status: "undetermined", canAskAgain: true, expected: "undetermined" },
  { status: "denied", canAskAgain: true, expected: "undetermined" },
  { status: "denied", canAskAgain: false, expected: "denied" },
])(
  "reads $status with canAskAgain $canAskAgain as $expected",
  async ({ expected, ...response }) => {
    mockGetPermissions.mockResolvedValueOnce(response);

    expect(await push.getPermission()).toBe(expected);
  },
);

it("creates the Android channel before it requests permission", async () => {
  await push.requestPermission();

  const [channelOrder] = jest.mocked(Notifications.setNotificationChannelAsync).mock
    .invocationCallOrder;
  const [requestOrder] = jest.mocked(Notifications.requestPermissionsAsync).mock
    .invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestOrder ?? 0);
});

it("returns the device token", async () => {
  expect(await push.getToken()).toBe("device-token");
});

it("returns no token on a build without a push service", async () => {
  jest
    .mocked(Notifications.getDevicePushTokenAsync)
    .mockRejectedValueOnce(new Error("Firebase is not initialized"));

  expect(await push.getToken()).toBeNull();
});

it("reports the tap that launched the app", () => {
  const listener = jest.fn();
  mockGetLastResponse.mockReturnValueOnce(TAP_RESPONSE);

  push.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});

it("clears a reported tap, so that the next sign-in does not repeat it", () => {
  mockGetLastResponse.mockReturnValueOnce(TAP_RESPONSE);

  push.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("reports a tap while the app runs", () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  mockAddResponseListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});
