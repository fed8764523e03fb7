import {
  FEED_EVENT_TYPES,
  getJobsTopic,
  type FeedEvent,
  type JoinResponse,
} from '@spruceline/contract';
import { Socket, type Channel } from 'phoenix';
import { getBackoffMs } from './getBackoffMs';

const HEARTBEAT_INTERVAL_MS = 15_000;
const MAX_SILENCE_MS = HEARTBEAT_INTERVAL_MS + 5000;

export interface FeedCredentials {
  serverUrl: string;
  accessToken: string;
  companyId: string;
}

interface FeedSocketHandlers {
  /** Called for the first join and for every rejoin. */
  onJoin(response: JoinResponse): void;
  onEvent(event: FeedEvent): void;
  /** Called when the connection ends and for every failed attempt. */
  onInterrupt(): void;
}

function getReconnectDelayMs(failureCount: number): number {
  return getBackoffMs(failureCount, 500, 15_000);
}

/** The company's Phoenix channel. Reconnects until `disconnect` is called. */
export class FeedSocket {
  /** Epoch milliseconds of the latest frame, heartbeat replies included. */
  lastMessageAt: number | null = null;
  private readonly socket: Socket;
  private channel: Channel | null = null;

  constructor(
    private readonly credentials: FeedCredentials,
    private readonly handlers: FeedSocketHandlers,
  ) {
    const options = {
      authToken: credentials.accessToken,
      heartbeatIntervalMs: HEARTBEAT_INTERVAL_MS,
      reconnectAfterMs: getReconnectDelayMs,
      rejoinAfterMs: getReconnectDelayMs,
      // A hidden tab counts new events in its title.
      reconnectWhenHidden: true,
    };
    const url = `${credentials.serverUrl.replace(/^http/, 'ws')}/socket`;
    this.socket = new Socket(url, options);
    this.socket.onMessage(() => {
      this.lastMessageAt = Date.now();
    });
    this.socket.onClose(() => this.reportInterrupt());
  }

  /** False for a socket that died unnoticed while the device was asleep. */
  isResponsive(): boolean {
    return (
      this.socket.isConnected() &&
      Date.now() - (this.lastMessageAt ?? 0) < MAX_SILENCE_MS
    );
  }

  connect(): void {
    const channel = this.socket.channel(
      getJobsTopic(this.credentials.companyId),
    );
    this.channel = channel;
    for (const type of FEED_EVENT_TYPES) {
      channel.on(type, event => this.handlers.onEvent(event));
    }
    channel.onError(() => this.reportInterrupt());
    channel.onClose(() => this.reportInterrupt());
    this.socket.connect();
    channel
      .join()
      .receive('ok', response => this.handlers.onJoin(response))
      .receive('error', () => this.reportInterrupt())
      .receive('timeout', () => this.reportInterrupt());
  }

  disconnect(): void {
    const { channel } = this;
    this.channel = null;
    channel?.leave();
    this.socket.disconnect();
  }

  private reportInterrupt(): void {
    if (this.channel !== null) {
      this.handlers.onInterrupt();
    }
  }
}
