import { api } from "@amical/api-client";

import { advanceTime, loadTestStore, TEST_SESSION } from "../../../tests/render";
import { closeSocket, FakeWebSocket, receiveFrame } from "../../../tests/socket";
import { MINUTE_MS, SECOND_MS } from "../../lib/dates";
import { selectClockOffsetMs } from "../serverClock";
import { selectSession, signedIn, signedOut } from "../session";
import { selectIsSocketConnected } from "./connection";

async function connectStore() {
  const store = await loadTestStore();
  store.dispatch(signedIn(TEST_SESSION));
  await advanceTime(0);
  return store;
}

/** Closes the socket, and returns the time until the next one is created. */
async function measureReconnectionDelayMs() {
  const socketCount = FakeWebSocket.instances.length;
  const closedAt = Date.now();
  await closeSocket();
  while (FakeWebSocket.instances.length === socketCount) jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

it("sends the token as a subprotocol and not in the URL", async () => {
  await connectStore();

  expect(FakeWebSocket.instances).toMatchObject([
    { url: "ws://localhost:8000/ws", protocols: ["bearer", TEST_SESSION.token] },
  ]);
});

it("keeps one socket while the server answers the heartbeat", async () => {
  await connectStore();

  await advanceTime(10 * MINUTE_MS);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: false }]);
});

it("replaces a socket whose heartbeat times out", async () => {
  await connectStore();
  FakeWebSocket.isReachable = false;

  await advanceTime(36 * SECOND_MS);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it("doubles the reconnection delay up to 30 seconds, with jitter", async () => {
  await connectStore();
  FakeWebSocket.isReachable = false;

  for (const ceilingSeconds of [1, 2, 4, 8, 16, 30, 30]) {
    const ratio = (await measureReconnectionDelayMs()) / (ceilingSeconds * SECOND_MS);
    expect(ratio).toBeGreaterThanOrEqual(0.5);
    expect(ratio).toBeLessThan(1);
  }
});

it("resets the backoff after a successful connection", async () => {
  FakeWebSocket.isReachable = false;
  await connectStore();
  await advanceTime(5 * MINUTE_MS);
  FakeWebSocket.isReachable = true;
  await advanceTime(MINUTE_MS);

  expect(await measureReconnectionDelayMs()).toBeLessThan(SECOND_MS);
});

it.each(["onOnline", "onFocus"] as const)("skips the backoff at %s", async (eventName) => {
  const store = await connectStore();
  await closeSocket();

  store.dispatch(api.internalActions[eventName]());
  await advanceTime(0);

  expect(selectIsSocketConnected(store.getState())).toBe(true);
});

it("closes the socket when the network is lost", async () => {
  const store = await connectStore();

  store.dispatch(api.internalActions.onOffline());

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it("signs out on close code 4401", async () => {
  const store = await connectStore();

  await closeSocket(4401);

  expect(selectSession(store.getState())).toBeNull();
});

it("opens no socket after a sign-out", async () => {
  const store = await connectStore();

  store.dispatch(signedOut());
  store.dispatch(api.internalActions.onFocus());
  await advanceTime(MINUTE_MS);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
});

it("measures the clock offset from a pong", async () => {
  FakeWebSocket.serverClockOffsetMs = 10 * MINUTE_MS;

  const store = await connectStore();

  expect(selectClockOffsetMs(store.getState())).toBe(10 * MINUTE_MS);
});

it("ignores the time of a pong that was buffered while the app was suspended", async () => {
  const store = await connectStore();
  FakeWebSocket.isReachable = false;
  await advanceTime(25 * SECOND_MS);
  const serverTime = new Date().toISOString();

  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await receiveFrame({ type: "pong", serverTime });

  expect(selectClockOffsetMs(store.getState())).toBe(0);
});
