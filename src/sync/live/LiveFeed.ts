import type { FeedEvent } from '@spruceline/contract';
import { getErrorCode } from '../../api/ApiError';
import { FeedSocket, type FeedCredentials } from '../../api/FeedSocket';
import type { Unsubscribe } from '../../device/Device';
import {
  createConnectionStore,
  type Connection,
} from '../../store/connectionStore';
import type { UserContext } from '../UserContext';
import { EventSequencer } from './EventSequencer';

/** A server restart should show as "Reconnecting", not as "Offline". */
const FAILED_CHECKS_BEFORE_OFFLINE = 4;

export type FeedListener = (events: FeedEvent[]) => void;

interface LiveFeedHandlers {
  onCaughtUp(hasGap: boolean): void;
  /** Makes an HTTP request that reveals an ended session or subscription. */
  checkSession(): Promise<unknown>;
}

/** Delivers the user's feed events and reports the state of the connection. */
export class LiveFeed {
  readonly connection = createConnectionStore();
  private readonly listeners = new Set<FeedListener>();
  private readonly sequencer: EventSequencer;
  private readonly socket: FeedSocket;
  private isEnabled = false;
  private isCheckingSession = false;
  private failedCheckCount = 0;

  constructor(
    private readonly context: UserContext,
    credentials: FeedCredentials,
    private readonly handlers: LiveFeedHandlers,
  ) {
    this.sequencer = new EventSequencer(context.api, {
      onEvents: events => this.listeners.forEach(listener => listener(events)),
      onCaughtUp: hasGap => {
        this.failedCheckCount = 0;
        handlers.onCaughtUp(hasGap);
        this.setStatus('live');
      },
    });
    this.socket = new FeedSocket(credentials, {
      onJoin: ({ seq }) => this.sequencer.handleJoin(seq),
      onEvent: event => this.sequencer.handleEvent(event),
      onInterrupt: () => this.handleInterrupt(),
    });
  }

  subscribe(listener: FeedListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled !== this.isEnabled) {
      this.isEnabled = isEnabled;
      this.reconnect();
    }
  }

  /** Replaces the connection without waiting for the backoff. */
  reconnect(): void {
    this.socket.disconnect();
    this.sequencer.handleInterrupt();
    if (this.isEnabled && this.context.device.connectivity.isOnline()) {
      this.setStatus('reconnecting');
      this.socket.connect();
    } else {
      this.setStatus('offline');
    }
  }

  reconnectIfUnresponsive(): void {
    if (!this.socket.isResponsive()) {
      this.reconnect();
    }
  }

  stop(): void {
    this.setEnabled(false);
    this.sequencer.stop();
    this.listeners.clear();
  }

  private handleInterrupt(): void {
    this.sequencer.handleInterrupt();
    if (this.connection.getState().status === 'live') {
      this.setStatus('reconnecting');
    }
    if (!this.isCheckingSession) {
      void this.diagnoseInterrupt();
    }
  }

  /** A refused socket looks like a network fault; HTTP tells them apart. */
  private async diagnoseInterrupt(): Promise<void> {
    this.isCheckingSession = true;
    const code = await this.handlers
      .checkSession()
      .then(() => null, getErrorCode);
    this.isCheckingSession = false;
    this.failedCheckCount = code === 'offline' ? this.failedCheckCount + 1 : 0;
    const isOffline =
      code === 'timeout' ||
      this.failedCheckCount >= FAILED_CHECKS_BEFORE_OFFLINE ||
      !this.isEnabled ||
      !this.context.device.connectivity.isOnline();
    if (this.connection.getState().status !== 'live') {
      this.setStatus(isOffline ? 'offline' : 'reconnecting');
    }
  }

  private setStatus(status: Connection['status']): void {
    if (status !== this.connection.getState().status) {
      const offlineSince =
        status === 'offline' ? this.socket.lastMessageAt : null;
      this.connection.setState({ status, offlineSince });
    }
  }
}
