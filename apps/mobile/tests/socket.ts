import type {
  ClientFrame,
  CommandAcceptedFrame,
  CommandRejectedFrame,
  ServerFrame,
} from "@amical/api-client";
import { act } from "@testing-library/react-native";

import type { Command } from "../src/store/realtime/RealtimeClient";

/** Replaces the global `WebSocket`. It answers pings; a test answers commands. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  static sentCommands: Command[] = [];
  /** While false, no socket opens and no ping is answered. */
  static isReachable = true;
  static serverClockOffsetMs = 0;

  static reset() {
    Object.assign(FakeWebSocket, {
      instances: [],
      sentCommands: [],
      isReachable: true,
      serverClockOffsetMs: 0,
    });
  }

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
    if (FakeWebSocket.isReachable) void Promise.resolve().then(() => this.onopen?.());
  }

  send(text: string) {
    const frame: ClientFrame = JSON.parse(text);
    const serverTime = new Date(Date.now() + FakeWebSocket.serverClockOffsetMs).toISOString();
    if (frame.type !== "ping") FakeWebSocket.sentCommands.push(frame);
    else if (FakeWebSocket.isReachable) this.receiveFrame({ type: "pong", serverTime });
  }

  receiveFrame(frame: ServerFrame) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  close() {
    this.isClosed = true;
  }
}

export async function receiveFrame(frame: ServerFrame) {
  await act(async () => FakeWebSocket.instances.at(-1)?.receiveFrame(frame));
}

export async function closeSocket(code = 1006) {
  await act(async () => FakeWebSocket.instances.at(-1)?.onclose?.({ code }));
}

export function getLastClientId() {
  const command = FakeWebSocket.sentCommands.at(-1);
  if (!command) throw new Error("No command was sent");
  return command.clientId;
}

export function acceptLastCommand(result: Partial<CommandAcceptedFrame> = {}) {
  return receiveFrame({
    type: "command.accepted",
    clientId: getLastClientId(),
    message: null,
    match: null,
    ...result,
  });
}

export function rejectLastCommand(
  status: number,
  code: CommandRejectedFrame["code"],
  retryAfterSeconds: number | null = null,
) {
  return receiveFrame({
    type: "command.rejected",
    clientId: getLastClientId(),
    status,
    code,
    message: code,
    fieldErrors: [],
    retryAfterSeconds,
  });
}
