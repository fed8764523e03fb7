import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import type WebSocket from 'ws';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import { openRawSocket } from './openRawSocket';

const PING_INTERVAL_MS = 30_000;
const ABNORMAL_CLOSURE = 1006;

// The gateway starts its interval with the server.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await startTestServer();
const { admin } = await createTestCompany(server);

async function connectSocket(autoPong: boolean) {
  const socket = openRawSocket(server.url, admin.accessToken, { autoPong });
  await once(socket, 'open');
  return socket;
}

/** The reply shows that the server has read every earlier frame. */
async function sendHeartbeat(socket: WebSocket) {
  socket.send(JSON.stringify([null, '1', 'phoenix', 'heartbeat', {}]));
  const [reply] = await once(socket, 'message');
  return JSON.parse(reply).at(-1).status;
}

async function advanceToPing(socket: WebSocket) {
  await sendHeartbeat(socket);
  vi.advanceTimersByTime(PING_INTERVAL_MS);
  await once(socket, 'ping');
}

test('a socket that answers no ping is dropped at the next interval', async () => {
  const socket = await connectSocket(false);
  await advanceToPing(socket);

  vi.advanceTimersByTime(PING_INTERVAL_MS);

  const [closeCode] = await once(socket, 'close');
  expect(closeCode).toBe(ABNORMAL_CLOSURE);
});

test('a socket that answers pings stays open', async () => {
  const socket = await connectSocket(true);

  await advanceToPing(socket);
  await advanceToPing(socket);

  expect(await sendHeartbeat(socket)).toBe('ok');
});
