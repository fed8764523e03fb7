import {
  MINUTE_MS,
  type FeedEvent,
  type Problem,
  type Session,
} from '@spruceline/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { Unsubscribe } from '../device/Device';
import { BackgroundTask } from './BackgroundTask';
import { refreshQueries } from './cache/queryUpdates';
import { retryFailedQueries } from './cache/retryFailedQueries';
import { jobKeys } from './jobs/jobKeys';
import { startSchedulePrefetch } from './jobs/schedule';
import { LiveFeed } from './live/LiveFeed';
import { OutboxSync } from './outbox/OutboxSync';
import { getSignOutReason, type SignOutReason } from './signOutReasons';
import {
  createUserContext,
  type UserContext,
  type UserContextOptions,
} from './UserContext';

interface UserSyncOptions extends Omit<UserContextOptions, 'onProblem'> {
  onSessionChange(session: Session): void;
  onSessionEnd(reason: SignOutReason): void;
}

/** Keeps one signed-in user's cache, outbox and session in step with the server. */
export class UserSync {
  readonly context: UserContext;
  readonly liveFeed: LiveFeed;
  readonly outboxSync: OutboxSync;
  readonly accessToken: string;
  private readonly sessionTask = new BackgroundTask(async () => {
    await this.refreshSession();
  });
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: UserSyncOptions) {
    const { serverUrl, accessToken, session } = options.credentials;
    this.accessToken = accessToken;
    this.context = createUserContext({
      ...options,
      onProblem: problem => this.handleProblem(problem),
    });
    this.outboxSync = new OutboxSync(this.context);
    this.liveFeed = new LiveFeed(
      this.context,
      { serverUrl, accessToken, companyId: session.company.id },
      {
        onCaughtUp: hasGap => this.handleCaughtUp(hasGap),
        checkSession: () => this.refreshSession(),
      },
    );
  }

  start(): void {
    const { cachePersister, device, queryClient, session } = this.context;
    cachePersister.start();
    this.subscriptions = [
      this.liveFeed.subscribe(events => this.handleEvents(events)),
      retryFailedQueries(
        queryClient,
        () => this.liveFeed.connection.getState().status === 'live',
      ),
      device.connectivity.onChange(() => this.liveFeed.reconnect()),
      session.subscribe((current, previous) =>
        this.handleSessionChange(current, previous),
      ),
    ];
    if (session.getState().user.role === 'cleaner') {
      this.subscriptions.push(
        ...startSchedulePrefetch(this.context, this.liveFeed),
      );
    }
    this.outboxSync.start();
    this.liveFeed.setEnabled(this.mayReadFeed());
    if (!session.getState().company.subscriptionActive) {
      this.sessionTask.schedule();
    }
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.sessionTask.stop();
    this.outboxSync.stop();
    this.liveFeed.stop();
    this.context.api.close();
    this.context.cachePersister.stop();
    this.context.queryClient.clear();
  }

  setForeground(isForeground: boolean): void {
    if (!isForeground) {
      // The system may end a backgrounded app without notice.
      this.context.cachePersister.flush().catch(noop);
      return;
    }
    this.liveFeed.reconnectIfUnresponsive();
    this.outboxSync.sendNow();
    this.sessionTask.schedule();
    void this.context.queryClient.refetchQueries(
      {
        type: 'active',
        stale: true,
        predicate: ({ meta }) => !meta?.followsFeed,
      },
      { cancelRefetch: false },
    );
  }

  async refreshSession(): Promise<Session> {
    const { api, session } = this.context;
    const reply = await api.get<Session>('/auth/session');
    // `lastSeenAt` differs in most replies, and a new session renders the whole app again.
    const { lastSeenAt } = session.getState().user;
    const next = { ...reply, user: { ...reply.user, lastSeenAt } };
    session.setState(current => replaceEqualDeep(current, next), true);
    if (!reply.company.subscriptionActive) {
      // No event announces a renewal.
      this.sessionTask.schedule(MINUTE_MS);
    }
    return reply;
  }

  private mayReadFeed(): boolean {
    const { user, company } = this.context.session.getState();
    return company.subscriptionActive || user.role === 'admin';
  }

  private handleProblem({ code }: Problem): void {
    const reason = getSignOutReason(code);
    const { company } = this.context.session.getState();
    if (reason !== null) {
      this.options.onSessionEnd(reason);
    } else if (code === 'subscription_inactive' && company.subscriptionActive) {
      this.sessionTask.schedule();
    }
  }

  private handleSessionChange(current: Session, previous: Session): void {
    this.liveFeed.setEnabled(this.mayReadFeed());
    if (
      current.company.subscriptionActive &&
      !previous.company.subscriptionActive
    ) {
      this.outboxSync.retryRefusedWork();
    }
    this.options.onSessionChange(current);
  }

  private handleEvents(events: readonly FeedEvent[]): void {
    this.context.jobCache.applyEvents(events);
    for (const { type, jobId } of events) {
      if (type === 'job_changed') {
        this.outboxSync.retryRefusedWork(jobId);
      }
    }
  }

  private handleCaughtUp(hasGap: boolean): void {
    const queryCache = this.context.queryClient.getQueryCache();
    // The schedule's request also returns the jobs that are not on screen.
    const scheduledJobs = new Set(
      queryCache.findAll({ queryKey: jobKeys.details, type: 'inactive' }),
    );
    scheduledJobs.forEach(query => query.invalidate());
    void refreshQueries(
      queryCache.findAll({
        predicate: query =>
          !scheduledJobs.has(query) &&
          (hasGap ||
            !query.meta?.followsFeed ||
            query.state.status === 'error'),
      }),
    );
    this.sessionTask.schedule();
    this.outboxSync.retryRefusedWork();
    this.outboxSync.sendNow();
  }
}
