import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";

import { buildLiveMatch } from "../../../../tests/factories/liveMatches";
import { buildGoal, MATCH_ID } from "../../../../tests/factories/matches";
import { NOAH, OTHER_TEAM_ID, OWN_TEAM_ID } from "../../../../tests/factories/teams";
import { addHomeGoal, pressSheetButton, renderLiveMatch } from "../../../../tests/liveMatch";
import { advanceTime, pressButton, setNetworkConnected } from "../../../../tests/render";
import {
  acceptLastCommand,
  closeSocket,
  FakeWebSocket,
  receiveFrame,
} from "../../../../tests/socket";
import { MINUTE_MS } from "../../../lib/dates";
import { i18n } from "../../../lib/i18n";
import { selectQueuedCommands } from "../../../store/offlineQueue/slice";

jest.mock("expo-haptics");
jest.mock("expo-keep-awake");

describe("clock", () => {
  it("shows the server's minute on a device whose clock is 10 minutes late", async () => {
    FakeWebSocket.serverClockOffsetMs = 10 * MINUTE_MS;

    await renderLiveMatch();

    expect(screen.getByRole("timer")).toHaveTextContent("21′");
  });

  it("re-renders only the clock on a tick", async () => {
    await renderLiveMatch({ goals: [buildGoal()] });
    await advanceTime(30_000);
    // Every component of the screen translates a string on each render.
    const translate = jest.spyOn(i18n, "t");

    await advanceTime(1000);

    expect(translate.mock.calls.map(([key]) => key)).toEqual(["live.clock.running"]);
  });

  it("keeps the screen awake", async () => {
    await renderLiveMatch();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it.each([
    ["live", "Pause", "match.pause"],
    ["paused", "Resume", "match.resume"],
  ] as const)("in a %s match, %s sends %s", async (state, label, type) => {
    await renderLiveMatch({ state });

    await pressButton(label);

    expect(FakeWebSocket.sentCommands).toMatchObject([{ type, matchId: MATCH_ID }]);
  });

  it("shows an error when Pause gets no reply", async () => {
    await renderLiveMatch();
    await pressButton("Pause");

    await closeSocket();

    expect(await screen.findByText(/The server is not responding/)).toBeOnTheScreen();
  });

  it("disables Pause and End offline and says why", async () => {
    await renderLiveMatch();

    await setNetworkConnected(false);

    expect(screen.getByRole("button", { name: "Pause" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "End" })).toBeDisabled();
    expect(screen.getByText(/Pause and End need a connection/)).toBeOnTheScreen();
  });
});

describe("goals", () => {
  it.each([
    ["ES Montreuil", "#9 · Noah", { teamId: OWN_TEAM_ID, playerId: NOAH.id }],
    ["ES Montreuil", "Own goal", { teamId: OWN_TEAM_ID, ownGoal: true }],
    ["FC Vincennes", "Unknown scorer", { teamId: OTHER_TEAM_ID }],
  ])("sends a goal for %s as %s", async (club, scorer, expectedFields) => {
    await renderLiveMatch();

    await pressButton(`+ Goal · ${club}`);
    await pressSheetButton(scorer);

    expect(FakeWebSocket.sentCommands).toEqual([
      {
        type: "goal.add",
        clientId: expect.any(String),
        matchId: MATCH_ID,
        minute: 11,
        ...expectedFields,
      },
    ]);
  });

  it("gives haptic feedback", async () => {
    await renderLiveMatch();

    await addHomeGoal();

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it("keeps the minute of the first tap", async () => {
    await renderLiveMatch();
    await pressButton("+ Goal · ES Montreuil");
    await advanceTime(2 * MINUTE_MS);

    await pressSheetButton("#9 · Noah");

    expect(FakeWebSocket.sentCommands).toMatchObject([{ minute: 11 }]);
  });

  it("queues one goal for a double tap on the scorer", async () => {
    const { store } = await renderLiveMatch();
    await pressButton("+ Goal · ES Montreuil");
    const scorerButton = await screen.findByRole("button", { name: "#9 · Noah" });

    fireEvent.press(scorerButton);
    fireEvent.press(scorerButton);
    await advanceTime(1000);

    expect(selectQueuedCommands(store.getState())).toHaveLength(1);
  });

  it("shows a goal as pending until the server has it", async () => {
    await renderLiveMatch();

    await addHomeGoal();

    expect(screen.getByRole("button", { name: /#9 · Noah/ })).toHaveTextContent(/Pending/);
  });

  it("counts once a goal whose event arrives before its reply", async () => {
    await renderLiveMatch();
    await addHomeGoal();
    const goals = FakeWebSocket.sentCommands.map(({ clientId }) => buildGoal({ clientId }));

    await receiveFrame({ type: "match.updated", match: buildLiveMatch({ version: 2, goals }) });

    await waitFor(() => expect(screen.queryByText("Pending")).not.toBeOnTheScreen());
    expect(screen.getAllByText("1 – 0")).toHaveLength(2);
  });

  it("orders a pending goal by its minute", async () => {
    await renderLiveMatch({ goals: [buildGoal({ side: "away", minute: 12 })] });

    await addHomeGoal();

    expect(screen.getByRole("button", { name: /^12′/ })).toHaveTextContent(/1 – 1/);
  });
});

describe("end", () => {
  it("ends the match after a confirmation", async () => {
    await renderLiveMatch();

    await pressButton("End");
    await pressButton("End the match");

    expect(FakeWebSocket.sentCommands).toMatchObject([{ type: "match.end" }]);
  });

  it("waits for the queued goals", async () => {
    await renderLiveMatch();
    await addHomeGoal();
    await pressButton("End");
    expect(await screen.findByRole("button", { name: "End the match" })).toBeDisabled();

    await acceptLastCommand();

    expect(screen.getByRole("button", { name: "End the match" })).toBeEnabled();
  });

  it("opens Result review when the opponent ends the match", async () => {
    const { getPathname } = await renderLiveMatch();

    await receiveFrame({
      type: "match.updated",
      match: buildLiveMatch({ version: 2, state: "ended" }),
    });

    await waitFor(() => expect(getPathname()).toBe(`/matches/${MATCH_ID}/result`));
  });
});
