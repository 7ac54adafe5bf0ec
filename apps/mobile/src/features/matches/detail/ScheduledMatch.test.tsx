import type { MatchDetail } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { OTHER_COACH_ID } from "../../../../tests/factories/coaches";
import { buildKickoff, buildMatch, MATCH_ID } from "../../../../tests/factories/matches";
import { renderMatchScreen } from "../../../../tests/matchScreen";
import { advanceTime, fillField, pressButton, setNetworkConnected } from "../../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../../tests/server";
import { acceptLastCommand, FakeWebSocket, rejectLastCommand } from "../../../../tests/socket";
import { MINUTE_MS } from "../../../lib/dates";

const CANCEL_PATH = `/matches/${MATCH_ID}/cancel`;

function getStartButton() {
  return screen.getByRole("button", { name: "Start the match" });
}

async function selectMenuItem(name: string) {
  await pressButton("More actions");
  await pressButton(name);
  await advanceTime(1000);
}

describe("Start", () => {
  it("enables itself 30 minutes before kickoff", async () => {
    await renderMatchScreen(buildMatch(buildKickoff(31)));
    expect(getStartButton()).toBeDisabled();

    await advanceTime(1.1 * MINUTE_MS);

    expect(getStartButton()).toBeEnabled();
  });

  it("follows the server's clock when the device's is ahead", async () => {
    FakeWebSocket.serverClockOffsetMs = -10 * MINUTE_MS;

    await renderMatchScreen(buildMatch(buildKickoff(25)));

    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText(/^Available/)).toBeOnTheScreen();
  });

  it("sends match.start", async () => {
    await renderMatchScreen(buildMatch(buildKickoff(10)));

    await pressButton("Start the match");

    expect(FakeWebSocket.sentCommands).toMatchObject([{ type: "match.start", matchId: MATCH_ID }]);
  });

  it("opens the live screen once the server has accepted it", async () => {
    const match = buildMatch(buildKickoff(10));
    const { getPathname } = await renderMatchScreen(match);

    await pressButton("Start the match");
    await acceptLastCommand({ match: { ...match, state: "live", version: 2 } });

    await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}/live`));
  });

  it("shows a rejection", async () => {
    await renderMatchScreen(buildMatch(buildKickoff(10)));

    await pressButton("Start the match");
    await rejectLastCommand(409, "start_too_early");

    expect(await screen.findByRole("alert")).toHaveTextContent(/30 minutes/);
  });

  it("is disabled offline, with the reason", async () => {
    await renderMatchScreen(buildMatch(buildKickoff(10)));

    await setNetworkConnected(false);

    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText("Offline: this needs a connection")).toBeOnTheScreen();
  });
});

it("offers to enter the score once kickoff has passed", async () => {
  const { getPathname } = await renderMatchScreen(buildMatch(buildKickoff(1)));
  expect(screen.queryByText("Enter the score")).toBeNull();

  await advanceTime(1.1 * MINUTE_MS);
  await pressButton("Enter the score");

  expect(getPathname()).toBe(`/matches/${MATCH_ID}/result`);
});

describe("cancellation", () => {
  it("cancels a match that was not played", async () => {
    const match = buildMatch({ ...buildKickoff(-180), needsScore: true });
    mockRoute<MatchDetail>("post", CANCEL_PATH, {
      ...match,
      state: "cancelled",
      cancelledBySide: "home",
      version: 2,
    });
    await renderMatchScreen(match);

    await pressButton("Not played");
    await pressButton("Cancel the match");

    expect(await screen.findByText("Match cancelled")).toBeOnTheScreen();
    expect(screen.getByText("You cancelled this match")).toBeOnTheScreen();
  });

  it("names the limit of a reason that is too long", async () => {
    await renderMatchScreen(buildMatch());
    await selectMenuItem("Cancel the match");

    await fillField("Reason (optional)", "a".repeat(501));

    expect(screen.getByText(/500/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Cancel the match" })).toBeDisabled();
  });

  it("keeps the reason when the request fails", async () => {
    mockNetworkError("post", CANCEL_PATH);
    await renderMatchScreen(buildMatch());
    await selectMenuItem("Cancel the match");
    await fillField("Reason (optional)", "Frost");

    await pressButton("Cancel the match");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reason (optional)")).toHaveDisplayValue("Frost");
  });
});

it("proposes another date with a challenge that replaces the match", async () => {
  const match = buildMatch();
  const { getPathname, getSearchParams } = await renderMatchScreen(match);

  await selectMenuItem("Propose another date");

  expect(getPathname()).toBe("/challenges/new");
  expect(getSearchParams()).toMatchObject({ replacedMatchId: MATCH_ID, place: match.place });
});

it.each([
  ["Message", `/conversations/${OTHER_COACH_ID}`],
  [/Sophie Martin/, `/coaches/${OTHER_COACH_ID}`],
])("leads from %s to the opposing coach", async (buttonName, expectedPath) => {
  const { getPathname } = await renderMatchScreen(buildMatch());

  await pressButton(buttonName);

  expect(getPathname()).toBe(expectedPath);
});

it("names the players who have played least", async () => {
  const player = { id: "player-1", name: "Maël", number: 3, matchCount: 1, goalCount: 0 };

  await renderMatchScreen(buildMatch(), [player]);

  expect(await screen.findByText("Maël")).toBeOnTheScreen();
  expect(screen.getByText("1 match")).toBeOnTheScreen();
});

it("labels the time as local when the venue is in another time zone", async () => {
  const match = buildMatch();

  await renderMatchScreen({ ...match, utcOffsetMinutes: match.utcOffsetMinutes + 180 });

  expect(screen.getByText("local time")).toBeOnTheScreen();
});

it("explains a denied calendar permission", async () => {
  const { adapters } = await renderMatchScreen(buildMatch());
  jest.mocked(adapters.calendar.addEvent).mockResolvedValue("denied");

  await pressButton("Calendar");

  expect(await screen.findByText(/Allow calendar access/)).toBeOnTheScreen();
});
