import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import {
  getTypicalUser,
  listOperations,
  listValues,
  replaceValue,
  sendSample,
} from './operations';
import { createSampleRecords } from './sampleRecords';
import { createSampleRequests } from './sampleRequests';

const SEED = 20270108;
const RANDOM_VALUES_PER_FIELD = 4;

function encodeCursor(sortKey: unknown) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

// Values of the right type that PostgreSQL or Date rejects.
const BOUNDARY_NUMBERS = [-1, 0.5, 1e-320, 2 ** 31, 1e308];
const BOUNDARY_STRINGS = [
  '',
  'a\0b',
  '\ud83d',
  "'%\\",
  '0000-01-01',
  '2999-12-31',
  '2999-12-31T23:59:59-23:59',
];
const BOUNDARY_CURSORS = [
  1e308,
  2 ** 40,
  -1,
  ['\0', '\0'],
  [2 ** 53, 1],
  {},
].map(encodeCursor);

const server = await startTestServer();
const operations = await listOperations(server);
const company = await createTestCompany(server);
const samples = createSampleRequests(await createSampleRecords(company));

function listBoundaryValues(path: string[], validValue: unknown): unknown[] {
  if (path[0] === 'query') {
    return path[1] === 'cursor'
      ? BOUNDARY_CURSORS
      : [...BOUNDARY_NUMBERS, ...BOUNDARY_STRINGS];
  }
  if (Array.isArray(validValue)) {
    return [[], [...validValue, ...validValue]];
  }
  if (validValue instanceof Blob) {
    return [
      new Blob([]),
      validValue.slice(0, Math.floor(validValue.size / 2)),
      new Blob(['PK\x03\x04\0']),
    ];
  }
  return typeof validValue === 'number'
    ? [null, ...BOUNDARY_NUMBERS]
    : [null, ...BOUNDARY_STRINGS];
}

function listFields({ route, queryNames }: (typeof operations)[number]) {
  const { pathId, body, form } = samples[route]!;
  return [
    ...listValues({ ...(pathId && { pathId }), ...(body && { body }) }),
    ...listValues(form, ['form']),
    ...queryNames.map(name => ({ path: ['query', name], value: '' })),
  ];
}

test.each(operations.filter(operation => listFields(operation).length > 0))(
  '$route answers a malformed value in any field without a 5xx',
  async operation => {
    const { route, roles } = operation;
    const isRead = route.startsWith('GET');
    const ownCompany = isRead ? company : await createTestCompany(server);
    const sample = (
      isRead
        ? samples
        : createSampleRequests(await createSampleRecords(ownCompany))
    )[route]!;
    const failures: string[] = [];

    for (const [index, { path, value: validValue }] of listFields(
      operation,
    ).entries()) {
      const arbitrary =
        path[0] === 'pathId'
          ? fc.string()
          : fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });
      const randomValues = fc.sample<unknown>(arbitrary, {
        seed: SEED + index,
        numRuns: RANDOM_VALUES_PER_FIELD,
      });
      for (const value of [
        ...listBoundaryValues(path, validValue),
        ...randomValues,
      ]) {
        const { status } = await sendSample(
          getTypicalUser(ownCompany, route, roles),
          route,
          replaceValue(sample, path, value),
        );
        if (status >= 500) {
          failures.push(`${path.join('.')} = ${JSON.stringify(value)}`);
        }
      }
    }

    expect(failures).toEqual([]);
  },
);

test.each([
  ['truncated JSON', 'application/json', '{"name":', 400],
  ['an empty JSON body', 'application/json', '', 400],
  [
    'deeply nested JSON',
    'application/json',
    `{"name":${'['.repeat(200_000)}${']'.repeat(200_000)}}`,
    400,
  ],
  ['a __proto__ key', 'application/json', '{"__proto__":{"name":"a"}}', 400],
  ['XML', 'application/xml', '<name/>', 415],
])(
  '%s is refused with a problem document',
  async (_name, contentType, body, status) => {
    const response = await fetch(`${server.url}/customers`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${company.admin.accessToken}`,
        'content-type': contentType,
      },
      body,
    });

    expect(await response.json()).toMatchObject({ status });
  },
);

test.each(
  ['/uploads', '/customers/import'].flatMap(path => [
    [path, 'multipart/form-data', 'no boundary'],
    [
      path,
      'multipart/form-data; boundary=b',
      '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ntruncated',
    ],
    [path, 'application/json', '{}'],
  ]),
)('POST %s refuses a malformed %s body', async (path, contentType, body) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${company.admin.accessToken}`,
      'content-type': contentType,
    },
    body,
  });

  expect([400, 415]).toContain(response.status);
});
