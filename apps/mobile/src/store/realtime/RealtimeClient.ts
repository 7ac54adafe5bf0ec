import type {
  ClientFrame,
  CommandAcceptedFrame,
  CommandRejectedFrame,
  PingFrame,
  PongFrame,
  ServerFrame,
} from "@amical/api-client";
import type { UnknownAction } from "@reduxjs/toolkit";

import { computeBackoffMs } from "../../lib/backoff";
import { SECOND_MS } from "../../lib/dates";
import { clockOffsetMeasured } from "../serverClock";
import { signedOut } from "../session";
import { frameReceived, socketConnected, socketDisconnected } from "./connection";

const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export type Command = Exclude<ClientFrame, PingFrame>;
/** `null` when the socket was closed or the reply timed out: the command may or may not have run. */
type CommandReply = CommandAcceptedFrame | CommandRejectedFrame | null;

/** Keeps one WebSocket open for the session, and reports its state and frames as actions. */
export class RealtimeClient {
  private token: string | null = null;
  private socket: WebSocket | null = null;
  /** True from the first pong: the server also opens a socket in order to close it with 4401. */
  private isConnected = false;
  private failureCount = 0;
  /** The device time of the ping that awaits its pong. */
  private pingSentAt: number | null = null;
  /** The next ping, the deadline of a pong, or the next reconnection. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly replyHandlers = new Map<string | null, (reply: CommandReply) => void>();

  constructor(
    private readonly url: string,
    private readonly dispatch: (action: UnknownAction) => void,
  ) {}

  connect(token: string): void {
    this.token = token;
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    this.token = null;
    this.closeSocket();
  }

  /** Tests the socket, or reconnects without waiting for the backoff. */
  checkConnection(): void {
    this.failureCount = 0;
    if (this.isConnected && this.pingSentAt === null) this.sendPing();
    else this.openSocket();
  }

  /** Closes the socket and opens another after the backoff. */
  scheduleReconnection(): void {
    this.closeSocket();
    if (this.token === null) return;
    this.setTimer(() => this.openSocket(), computeBackoffMs(this.failureCount));
    this.failureCount += 1;
  }

  async sendCommand(command: Command): Promise<CommandReply> {
    if (!this.isConnected) return null;
    const deadline = setTimeout(() => this.scheduleReconnection(), REPLY_TIMEOUT_MS);
    const reply = await new Promise<CommandReply>((resolve) => {
      this.replyHandlers.set(command.clientId, resolve);
      this.socket?.send(JSON.stringify(command));
    });
    clearTimeout(deadline);
    this.replyHandlers.delete(command.clientId);
    return reply;
  }

  private openSocket(): void {
    this.closeSocket();
    if (this.token === null) return;
    const socket = new WebSocket(this.url, ["bearer", this.token]);
    socket.onopen = () => this.sendPing();
    socket.onmessage = (event) => this.handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) this.dispatch(signedOut());
      else this.scheduleReconnection();
    };
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnection(), REPLY_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket === null) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isConnected = false;
    this.dispatch(socketDisconnected());
    for (const handleReply of this.replyHandlers.values()) handleReply(null);
  }

  private sendPing(): void {
    this.pingSentAt = Date.now();
    this.setTimer(() => this.scheduleReconnection(), REPLY_TIMEOUT_MS);
    this.socket?.send(JSON.stringify({ type: "ping" } satisfies PingFrame));
  }

  private handleFrame(frame: ServerFrame): void {
    this.dispatch(frameReceived(frame));
    if (frame.type === "pong") this.handlePong(frame);
    if (frame.type === "command.accepted" || frame.type === "command.rejected") {
      this.replyHandlers.get(frame.clientId)?.(frame);
    }
  }

  private handlePong({ serverTime }: PongFrame): void {
    // A pong that was buffered while the app was suspended has a stale `serverTime`.
    if (this.pingSentAt !== null && Date.now() - this.pingSentAt <= REPLY_TIMEOUT_MS)
      this.dispatch(clockOffsetMeasured(Date.parse(serverTime) - Date.now()));
    this.pingSentAt = null;
    this.setTimer(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    if (this.isConnected) return;
    this.isConnected = true;
    this.failureCount = 0;
    this.dispatch(socketConnected());
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
