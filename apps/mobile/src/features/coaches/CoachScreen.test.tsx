import type { CoachProfile } from "@amical/api-client";
import { act, screen } from "@testing-library/react-native";

import { OTHER_COACH_ID, OWN_COACH_ID } from "../../../tests/factories/coaches";
import { buildCoachProfile, buildTeamProfile } from "../../../tests/factories/search";
import {
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
} from "../../../tests/render";
import { mockRoute, mockRouteError } from "../../../tests/server";
import type { GroundMapProps } from "../../adapters/types";
import { CoachScreen } from "./CoachScreen";

const MAP_LABEL = /^Map with a red dot/;
const secondTeam = buildTeamProfile({
  id: "00000000-0000-4000-8000-000000000013",
  name: "U15 F",
  groundLat: 48.9022,
  groundLng: 2.4828,
});
const teams = [buildTeamProfile(), secondTeam];
const GroundMap = jest.fn<null, [GroundMapProps]>(() => null);

function getMapProps() {
  return GroundMap.mock.lastCall?.[0];
}

async function renderProfile(
  fields: Partial<CoachProfile> = {},
  { params, adapters = { GroundMap } }: Parameters<typeof renderScreen>[1] = {},
) {
  const coach = buildCoachProfile(fields);
  mockRoute<CoachProfile>("get", `/coaches/${coach.id}`, coach);
  const view = await renderScreen(CoachScreen, { params: { id: coach.id, ...params }, adapters });
  await screen.findByText("Sophie Martin");
  return view;
}

it("shows the count of played matches", async () => {
  await renderProfile({ playedMatchCount: 14 });

  expect(screen.getByText("14 matches played")).toBeOnTheScreen();
});

it("shows the preferences of a team", async () => {
  await renderProfile({ teams: [buildTeamProfile({ prefNote: "Mornings only" })] });

  expect(screen.getByText(/Mornings only/)).toBeOnTheScreen();
});

it("shows the recent form of a team", async () => {
  await renderProfile({ teams: [buildTeamProfile({ recentForm: ["won", "won", "lost"] })] });

  expect(screen.getAllByLabelText("Won")).toHaveLength(2);
});

it("explains a profile that no longer exists", async () => {
  mockRouteError("get", `/coaches/${OTHER_COACH_ID}`, 404, { code: "not_found" });

  await renderScreen(CoachScreen, { params: { id: OTHER_COACH_ID } });

  expect(await screen.findByText("This profile is no longer available")).toBeOnTheScreen();
});

describe("map", () => {
  it("shows the ground of the team in the teamId parameter", async () => {
    await renderProfile({ teams }, { params: { teamId: secondTeam.id } });

    expect(getMapProps()).toMatchObject({ lat: 48.9022, lng: 2.4828 });
  });

  it("shows the first team's ground when teamId is unknown", async () => {
    await renderProfile({ teams }, { params: { teamId: "archived" } });

    expect(getMapProps()).toMatchObject({ lat: 48.8486, lng: 2.4377 });
  });

  it("moves to the ground of a selected team", async () => {
    await renderProfile({ teams });

    await selectOption(/U15 F/);

    expect(getMapProps()).toMatchObject({ lat: 48.9022, lng: 2.4828 });
  });

  it("is replaced by the address card in a build without a map", async () => {
    await renderProfile({}, { adapters: { GroundMap: null } });

    expect(screen.getByText("Home ground")).toBeOnTheScreen();
    expect(screen.getByText("Stade Léon-Bonvoisin")).toBeOnTheScreen();
  });

  it("is replaced by the address card after an error", async () => {
    await renderProfile();

    act(() => getMapProps()?.onError());

    expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
    expect(screen.getByText("Home ground")).toBeOnTheScreen();
  });

  it("is replaced by the address card while offline", async () => {
    await renderProfile();

    await setNetworkConnected(false);

    expect(screen.queryByLabelText(MAP_LABEL)).toBeNull();
    expect(screen.getByText("Home ground")).toBeOnTheScreen();
  });

  it("is retried on reconnection after an error", async () => {
    await renderProfile();
    act(() => getMapProps()?.onError());

    await setNetworkConnected(false);
    await setNetworkConnected(true);

    expect(screen.getByLabelText(MAP_LABEL)).toBeOnTheScreen();
  });
});

describe("actions", () => {
  it("passes the ground address to the maps app", async () => {
    const { adapters } = await renderProfile();

    await pressButton("Directions");

    expect(adapters.openDirections).toHaveBeenCalledWith("Stade Léon-Bonvoisin, Vincennes");
  });

  it("opens the challenge form for the selected team", async () => {
    const { getPathname, getSearchParams } = await renderProfile({ teams });
    await selectOption(/U15 F/);

    await pressButton("Challenge");

    expect(getPathname()).toBe("/challenges/new");
    expect(getSearchParams()).toMatchObject({ coachId: OTHER_COACH_ID, toTeamId: secondTeam.id });
  });

  it("opens the conversation, even while offline", async () => {
    const { getPathname } = await renderProfile();
    await setNetworkConnected(false);

    await pressButton("Message");

    expect(getPathname()).toBe(`/conversations/${OTHER_COACH_ID}`);
  });

  it("disables Challenge while offline", async () => {
    await renderProfile();

    await setNetworkConnected(false);

    expect(screen.getByRole("button", { name: "Challenge" })).toBeDisabled();
  });

  it("disables Challenge for a coach without a team", async () => {
    await renderProfile({ teams: [] });

    expect(screen.getByRole("button", { name: "Challenge" })).toBeDisabled();
  });

  it("are hidden on the coach's own profile", async () => {
    await renderProfile({ id: OWN_COACH_ID });

    expect(screen.queryByRole("button", { name: /Challenge|Message|More actions/ })).toBeNull();
  });
});
