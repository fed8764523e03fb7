import type { UserActor } from '../../../db/Actor';
import type { Viewer } from '../../jobs/redaction';
import type { RoutedEvent } from './FeedConnection';
import type { Subscriber } from './Subscriber';

/** Subscribers who receive the same events in the same form. */
interface SubscriberGroup {
  viewer: Viewer;
  members: Set<Subscriber>;
}

const ADMIN_GROUP_KEY = 'admin';

function getGroupKey({ role, userId, customerId }: UserActor): string {
  switch (role) {
    case 'admin':
      return ADMIN_GROUP_KEY;
    case 'customer':
      return `customer:${customerId}`;
    case 'cleaner':
      return `cleaner:${userId}`;
  }
}

/** Finds an event's recipients within one company. Mirrors the read policy of feed_events. */
export class SubscriberIndex {
  private readonly groups = new Map<string, SubscriberGroup>();

  get isEmpty(): boolean {
    return this.groups.size === 0;
  }

  listSubscribers(): Subscriber[] {
    return [...this.groups.values()].flatMap(group => [...group.members]);
  }

  addSubscriber(subscriber: Subscriber): void {
    const key = getGroupKey(subscriber.actor);
    const group = this.groups.get(key) ?? {
      viewer: subscriber.actor,
      members: new Set(),
    };
    group.members.add(subscriber);
    this.groups.set(key, group);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const key = getGroupKey(subscriber.actor);
    const members = this.groups.get(key)?.members;
    members?.delete(subscriber);
    if (members?.size === 0) {
      this.groups.delete(key);
    }
  }

  findRecipients(event: RoutedEvent): SubscriberGroup[] {
    switch (event.audience) {
      case 'job':
        return this.getGroups([
          ADMIN_GROUP_KEY,
          `customer:${event.customerId}`,
          ...event.workerIds.map(workerId => `cleaner:${workerId}`),
        ]);
      case 'admins':
        return this.getGroups([ADMIN_GROUP_KEY]);
      case 'recipient':
        return this.listSubscribers()
          .filter(({ actor }) => actor.userId === event.recipientId)
          .map(member => ({
            viewer: member.actor,
            members: new Set([member]),
          }));
    }
  }

  private getGroups(keys: string[]): SubscriberGroup[] {
    return keys.flatMap(key => this.groups.get(key) ?? []);
  }
}
