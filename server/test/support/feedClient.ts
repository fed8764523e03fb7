import {
  FEED_EVENT_TYPES,
  type FeedEvent,
  getJobsTopic,
  type JoinResponse,
} from '@spruceline/contract';
import { Socket } from 'phoenix';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { createApiClient } from './apiClient';

interface FeedUser {
  accessToken: string;
  companyId: string;
}

/** Opens the stock Phoenix client. Call inside a test: it disconnects when the test ends. */
export function openSocket(serverUrl: string, accessToken?: string) {
  const socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/socket`, {
    authToken: accessToken,
    transport: WebSocket,
    // Only the server closes a socket during a test.
    heartbeatIntervalMs: 600_000,
  });
  socket.connect();
  onTestFinished(() => socket.disconnect());
  return socket;
}

/** Reads every page of `GET /feed` after `afterSeq`, oldest first. */
export async function readFeed(
  serverUrl: string,
  user: FeedUser,
  afterSeq = 0,
) {
  const api = createApiClient(serverUrl, user.accessToken);
  const events: FeedEvent[] = [];
  let position: string | null = `after=${afterSeq}`;
  while (position !== null) {
    const { status, body } = await api.get(`/feed?limit=200&${position}`);
    expect(status).toBe(200);
    events.push(...body.items);
    position = body.nextCursor && `cursor=${body.nextCursor}`;
  }
  return events;
}

/** Joins the user's company topic with the stock client and records all that arrives. */
export async function joinFeed(serverUrl: string, user: FeedUser) {
  const events: FeedEvent[] = [];
  const messages: unknown[] = [];
  const closeCodes: number[] = [];
  const joinSeqs: number[] = [];
  const socket = openSocket(serverUrl, user.accessToken);
  socket.onMessage(message => void messages.push(message));
  socket.onClose(({ code }) => void closeCodes.push(code));
  const channel = socket.channel(getJobsTopic(user.companyId));
  for (const type of FEED_EVENT_TYPES) {
    channel.on(type, (event: FeedEvent) => void events.push(event));
  }
  await new Promise((resolve, reject) => {
    socket.onError(() => reject(new Error('The handshake was refused')));
    channel
      .join()
      .receive('ok', ({ seq }: JoinResponse) => resolve(joinSeqs.push(seq)))
      .receive('error', reject);
  });

  /** Resolves to the received events once there are at least `eventCount`. */
  async function waitForEvents(eventCount: number) {
    await expect.poll(() => events.length).toBeGreaterThanOrEqual(eventCount);
    return events;
  }

  /** Resolves when all that the server has sent so far has arrived. */
  function waitForRoundTrip() {
    return new Promise(resolve => socket.ping(resolve));
  }

  return {
    socket,
    channel,
    events,
    messages,
    closeCodes,
    joinSeqs,
    waitForEvents,
    waitForRoundTrip,
  };
}
