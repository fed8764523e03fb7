import { once } from 'node:events';
import { getJobsTopic } from '@spruceline/contract';
import fc from 'fast-check';
import type { Push } from 'phoenix';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { joinFeed, openSocket } from '../support/feedClient';
import { startTestServer } from '../support/testServer';
import { openRawSocket } from './openRawSocket';

const server = await startTestServer();
const company = await createTestCompany(server);
const contact = company.customerX.user;

async function getCloseCode(frame: string | Buffer) {
  const socket = openRawSocket(server.url, contact.accessToken);
  await once(socket, 'open');
  socket.send(frame);
  const [closeCode] = await once(socket, 'close');
  return closeCode;
}

function getReplyStatus(push: Push) {
  return new Promise(resolve => {
    for (const status of ['ok', 'error', 'timeout'] as const) {
      push.receive(status, () => resolve(status));
    }
  });
}

test('the stock client joins the topic of its company', async () => {
  const feed = await joinFeed(server.url, contact);

  expect(feed.joinSeqs).toEqual([0]);
});

test('a heartbeat is answered', async () => {
  const feed = await joinFeed(server.url, contact);

  await feed.waitForRoundTrip();

  expect(feed.messages.at(-1)).toMatchObject({
    topic: 'phoenix',
    payload: { status: 'ok' },
  });
});

test("joining another company's topic is refused", async () => {
  const otherCompany = await createTestCompany(server);
  const socket = openSocket(server.url, company.admin.accessToken);

  const join = socket.channel(getJobsTopic(otherCompany.id)).join();

  expect(await getReplyStatus(join)).toBe('error');
});

test('an event that a client pushes is refused', async () => {
  const feed = await joinFeed(server.url, company.admin);

  const push = feed.channel.push('task_done', { seq: 1 });

  expect(await getReplyStatus(push)).toBe('error');
});

test.each([
  ['no token', undefined],
  ['an unknown token', 'f'.repeat(64)],
  ['a token that contains NUL', 'a\0b'],
])('a handshake with %s is refused with 401', async (_name, accessToken) => {
  const [error] = await once(openRawSocket(server.url, accessToken), 'error');

  expect(error.message).toBe('Unexpected server response: 401');
});

test.each([
  ['invalid JSON', '[null,'],
  ['null', 'null'],
  ['an object', '{"topic":"phoenix","event":"heartbeat"}'],
  ['too few elements', '[null,"1","phoenix"]'],
  ['a topic that is no string', '[null,"1",{},"phx_join",{}]'],
  ['binary data', Buffer.from([0, 1, 2])],
])('a frame with %s closes the socket with 1007', async (_name, frame) => {
  expect(await getCloseCode(frame)).toBe(1007);
});

test('an oversized frame closes the socket with 1009', async () => {
  expect(await getCloseCode('x'.repeat(5000))).toBe(1009);
});

test('every random frame gets a reply or close code 1007', async () => {
  const element = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('phx_join', 'phx_leave', 'heartbeat', '*', '__proto__'),
    fc.constant(getJobsTopic(company.id)),
  );
  const frames = fc.array(element, { minLength: 4, maxLength: 6 });

  await fc.assert(
    fc.asyncProperty(frames, async frame => {
      const socket = openRawSocket(server.url, contact.accessToken);
      await once(socket, 'open');
      socket.send(JSON.stringify(frame));
      const outcome = await Promise.race([
        once(socket, 'message').then(([data]) => JSON.parse(data)[3]),
        once(socket, 'close').then(([closeCode]) => closeCode),
      ]);
      expect(['phx_reply', 1007]).toContain(outcome);
    }),
    { seed: 1, numRuns: 60 },
  );
});
