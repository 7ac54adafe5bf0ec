import type { OwnTeam, PagePlace } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildPlace } from "../../../tests/factories/places";
import { buildOwnTeam } from "../../../tests/factories/teams";
import {
  advanceTime,
  fillField,
  pressButton,
  renderScreen,
  selectOption,
} from "../../../tests/render";
import { buildPage, mockOwnTeams, mockRoute, mockRouteError } from "../../../tests/server";
import { AddTeamScreen } from "./AddTeamScreen";

async function submitSecondTeam(params?: Record<string, string>) {
  mockOwnTeams(buildOwnTeam());
  const view = await renderScreen(AddTeamScreen, { params });
  await fillField("Team name", "U15 B");
  await pressButton(/Category/);
  await selectOption("U15");
  await selectOption("Beginner");
  await pressButton("Save");
  return view;
}

async function pasteSquad(text: string) {
  await renderScreen(AddTeamScreen);
  await pressButton("Paste a squad");
  await fillField("List of players", text);
}

it("gives a second team the club, kit and ground of the first", async () => {
  const { club, kitColor, groundAddress, groundLat } = buildOwnTeam();
  const requests = mockRoute<OwnTeam>("post", "/teams", buildOwnTeam());

  await submitSecondTeam();

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ club, kitColor, groundAddress, groundLat }),
  );
});

it("says why an announcement needs a team", async () => {
  await renderScreen(AddTeamScreen, { params: { next: "announcement" } });

  expect(await screen.findByText(/An announcement is posted for a team/)).toBeOnTheScreen();
});

it("continues to Create announcement after saving", async () => {
  mockRoute<OwnTeam>("post", "/teams", buildOwnTeam());

  const { getPathname } = await submitSecondTeam({ next: "announcement" });

  await waitFor(() => expect(getPathname()).toBe("/announcements/new"));
});

it("repeats the same request, with its client id, after a server error", async () => {
  const requests = mockRouteError("post", "/teams", 503, { code: "service_unavailable" });
  await submitSecondTeam();
  await screen.findByRole("alert");

  await pressButton("Save");

  await waitFor(() => expect(requests[1]?.body).toEqual(requests[0]?.body));
});

it("preselects the sport of the route", async () => {
  await renderScreen(AddTeamScreen, { params: { sport: "futsal" } });

  expect(await screen.findByRole("radio", { name: "Futsal" })).toBeChecked();
});

it("defaults to the coach's region", async () => {
  await renderScreen(AddTeamScreen);

  expect(await screen.findByRole("button", { name: "Region, Île-de-France" })).toBeOnTheScreen();
});

it("takes the region of the chosen ground", async () => {
  mockRoute<PagePlace>("get", "/places", buildPage([buildPlace({ region: "bretagne" })]));
  await renderScreen(AddTeamScreen);

  await fillField("Home ground", "rennes");
  await pressButton(/Rennes/);

  expect(screen.getByRole("button", { name: "Region, Bretagne" })).toBeOnTheScreen();
});

it("names the missing fields beside the Save button", async () => {
  await renderScreen(AddTeamScreen);

  await pressButton("Save");

  expect(
    await screen.findByText("To check: Club, Team name, Category, Level, Home ground"),
  ).toBeOnTheScreen();
});

it("adds a row for a pasted player", async () => {
  await pasteSquad("Maël\n9 Noah");

  await pressButton("Add 1 player");
  await advanceTime(1000);

  expect(screen.getByLabelText(/Name of player/)).toHaveDisplayValue("Noah");
});

it("says why a pasted line cannot be read", async () => {
  await pasteSquad("Maël");

  expect(screen.getByText("The shirt number is missing")).toBeOnTheScreen();
});

it("rejects a pasted text that is too long to be a squad", async () => {
  await pasteSquad("9 Noah\n".repeat(201));

  expect(screen.getByRole("alert")).toHaveTextContent("At most 200 lines");
});
