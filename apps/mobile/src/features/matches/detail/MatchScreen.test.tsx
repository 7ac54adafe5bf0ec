import { screen, waitFor } from "@testing-library/react-native";

import { OTHER_COACH_ID } from "../../../../tests/factories/coaches";
import {
  buildConfirmedMatch,
  buildKickoff,
  buildMatch,
  DELETED_TEAM,
  MATCH_ID,
} from "../../../../tests/factories/matches";
import { OTHER_TEAM_ID, OWN_TEAM_ID } from "../../../../tests/factories/teams";
import { renderMatchScreen } from "../../../../tests/matchScreen";
import { pressButton, renderScreen } from "../../../../tests/render";
import { mockRouteError } from "../../../../tests/server";
import { receiveFrame } from "../../../../tests/socket";
import { MatchScreen } from "./MatchScreen";

it("says that an unknown match is no longer available", async () => {
  mockRouteError("get", `/matches/${MATCH_ID}`, 404, { code: "not_found" });

  await renderScreen(MatchScreen, { params: { id: MATCH_ID } });

  expect(await screen.findByText("This match is no longer available")).toBeOnTheScreen();
});

it.each([
  ["live", "live"],
  ["paused", "live"],
  ["ended", "result"],
  ["disputed", "result"],
] as const)("redirects a match that becomes %s to the %s screen", async (state, segment) => {
  const { getPathname } = await renderMatchScreen(buildMatch());

  await receiveFrame({ type: "match.updated", match: buildMatch({ state, version: 2 }) });

  await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}/${segment}`));
});

describe("a cancelled match", () => {
  it("shows who cancelled it and why", async () => {
    await renderMatchScreen(
      buildMatch({ state: "cancelled", cancelledBySide: "away", cancellationReason: "Frost" }),
    );

    expect(screen.getByText("FC Vincennes cancelled this match")).toBeOnTheScreen();
    expect(screen.getByText("Frost")).toBeOnTheScreen();
  });

  it("leads to an announcement for the same slot", async () => {
    const match = buildMatch({ state: "cancelled" });
    const { getPathname, getSearchParams } = await renderMatchScreen(match);

    await pressButton("Post an announcement");

    const { date, time, place } = match;
    expect(getPathname()).toBe("/announcements/new");
    expect(getSearchParams()).toMatchObject({ teamId: OWN_TEAM_ID, date, time, place });
  });

  it("does not prefill a past kickoff", async () => {
    const match = buildMatch({ state: "cancelled", ...buildKickoff(-60) });
    const { getSearchParams } = await renderMatchScreen(match);

    await pressButton("Post an announcement");

    expect(getSearchParams()).toHaveProperty("place");
    expect(getSearchParams()).not.toHaveProperty("date");
  });

  it("does not prefill the opponent's ground", async () => {
    const match = buildMatch({ state: "cancelled", viewerSide: "away" });
    const { getSearchParams } = await renderMatchScreen(match);

    await pressButton("Post an announcement");

    expect(getSearchParams()).toHaveProperty("date");
    expect(getSearchParams()).not.toHaveProperty("place");
  });
});

describe("a confirmed match", () => {
  it("leads to a rematch at the other ground", async () => {
    const { getSearchParams } = await renderMatchScreen(buildConfirmedMatch());

    await pressButton("Rematch");

    expect(getSearchParams()).toMatchObject({
      coachId: OTHER_COACH_ID,
      fromTeamId: OWN_TEAM_ID,
      toTeamId: OTHER_TEAM_ID,
      venue: "their_ground",
    });
  });

  it("leads to the list of who played", async () => {
    const { getPathname } = await renderMatchScreen(buildConfirmedMatch());

    await pressButton(/Who played/);

    expect(getPathname()).toBe(`/matches/${MATCH_ID}/playing-time`);
  });

  it("offers neither Message nor Rematch against a deleted team", async () => {
    await renderMatchScreen(buildConfirmedMatch({ awayTeam: DELETED_TEAM, opponentCoach: null }));

    expect(screen.getByText("Deleted team")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Message|Rematch/ })).toBeNull();
  });

  it("reports a failure to share its image", async () => {
    const { adapters } = await renderMatchScreen(buildConfirmedMatch());
    jest.mocked(adapters.share.shareViewAsImage).mockRejectedValue(new Error("Capture failed"));

    await pressButton("Share the result");
    await pressButton("Share the image");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Sharing did not work/);
  });
});
