import type { MatchDetail } from "@amical/api-client";
import { screen, waitFor } from "@testing-library/react-native";

import { buildLiveMatch } from "../../../../tests/factories/liveMatches";
import { buildGoal } from "../../../../tests/factories/matches";
import { addHomeGoal, pressSheetButton, renderLiveMatch } from "../../../../tests/liveMatch";
import { advanceTime, pressButton, setNetworkConnected } from "../../../../tests/render";
import { mockNetworkError, mockRoute } from "../../../../tests/server";
import {
  acceptLastCommand,
  closeSocket,
  FakeWebSocket,
  rejectLastCommand,
} from "../../../../tests/socket";
import { selectQueuedCommands, selectRejections } from "../../../store/offlineQueue/slice";

const GOAL_ID = "00000000-0000-4000-8000-000000000201";

function mockDeletion() {
  return mockRoute<MatchDetail>("delete", `/goals/${GOAL_ID}`, buildLiveMatch({ version: 3 }));
}

async function undoLastGoal() {
  await pressButton("Undo last goal");
  await pressSheetButton("Delete the goal");
}

async function acceptSentGoal() {
  const goal = buildGoal({ id: GOAL_ID, clientId: FakeWebSocket.sentCommands[0]?.clientId });
  await acceptLastCommand({ match: buildLiveMatch({ version: 2, goals: [goal] }) });
}

describe("a stored goal", () => {
  it("is deleted from its row", async () => {
    const requests = mockDeletion();
    await renderLiveMatch({ goals: [buildGoal({ id: GOAL_ID, minute: 3 }), buildGoal()] });

    await pressButton(/^3′/);
    await pressSheetButton("Delete the goal");

    expect(requests).toHaveLength(1);
  });

  it("is deleted by Undo when it is the last", async () => {
    const requests = mockDeletion();
    await renderLiveMatch({ goals: [buildGoal({ minute: 3 }), buildGoal({ id: GOAL_ID })] });

    await undoLastGoal();

    expect(requests).toHaveLength(1);
  });

  it("is deleted in one tap when it is marked Same goal?", async () => {
    mockDeletion();
    await renderLiveMatch({ goals: [buildGoal({ id: GOAL_ID, possibleDuplicate: true })] });
    expect(screen.getByText("Same goal?")).toBeOnTheScreen();

    await pressButton("Delete this duplicate");

    expect(await screen.findByText("No goals yet")).toBeOnTheScreen();
  });

  it("is deleted as a duplicate only while the other copy exists", async () => {
    const requests = mockDeletion();
    await renderLiveMatch({ goals: [buildGoal({ id: GOAL_ID, possibleDuplicate: true })] });

    await pressButton("Delete this duplicate");

    await waitFor(() => expect(requests[0]?.url.search).toBe("?onlyIfDuplicate=true"));
  });

  it("cannot be deleted offline", async () => {
    await renderLiveMatch({ goals: [buildGoal()] });
    await setNetworkConnected(false);

    await pressButton("Undo last goal");

    expect(await screen.findByRole("button", { name: "Delete the goal" })).toBeDisabled();
  });
});

it("removes a goal that was never sent from the queue", async () => {
  FakeWebSocket.isReachable = false;
  const { store } = await renderLiveMatch();
  await addHomeGoal();

  await undoLastGoal();

  expect(selectQueuedCommands(store.getState())).toEqual([]);
});

describe("a goal undone while in flight", () => {
  async function renderRetractedGoal() {
    const view = await renderLiveMatch();
    await addHomeGoal();
    await undoLastGoal();
    return view;
  }

  it("is deleted once the server accepts it", async () => {
    const requests = mockDeletion();
    await renderRetractedGoal();

    await acceptSentGoal();

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("is deleted after the reconnection when its reply was lost", async () => {
    const requests = mockDeletion();
    await renderRetractedGoal();
    await closeSocket();
    await waitFor(() => expect(FakeWebSocket.sentCommands).toHaveLength(2));

    await acceptSentGoal();

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it("stays hidden and is retried while its deletion fails", async () => {
    mockNetworkError("delete", `/goals/${GOAL_ID}`);
    await renderRetractedGoal();

    await acceptSentGoal();
    await advanceTime(5000);

    expect(screen.getByText("No goals yet")).toBeOnTheScreen();
    expect(FakeWebSocket.sentCommands).toHaveLength(2);
  });

  it("gives no error when the server rejects it", async () => {
    const { store } = await renderRetractedGoal();

    await rejectLastCommand(409, "match_ended");

    expect(selectRejections(store.getState())).toEqual([]);
  });
});
