import { screen } from "@testing-library/react-native";

import { buildOwnTeam, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { pressButton, renderScreen, setNetworkConnected } from "../../../tests/render";
import { mockOwnTeams } from "../../../tests/server";
import { OwnTeamList } from "./OwnTeamList";

it("leads a coach without a team to Add team", async () => {
  const { getPathname } = await renderScreen(OwnTeamList);

  await pressButton("Add team");

  expect(getPathname()).toBe("/teams/new");
});

it("opens a team from its card", async () => {
  mockOwnTeams(buildOwnTeam());
  const { getPathname } = await renderScreen(OwnTeamList);

  await pressButton(/ES Montreuil/);

  expect(getPathname()).toBe(`/teams/${OWN_TEAM_ID}`);
});

it("disables Add team while offline", async () => {
  await renderScreen(OwnTeamList);
  await screen.findByText("No team yet");

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Add team" })).toBeDisabled();
});
