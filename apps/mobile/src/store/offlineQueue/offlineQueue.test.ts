import AsyncStorage from "@react-native-async-storage/async-storage";

import { OTHER_COACH_ID, OWN_COACH_ID } from "../../../tests/factories/coaches";
import { buildMessageCommand } from "../../../tests/factories/messages";
import { advanceTime, loadTestStore, TEST_SESSION } from "../../../tests/render";
import {
  acceptLastCommand,
  closeSocket,
  FakeWebSocket,
  rejectLastCommand,
} from "../../../tests/socket";
import { SECOND_MS } from "../../lib/dates";
import { selectSession, signedIn, signedOut } from "../session";
import type { AppStore } from "../store";
import { commandQueued, type QueuedCommand, selectQueuedCommands, selectRejections } from "./slice";
import storedQueueV1 from "./storedQueue.v1.json";

const firstCommand = buildMessageCommand({ text: "First" });
const secondCommand = buildMessageCommand({ text: "Second" });
const thirdCommand = buildMessageCommand({ text: "Third" });

async function signIn(store: AppStore, coachId = OWN_COACH_ID) {
  store.dispatch(signedIn({ ...TEST_SESSION, coachId }));
  await advanceTime(0);
}

/** Stops any previous store, as a restart does, then signs in and queues `commands`. */
async function startApp(commands: QueuedCommand[] = [], { isOnline = true } = {}) {
  jest.clearAllTimers();
  FakeWebSocket.isReachable = isOnline;
  const store = await loadTestStore();
  await signIn(store);
  for (const command of commands) store.dispatch(commandQueued(command));
  await advanceTime(0);
  return store;
}

describe("sending", () => {
  it("sends one command at a time", async () => {
    await startApp([firstCommand, secondCommand]);

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand]);
  });

  it("removes an accepted command", async () => {
    const store = await startApp([firstCommand, secondCommand]);

    await acceptLastCommand();

    expect(selectQueuedCommands(store.getState())).toEqual([secondCommand]);
  });

  it("repeats a command with the same clientId after a lost acknowledgement", async () => {
    await startApp([firstCommand, secondCommand]);

    await closeSocket();
    await advanceTime(SECOND_MS);

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, firstCommand]);
  });

  it("repeats a command whose reply times out", async () => {
    await startApp([firstCommand]);

    await advanceTime(11 * SECOND_MS);

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, firstCommand]);
  });
});

describe("rejections", () => {
  it("continues in order after a rejection in the middle of the queue", async () => {
    await startApp([firstCommand, secondCommand, thirdCommand]);

    await acceptLastCommand();
    await rejectLastCommand(404, "not_found");

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, secondCommand, thirdCommand]);
  });

  it("keeps a rejected command with its error across a restart", async () => {
    await startApp([firstCommand]);
    await rejectLastCommand(404, "not_found");

    const store = await startApp();

    expect(selectRejections(store.getState())).toMatchObject([
      { command: firstCommand, error: { code: "not_found" } },
    ]);
  });

  it("retries a 429 only after retryAfterSeconds", async () => {
    await startApp([firstCommand, secondCommand]);

    await rejectLastCommand(429, "rate_limited", 20);
    await advanceTime(20 * SECOND_MS);
    expect(FakeWebSocket.sentCommands).toEqual([firstCommand]);

    await advanceTime(SECOND_MS);
    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, firstCommand]);
  });

  it("retries a 5xx with an increasing delay", async () => {
    await startApp([firstCommand, secondCommand]);
    await rejectLastCommand(500, "internal_error");
    await advanceTime(SECOND_MS);

    await rejectLastCommand(503, "service_unavailable");
    await advanceTime(SECOND_MS - 1);
    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, firstCommand]);

    await advanceTime(2 * SECOND_MS);
    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, firstCommand, firstCommand]);
  });

  it("signs out on a 401", async () => {
    const store = await startApp([firstCommand]);

    await rejectLastCommand(401, "unauthorized");

    expect(selectSession(store.getState())).toBeNull();
  });

  it("keeps the queue for the next sign-in after a 401", async () => {
    const store = await startApp([firstCommand, secondCommand]);
    await rejectLastCommand(401, "unauthorized");

    await signIn(store);

    expect(selectQueuedCommands(store.getState())).toEqual([firstCommand, secondCommand]);
  });
});

describe("storage", () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const setItemImplementation = setItem.getMockImplementation();
  afterEach(() => setItem.mockImplementation(setItemImplementation));

  it("sends a command although the storage is full", async () => {
    const store = await startApp();
    const logError = jest.spyOn(console, "error").mockImplementation();
    setItem.mockRejectedValue(new Error("SQLITE_FULL"));

    store.dispatch(commandQueued(firstCommand));
    await advanceTime(0);
    logError.mockRestore();

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand]);
  });

  it("sends no command before it is stored", async () => {
    const store = await startApp();
    setItem.mockReturnValue(new Promise(() => undefined));

    store.dispatch(commandQueued(firstCommand));
    await advanceTime(0);

    expect(FakeWebSocket.sentCommands).toEqual([]);
  });

  it("sends the commands that were queued before a restart first", async () => {
    await startApp([firstCommand], { isOnline: false });

    await startApp([secondCommand]);
    await acceptLastCommand();

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand, secondCommand]);
  });

  it("does not repeat an accepted command after a restart", async () => {
    await startApp([firstCommand]);
    await acceptLastCommand();

    await startApp();

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand]);
  });

  it("keeps a command that is queued in the same tick as a sign-out", async () => {
    const store = await startApp();

    store.dispatch(commandQueued(firstCommand));
    store.dispatch(signedOut());
    await signIn(store);

    expect(FakeWebSocket.sentCommands).toEqual([firstCommand]);
  });

  it("sends nothing under another coach who signs in on the same phone", async () => {
    const store = await startApp([firstCommand], { isOnline: false });
    store.dispatch(signedOut());
    FakeWebSocket.isReachable = true;

    await signIn(store, OTHER_COACH_ID);

    expect(FakeWebSocket.sentCommands).toEqual([]);
  });

  it("keeps the queue through the session of another coach", async () => {
    const store = await startApp([firstCommand], { isOnline: false });
    store.dispatch(signedOut());
    await signIn(store, OTHER_COACH_ID);
    store.dispatch(commandQueued(secondCommand));
    store.dispatch(signedOut());

    await signIn(store);

    expect(selectQueuedCommands(store.getState())).toEqual([firstCommand]);
  });

  // Installed apps have this key and this format. Never edit the fixture: migrate in `loadQueue`.
  it("restores a queue that version 1 stored", async () => {
    await AsyncStorage.setItem(
      `amical.v1.offlineQueue.${OWN_COACH_ID}`,
      JSON.stringify(storedQueueV1),
    );

    const store = await startApp();

    expect(store.getState().offlineQueue).toMatchObject(storedQueueV1);
  });
});
