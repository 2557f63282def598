/** The connection to /ws, which reports changes at every branch of the signed-in user. */
import { getServerUrl } from './client';
import type { RealtimeEvent, SocketCredentials } from './generated';
import { zControlMessage, zRealtimeEvent } from './generated/zod.gen';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const HEARTBEAT_TIMEOUT_MS = 40_000;
const ACCESS_ENDED_CLOSE_CODES = [4401, 4403];

interface RealtimeHandlers {
  onEvent(event: RealtimeEvent): void;
  /** Events may have been missed, or the session or a role has ended. */
  onOutOfSync(): void;
}

export class RealtimeConnection {
  private socket?: WebSocket;
  /** The timeout of an open socket, or else the delay before the next attempt. */
  private timer?: ReturnType<typeof setTimeout>;
  private isEnabled = false;
  private failureCount = 0;
  private shouldResyncOnReady = false;

  constructor(
    private readonly token: string,
    private readonly handlers: RealtimeHandlers,
  ) {}

  /** Enabling connects at once, and then reconnects with backoff until it is disabled. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) {
      this.openSocket();
    } else {
      this.closeSocket();
    }
  }

  private openSocket(): void {
    const socket = new WebSocket(`${getServerUrl()}/ws`.replace(/^http/, 'ws'));
    const credentials: SocketCredentials = { token: this.token };
    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.restartTimeout(CONNECT_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      // On a lost network the close event can take minutes, so nothing waits for it.
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.shouldResyncOnReady = true;
  }

  private handleMessage(message: unknown): void {
    this.restartTimeout(HEARTBEAT_TIMEOUT_MS);
    const event = zRealtimeEvent.safeParse(message).data;
    if (event) {
      this.handlers.onEvent(event);
    } else if (zControlMessage.safeParse(message).data?.type === 'ready') {
      if (this.shouldResyncOnReady) {
        this.handlers.onOutOfSync();
      }
      this.failureCount = 0;
      // A further `ready` on this socket means that the server lost its database for a while.
      this.shouldResyncOnReady = true;
    }
  }

  private handleClose(code: number): void {
    this.scheduleReconnect();
    if (ACCESS_ENDED_CLOSE_CODES.includes(code)) {
      this.handlers.onOutOfSync();
    }
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads the reconnections of all phones after a server restart.
    this.timer = setTimeout(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }
}
