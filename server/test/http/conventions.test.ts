import { LIMITS } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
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

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request without a body may have the content type %s',
  async contentType => {
    const { admin, customerX } = await createTestCompany(server);
    const headers = { 'content-type': contentType };

    const responses = [
      await admin.delete(`/customers/${customerX.id}`, headers),
      await admin.post('/auth/logout', undefined, headers),
    ];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  },
);

test('an edit that is resent after its record was deleted succeeds', async () => {
  const { admin, customerX } = await createTestCompany(server);
  const path = `/customers/${customerX.id}`;
  const headers = { 'idempotency-key': 'edit' };
  await admin.patch(path, { name: 'Finch Group' }, headers);
  await admin.delete(path);

  expect(
    (await admin.patch(path, { name: 'Finch Group' }, headers)).status,
  ).toBe(204);
});

test('every route declares its roles or is public', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const operations = Object.values<object>(paths).flatMap(methods =>
    Object.values(methods),
  );

  expect(operations).not.toHaveLength(0);
  expect(operations.filter(operation => !operation['x-access'])).toEqual([]);
});
