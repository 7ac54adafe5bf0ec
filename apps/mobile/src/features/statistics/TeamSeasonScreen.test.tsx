import type { TeamSeason } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildTeamSeason } from "../../../tests/factories/statistics";
import { buildOwnTeam, OWN_TEAM_ID } from "../../../tests/factories/teams";
import { pressButton, renderScreen } from "../../../tests/render";
import { mockNetworkError, mockOwnTeams, mockRoute } from "../../../tests/server";
import { TeamSeasonScreen } from "./TeamSeasonScreen";

function mockSeason(fields?: Partial<TeamSeason>) {
  return mockRoute<TeamSeason>("get", "/teams/:id/season", buildTeamSeason(fields));
}

function renderTeam() {
  mockOwnTeams(buildOwnTeam());
  return renderScreen(TeamSeasonScreen, { params: { id: OWN_TEAM_ID } });
}

it.each(["3 Won", "1 Drawn", "2 Lost", "Noah, 2 matches"])("shows the total %j", async (label) => {
  mockSeason();

  await renderTeam();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it("shows the goals of a top scorer", async () => {
  mockSeason();

  await renderTeam();

  expect(await screen.findByText("4 goals")).toBeOnTheScreen();
});

it("requests the previous season", async () => {
  const requests = mockSeason({ startYear: 2026 });
  await renderTeam();

  await pressButton("Previous season");

  await waitFor(() => expect(requests.at(-1)?.url.search).toBe("?startYear=2025"));
});

it("has no season after the current one", async () => {
  mockSeason();

  await renderTeam();

  expect(await screen.findByRole("button", { name: "Next season" })).toBeDisabled();
});

it("says which matches count when the season has none", async () => {
  mockSeason({ matchCount: 0 });

  await renderTeam();

  expect(await screen.findByText(/from 1 July to 30 June/)).toBeOnTheScreen();
});

it("keeps Edit team available when the season fails to load", async () => {
  mockNetworkError("get", "/teams/:id/season");

  await renderTeam();

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByRole("button", { name: "Edit team" })).toBeEnabled();
});
