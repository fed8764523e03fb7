import { LIMITS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('GET /health answers 200 when the database is reachable', async () => {
  expect(await server.anonymous.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('an unknown route answers with a problem document', async () => {
  const response = await server.anonymous.get('/unknown');

  expect(response.headers.get('content-type')).toContain(
    'application/problem+json',
  );
  expect(response.body).toMatchObject({ status: 404, code: 'not_found' });
});

test('a malformed URL answers 400', async () => {
  const response = await server.anonymous.get('/health/%E0%A4%A');

  expect(response.body).toMatchObject({
    status: 400,
    code: 'malformed_request',
  });
});

test('a JSON body over the limit answers 413 and names the limit', async () => {
  const response = await server.anonymous.post('/auth/login', {
    email: 'x'.repeat(LIMITS.jsonBodyBytes),
  });

  expect(response.body).toMatchObject({
    status: 413,
    detail: expect.stringContaining('1 MB'),
  });
});

test('every route declares its roles or is public', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const operations = Object.values<object>(paths).flatMap(methods =>
    Object.values(methods),
  );

  expect(operations).not.toHaveLength(0);
  expect(operations.filter(operation => !operation['x-access'])).toEqual([]);
});
