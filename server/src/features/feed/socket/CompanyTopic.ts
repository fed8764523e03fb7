import {
  getJobsTopic,
  type JoinResponse,
  SOCKET_CLOSE_CODES,
} from '@spruceline/contract';
import { keyBy } from 'es-toolkit';
import { toViewerEvent } from '../viewerEvent';
import type { FeedConnection, FeedUpdate, RoutedEvent } from './FeedConnection';
import {
  encodeBroadcast,
  encodeReply,
  type PhoenixMessage,
} from './phoenixProtocol';
import type { Subscriber } from './Subscriber';
import { SubscriberIndex } from './SubscriberIndex';

interface JoinRequest {
  message: PhoenixMessage;
  /** From `performance.now()`. */
  requestedAt: number;
}

/** One company's sockets in this process, and their position in its feed. */
export class CompanyTopic {
  /** The last event that was broadcast. Null until the first update. */
  seq: number | null = null;
  readonly index = new SubscriberIndex();
  private readonly joinRequests = new Map<Subscriber, JoinRequest>();
  private unverifiedSubscribers = new Set<Subscriber>();
  private accessVersion = 0;
  private earliestExpiry = Infinity;

  constructor(
    readonly companyId: string,
    private readonly connection: FeedConnection,
  ) {}

  addSubscriber(subscriber: Subscriber): void {
    this.index.addSubscriber(subscriber);
    // Access may have ended since the handshake read it.
    this.unverifiedSubscribers.add(subscriber);
  }

  removeSubscriber(subscriber: Subscriber): void {
    this.cancelJoin(subscriber);
    this.index.removeSubscriber(subscriber);
    this.unverifiedSubscribers.delete(subscriber);
  }

  requestJoin(subscriber: Subscriber, message: PhoenixMessage): void {
    subscriber.isJoined = false;
    this.joinRequests.set(subscriber, {
      message,
      requestedAt: performance.now(),
    });
  }

  cancelJoin(subscriber: Subscriber): void {
    subscriber.isJoined = false;
    this.joinRequests.delete(subscriber);
  }

  /** Verifies access first, so no event committed after a revocation is sent. */
  async applyUpdate(update: FeedUpdate, readStartedAt: number): Promise<void> {
    if (
      update.accessVersion !== this.accessVersion ||
      Date.now() >= this.earliestExpiry
    ) {
      this.accessVersion = update.accessVersion;
      this.earliestExpiry = Infinity;
      this.unverifiedSubscribers = new Set(this.index.listSubscribers());
    }
    if (this.unverifiedSubscribers.size > 0) {
      await this.verifyAccess([...this.unverifiedSubscribers]);
    }
    update.events.forEach(event => this.broadcastEvent(event));
    this.seq = update.events.at(-1)?.seq ?? update.lastSeq;
    if (this.seq === update.lastSeq) {
      this.acceptJoins({ seq: this.seq }, readStartedAt);
    }
  }

  private async verifyAccess(subscribers: Subscriber[]): Promise<void> {
    const grants = keyBy(
      await this.connection.readGrants(
        subscribers.map(({ actor }) => actor.sessionId),
      ),
      grant => grant.sessionId,
    );
    for (const subscriber of subscribers) {
      const { sessionId, role, customerId } = subscriber.actor;
      const grant = grants[sessionId];
      if (
        grant?.role === role &&
        grant.customerId === customerId &&
        grant.expiresAt > Date.now()
      ) {
        this.earliestExpiry = Math.min(this.earliestExpiry, grant.expiresAt);
        this.unverifiedSubscribers.delete(subscriber);
      } else {
        this.removeSubscriber(subscriber);
        subscriber.closeSocket(SOCKET_CLOSE_CODES.accessEnded);
      }
    }
  }

  private broadcastEvent(event: RoutedEvent): void {
    for (const { viewer, members } of this.index.findRecipients(event)) {
      const frame = encodeBroadcast(
        getJobsTopic(this.companyId),
        event.payload.type,
        toViewerEvent(event, viewer),
      );
      for (const member of members) {
        if (member.isJoined) {
          member.sendFrame(frame);
        }
      }
    }
  }

  /** A read that started before a join may miss events that preceded the join. */
  private acceptJoins(response: JoinResponse, readStartedAt: number): void {
    for (const [subscriber, { message, requestedAt }] of this.joinRequests) {
      if (requestedAt <= readStartedAt) {
        this.joinRequests.delete(subscriber);
        subscriber.isJoined = true;
        subscriber.sendFrame(encodeReply(message, 'ok', response));
      }
    }
  }
}
