import { api, type MatchDetail, type PageMatchSummary } from "@amical/api-client";
import { waitFor } from "@testing-library/react-native";

import { buildMatch, MATCH_ID } from "../../../tests/factories/matches";
import { renderScreen } from "../../../tests/render";
import { buildPage, mockRoute } from "../../../tests/server";
import { OfflineDataSubscriptions } from "./OfflineDataSubscriptions";

beforeEach(() => {
  for (const path of ["/challenges", "/conversations", "/me/announcements", "/me/interests"])
    mockRoute("get", path, buildPage([]));
  mockRoute("get", "/matches/:id/least-used-players", buildPage([]));
  mockRoute<MatchDetail>("get", "/matches/:id", buildMatch());
});

it("caches the next match before its screen is opened", async () => {
  mockRoute<PageMatchSummary>("get", "/matches", buildPage([buildMatch()]));
  const selectMatch = api.endpoints.getMatch.select({ id: MATCH_ID });

  const { store } = await renderScreen(OfflineDataSubscriptions);

  await waitFor(() => expect(selectMatch(store.getState()).data?.id).toBe(MATCH_ID));
});
