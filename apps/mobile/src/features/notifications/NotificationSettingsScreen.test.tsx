import type { OwnCoach } from "@amical/api-client";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildOwnCoach } from "../../../tests/factories/coaches";
import { renderScreen, setNetworkConnected } from "../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../tests/server";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

it.each([
  ["New announcements", "notifyNewMatch"],
  ["New coaches", "notifyNewCoach"],
  ["Also by e-mail", "notifyByMail"],
])("saves the switch %s as %s", async (label, fieldName) => {
  const requests = mockRoute<OwnCoach>("patch", "/me", buildOwnCoach());
  await renderScreen(NotificationSettingsScreen);

  fireEvent(await screen.findByLabelText(label), "valueChange", false);

  await waitFor(() => expect(requests[0]?.body).toEqual({ [fieldName]: false }));
});

it("reverts a switch that could not be saved", async () => {
  await renderScreen(NotificationSettingsScreen);
  const settingSwitch = await screen.findByLabelText("New coaches");
  mockNetworkError("patch", "/me");
  mockNetworkError("get", "/me");

  fireEvent(settingSwitch, "valueChange", false);

  await screen.findByText(/The server is not responding/);
  // `toBeChecked` does not support the Android switch, whose native prop is `on`.
  await waitFor(() => expect(settingSwitch.props.value ?? settingSwitch.props.on).toBe(true));
});

it("says that the settings need a connection while offline", async () => {
  await renderScreen(NotificationSettingsScreen);

  await setNetworkConnected(false);

  expect(await screen.findByText("Offline: this needs a connection")).toBeOnTheScreen();
});
