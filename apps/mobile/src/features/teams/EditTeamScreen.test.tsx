import type { OpenItem, OwnTeam, PageOpenItem } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildOpenMatchItem } from "../../../tests/factories/moderation";
import { buildOwnTeam, INES, NOAH, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { advanceTime, fillField, pressButton, renderScreen } from "../../../tests/render";
import { buildPage, mockNetworkError, mockOwnTeams, mockRoute } from "../../../tests/server";
import { EditTeamScreen } from "./EditTeamScreen";

function renderEditTeam(openItems: OpenItem[] = []) {
  mockOwnTeams(buildOwnTeam({ players: [INES, NOAH] }));
  mockRoute<PageOpenItem>("get", "/teams/:id/open-items", buildPage(openItems));
  return renderScreen(EditTeamScreen, { params: { id: OWN_TEAM_ID } });
}

it("keeps a player's id when the row above is removed", async () => {
  const requests = mockRoute<OwnTeam>("put", "/teams/:id", buildOwnTeam());
  await renderEditTeam();

  await pressButton("Remove player 1");
  await pressButton("Save");

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ players: [NOAH] }));
});

it("gives each new player the lowest free number", async () => {
  await renderEditTeam();

  await pressButton("Add a player");
  await pressButton("Add a player");

  expect(screen.getByLabelText("Number of player 4")).toHaveDisplayValue("2");
});

it.each([
  ["7", "This number is taken"],
  ["100", "Use a number from 1 to 99"],
  ["", "Use a number from 1 to 99"],
])("rejects the shirt number %j at its row", async (number, expectedMessage) => {
  await renderEditTeam();

  await fillField("Number of player 2", number);
  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("clears a duplicate number error when the other row changes", async () => {
  await renderEditTeam();
  await fillField("Number of player 2", "7");
  await pressButton("Save");
  await screen.findByText("This number is taken");

  await fillField("Number of player 1", "8");

  await waitFor(() => expect(screen.queryByText("This number is taken")).not.toBeOnTheScreen());
});

it("replaces the sport options with a reason while the team has open items", async () => {
  await renderEditTeam([buildOpenMatchItem()]);

  await screen.findByText(/The sport cannot change/);

  expect(screen.queryByRole("radio", { name: "Futsal" })).not.toBeOnTheScreen();
});

it("lists what archiving cancels", async () => {
  await renderEditTeam([buildOpenMatchItem()]);

  await pressButton("Archive team");

  expect(await screen.findByText(/FC Vincennes/)).toBeOnTheScreen();
});

it("returns to the profile after archiving an edited team", async () => {
  mockRoute("post", "/teams/:id/archive");
  const { getPathname } = await renderEditTeam();
  await fillField("Division", "D1");
  await pressButton("Archive team");
  mockOwnTeams();

  await pressButton("Archive");
  await advanceTime(1000);

  await waitFor(() => expect(getPathname()).toBe("/profile"));
});

it("shows a failed archive request in its sheet", async () => {
  mockNetworkError("post", "/teams/:id/archive");
  await renderEditTeam();
  await pressButton("Archive team");

  await pressButton("Archive");

  expect(await screen.findByRole("alert")).toHaveTextContent(/not responding/);
});

it("says that an unknown team is no longer available", async () => {
  await renderScreen(EditTeamScreen, { params: { id: OWN_TEAM_ID } });

  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});
