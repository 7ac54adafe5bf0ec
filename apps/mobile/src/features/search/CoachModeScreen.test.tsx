import type { PageCoachSearchResult, PageTeamSearchResult, SavedAlert } from "@amical/api-client";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";

import { buildOtherCoach, OTHER_COACH_ID } from "../../../tests/factories/coaches";
import { buildSavedAlert, buildTeamSearchResult } from "../../../tests/factories/search";
import { buildOwnTeam, OTHER_TEAM_ID } from "../../../tests/factories/teams";
import {
  advanceTime,
  fillField,
  pressButton,
  renderScreen,
  selectOption,
  setNetworkConnected,
} from "../../../tests/render";
import {
  API_URL,
  buildPage,
  mockNetworkError,
  mockOwnTeams,
  mockRoute,
  mockRouteError,
  server,
} from "../../../tests/server";
import { feedFiltersChanged } from "../../store/feedFilters";
import { CoachModeScreen } from "./CoachModeScreen";

const INITIAL_RESULT = "FC Vincennes · U13 B";
const SLOW_RESPONSE_DELAY_MS = 10_000;

function mockTeamSearch(results = [buildTeamSearchResult()]) {
  return mockRoute<PageTeamSearchResult>("get", "/search/teams", buildPage(results));
}

async function renderResults(results = [buildTeamSearchResult()]) {
  const requests = mockTeamSearch(results);
  const view = await renderScreen(CoachModeScreen);
  await screen.findByText(INITIAL_RESULT);
  return { ...view, getLastQueryString: () => requests.at(-1)?.url.search };
}

async function startSlowSearch(club: string) {
  server.use(
    http.get(`${API_URL}/search/teams`, async () => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
      return HttpResponse.json(buildPage([buildTeamSearchResult({ club })]));
    }),
  );
  await fillField("Name or club", club);
  // The first step ends the debounce delay, and the second one starts the request.
  await advanceTime(500);
  await advanceTime(500);
}

async function selectFilters(...labels: string[]) {
  await pressButton("Filters");
  for (const label of labels) await selectOption(label);
}

describe("results", () => {
  it("show the coach and the distance, nearest first", async () => {
    mockOwnTeams(buildOwnTeam());

    await renderResults();

    expect(screen.getByText("Nearest first")).toBeOnTheScreen();
    expect(screen.getByText("Sophie Martin · 3 km")).toBeOnTheScreen();
  });

  it("are measured from the team that is selected in Match mode", async () => {
    mockOwnTeams(buildOwnTeam(), buildOwnTeam({ id: "second-team" }));
    const { store, getLastQueryString } = await renderResults();

    await act(async () => store.dispatch(feedFiltersChanged({ teamId: "second-team" })));

    await waitFor(() => expect(getLastQueryString()).toBe("?teamId=second-team"));
  });

  it("show the commune to a coach without a team", async () => {
    await renderResults([buildTeamSearchResult({ distanceKm: null })]);

    expect(await screen.findByText("Your region first")).toBeOnTheScreen();
    expect(screen.getByText("Sophie Martin · Vincennes")).toBeOnTheScreen();
  });

  it("open the coach profile with the team preselected", async () => {
    const { getPathname, getSearchParams } = await renderResults();

    await userEvent.press(screen.getByRole("link", { name: /FC Vincennes/ }));

    expect(getPathname()).toBe(`/coaches/${OTHER_COACH_ID}`);
    expect(getSearchParams()).toMatchObject({ teamId: OTHER_TEAM_ID });
  });
});

describe("search text", () => {
  it("is sent once, trimmed, after the last keystroke", async () => {
    await renderResults();
    const requests = mockTeamSearch([buildTeamSearchResult({ club: "US Bondy" })]);

    await userEvent.type(screen.getByLabelText("Name or club"), " bondy ");
    await screen.findByText(/US Bondy/);

    expect(requests.map(({ url }) => url.search)).toEqual(["?query=bondy"]);
  });

  it("keeps the previous results while the next ones load", async () => {
    await renderResults();

    await startSlowSearch("RC Nogent");

    expect(screen.getByText("Searching…")).toBeOnTheScreen();
    expect(screen.getByText(INITIAL_RESULT)).toBeOnTheScreen();
  });

  it("ignores a slow response to an earlier text", async () => {
    await renderResults();
    await startSlowSearch("RC Nogent");
    mockTeamSearch([buildTeamSearchResult({ club: "US Bondy" })]);
    await fillField("Name or club", "bondy");
    await screen.findByText(/US Bondy/);

    await advanceTime(SLOW_RESPONSE_DELAY_MS);

    expect(screen.getByRole("link")).toHaveTextContent(/US Bondy/);
  });

  it("shows the empty state when nothing matches", async () => {
    await renderResults();
    mockTeamSearch([]);

    await fillField("Name or club", "zzz");

    expect(await screen.findByText("No match for these filters")).toBeOnTheScreen();
  });

  it("replaces the previous results with Retry when the search fails", async () => {
    await renderResults();
    mockNetworkError("get", "/search/teams");

    await fillField("Name or club", "bondy");

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByText(INITIAL_RESULT)).toBeNull();
  });
});

describe("filters", () => {
  it("are sent as query parameters", async () => {
    const { getLastQueryString } = await renderResults();

    await selectFilters("Futsal", "U13", "Elite");

    await waitFor(() =>
      expect(getLastQueryString()).toBe("?sport=futsal&category=U13&level=elite"),
    );
  });

  it("are cleared by a second press", async () => {
    const { getLastQueryString } = await renderResults();

    await selectFilters("Futsal", "U13", "Futsal");

    await waitFor(() => expect(getLastQueryString()).toBe("?category=U13"));
  });

  it("are removed with their chip", async () => {
    const { getLastQueryString } = await renderResults();
    await selectFilters("Futsal", "U13");
    await pressButton("Show teams");

    await pressButton("Remove the filter Futsal");

    await waitFor(() => expect(getLastQueryString()).toBe("?category=U13"));
  });

  it("list coaches when the target is coaches", async () => {
    const result = { id: OTHER_COACH_ID, coach: buildOtherCoach(), team: null };
    mockRoute<PageCoachSearchResult>("get", "/search/coaches", buildPage([result]));
    await renderResults();

    await selectFilters("Coaches");
    await pressButton("Show coaches");

    expect(await screen.findByText("No team yet · Île-de-France")).toBeOnTheScreen();
  });
});

describe("Save as alert", () => {
  it("sends the target and the filters", async () => {
    const requests = mockRoute<SavedAlert>("post", "/alerts", buildSavedAlert());
    await renderResults();
    await selectFilters("Futsal");

    await userEvent.press(screen.getByText("Alert"));
    await screen.findByText("Alert saved: Futsal · All of France");

    expect(requests[0]?.body).toEqual({ target: "teams", sport: "futsal" });
  });

  it("explains the alert limit", async () => {
    mockRouteError("post", "/alerts", 409, { code: "alert_limit_reached" });
    await renderResults();

    await pressButton("Save as alert");

    expect(await screen.findByText(/limit of 30 alerts/)).toBeOnTheScreen();
  });

  it("is disabled while offline", async () => {
    await renderResults();

    await setNetworkConnected(false);

    expect(screen.getByRole("button", { name: "Save as alert" })).toBeDisabled();
  });
});
