import type { PageSavedAlert, SavedAlert } from "@amical/api-client";
import { screen } from "@testing-library/react-native";

import { buildSavedAlert } from "../../../tests/factories/search";
import { pressButton, renderScreen, setNetworkConnected } from "../../../tests/render";
import { buildPage, mockNetworkError, mockRoute } from "../../../tests/server";
import { AlertsScreen } from "./AlertsScreen";

const alert = buildSavedAlert({ region: "bretagne" });

function mockAlerts(alerts: SavedAlert[]) {
  mockRoute<PageSavedAlert>("get", "/alerts", buildPage(alerts));
}

async function openDeleteSheet() {
  await renderScreen(AlertsScreen);
  await pressButton(/^Delete the alert/);
}

beforeEach(() => mockAlerts([alert]));

it("describes an alert by its filters", async () => {
  await renderScreen(AlertsScreen);

  expect(await screen.findByText("Futsal · U13 · Bretagne")).toBeOnTheScreen();
});

it("shows the empty state after the last alert is deleted", async () => {
  const requests = mockRoute("delete", `/alerts/${alert.id}`);
  await openDeleteSheet();
  mockAlerts([]);

  await pressButton("Delete");

  expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it("explains a failed deletion", async () => {
  mockNetworkError("delete", `/alerts/${alert.id}`);
  await openDeleteSheet();

  await pressButton("Delete");

  expect(await screen.findByRole("alert")).toHaveTextContent(/not responding/);
});

it("disables the deletion while offline", async () => {
  await openDeleteSheet();

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});
