import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createMemoryDevice } from '../../test/support/createMemoryDevice';
import { ApiClient } from './ApiClient';

const PROBLEM_TYPE = 'application/problem+json';

async function createApi(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { connectivity } = createMemoryDevice();
  return new ApiClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    connectivity,
  });
}

function createApiAnswering(status, contentType, body) {
  return createApi((_, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body),
  );
}

test.each([
  [400, 'problem'],
  [404, 'problem'],
  [408, 'retryable'],
  [429, 'retryable'],
  [500, 'retryable'],
])('a problem with status %i has the kind %s', async (status, kind) => {
  const api = await createApiAnswering(
    status,
    PROBLEM_TYPE,
    JSON.stringify({ status, code: 'any' }),
  );

  await expect(api.get('/jobs')).rejects.toMatchObject({ kind, code: 'any' });
});

test.each([
  [200, 'text/html', '<h1>Guest Wi-Fi</h1>'],
  [200, 'text/html', ''],
  [401, 'text/html', '<h1>Proxy login</h1>'],
  [403, 'application/json', '{"error":"blocked"}'],
  [502, 'text/html', '<h1>Bad gateway</h1>'],
])(
  'a %i of type %s with body %j counts as offline',
  async (status, contentType, body) => {
    const api = await createApiAnswering(status, contentType, body);

    await expect(api.post('/jobs')).rejects.toMatchObject({ kind: 'offline' });
  },
);

test('a request without an answer times out as retryable', async () => {
  const api = await createApi(() => {});

  await expect(api.post('/jobs', {}, { timeoutMs: 50 })).rejects.toMatchObject({
    kind: 'retryable',
    code: 'timeout',
  });
});

test('a login page is not downloaded as a PDF', async () => {
  const api = await createApiAnswering(
    200,
    'text/html',
    '<h1>Guest Wi-Fi</h1>',
  );

  await expect(
    api.download('/report.pdf', 'application/pdf'),
  ).rejects.toMatchObject({ kind: 'offline' });
});

test('a refused download rejects with its problem', async () => {
  const api = await createApiAnswering(
    404,
    PROBLEM_TYPE,
    '{"status":404,"code":"not_found"}',
  );

  await expect(
    api.download('/report.pdf', 'application/pdf'),
  ).rejects.toMatchObject({ code: 'not_found' });
});
