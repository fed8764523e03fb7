import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { SOCKET_CLOSE_CODES } from '@spruceline/contract';
import { noop, zip } from 'es-toolkit';
import { EventRecorder } from '../EventRecorder';
import { CoalescingQueue } from './CoalescingQueue';
import { CompanyTopic } from './CompanyTopic';
import { FeedConnection } from './FeedConnection';
import type { PhoenixMessage } from './phoenixProtocol';
import type { Subscriber } from './Subscriber';

/** Bounds the delay after a lost notification, a failed read or an expiry. */
const POLL_INTERVAL_MS = 500;
/** After this long without a read, an open socket would misreport the feed as live. */
const MAX_OUTAGE_MS = 20_000;

/** Reads each company's new events once and hands them to its topic. */
@Injectable()
export class FanOut implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(FanOut.name);
  private readonly topics = new Map<string, CompanyTopic>();
  private readonly readQueue = new CoalescingQueue<string>(companyIds =>
    this.updateTopics(companyIds).catch(error => this.handleReadError(error)),
  );
  // Other processes poll too, so a failed notification needs no retry.
  private readonly notifyQueue = new CoalescingQueue<string>(companyIds =>
    this.connection.notifyProcesses(companyIds).catch(noop),
  );
  private pollTimer?: NodeJS.Timeout;
  private outageStartedAt?: number;

  constructor(
    private readonly connection: FeedConnection,
    private readonly eventRecorder: EventRecorder,
  ) {}

  onModuleInit(): void {
    this.eventRecorder.addCommitListener(companyId => {
      this.readQueue.addItem(companyId);
      this.notifyQueue.addItem(companyId);
    });
    this.connection.on('change', companyId =>
      this.readQueue.addItem(companyId),
    );
    this.pollTimer = setInterval(() => {
      this.topics.forEach(topic => this.readQueue.addItem(topic.companyId));
    }, POLL_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.pollTimer);
  }

  addSubscriber(subscriber: Subscriber): void {
    const { companyId } = subscriber.actor;
    const topic =
      this.topics.get(companyId) ??
      new CompanyTopic(companyId, this.connection);
    this.topics.set(companyId, topic);
    topic.addSubscriber(subscriber);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const topic = this.topics.get(subscriber.actor.companyId);
    topic?.removeSubscriber(subscriber);
    if (topic?.index.isEmpty) {
      this.topics.delete(topic.companyId);
    }
  }

  /** The reply to `message` follows the next read. */
  joinTopic(subscriber: Subscriber, message: PhoenixMessage): void {
    const { companyId } = subscriber.actor;
    this.topics.get(companyId)?.requestJoin(subscriber, message);
    this.readQueue.addItem(companyId);
  }

  leaveTopic(subscriber: Subscriber): void {
    this.topics.get(subscriber.actor.companyId)?.cancelJoin(subscriber);
  }

  private async updateTopics(companyIds: string[]): Promise<void> {
    const topics = companyIds.flatMap(id => this.topics.get(id) ?? []);
    if (topics.length === 0) {
      return;
    }
    const readStartedAt = performance.now();
    const updates = await this.connection.readUpdates(topics);
    this.outageStartedAt = undefined;
    for (const [topic, update] of zip(topics, updates)) {
      await topic.applyUpdate(update, readStartedAt);
      if (topic.seq !== update.lastSeq) {
        this.readQueue.addItem(topic.companyId);
      }
    }
  }

  private handleReadError(error: unknown): void {
    if (this.outageStartedAt === undefined) {
      this.outageStartedAt = Date.now();
      this.logger.warn(`Cannot read the feed: ${String(error)}`);
    }
    if (Date.now() - this.outageStartedAt < MAX_OUTAGE_MS) {
      return;
    }
    for (const topic of this.topics.values()) {
      for (const subscriber of topic.index.listSubscribers()) {
        subscriber.closeSocket(SOCKET_CLOSE_CODES.databaseUnavailable);
      }
    }
  }
}
