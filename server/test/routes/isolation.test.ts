import { get } from 'es-toolkit/compat';
import { describe, expect, test } from 'vitest';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';
import {
  getTypicalUser,
  getUser,
  listOperations,
  listValues,
  replaceValue,
  ROLES,
  sendSample,
} from './operations';
import { createSampleRecords, type SampleRecords } from './sampleRecords';
import { createSampleRequests } from './sampleRequests';

const ID_OF_CREATED_KIND: Record<string, keyof SampleRecords> = {
  'POST /users': 'contactUserId',
  'POST /customers': 'customerId',
  'POST /contacts': 'contactId',
  'POST /sites': 'siteId',
  'POST /areas': 'areaId',
  'POST /task-templates': 'templateId',
  'POST /jobs': 'scheduledJobId',
  'POST /repeats': 'repeatId',
  'POST /irregularities': 'irregularityId',
  'POST /sync-problems': 'syncProblemId',
};

const server = await startTestServer();
const operations = await listOperations(server);
const company = await createTestCompany(server);
const records = await createSampleRecords(company);
const samples = createSampleRequests(records);

/** Overwrites every name and note in the scope with a marker that responses must not contain. */
async function createForeignScope(
  column: 'company_id' | 'customer_id',
  foreignRecords: SampleRecords,
) {
  const scopeId =
    column === 'company_id'
      ? foreignRecords.companyId
      : foreignRecords.customerId;
  const marker = `Foreign${column}`;
  const columns = await server.queryAsSystem<{
    tableName: string;
    columnName: string;
  }>(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name IN (
       SELECT table_name FROM information_schema.columns WHERE column_name = $1)`,
    [column],
  );
  for (const { tableName, columnName } of columns) {
    if (/(name|label|description|notes)$/.test(columnName)) {
      await server.queryAsSystem(
        `UPDATE ${tableName} SET ${columnName} = $2 WHERE ${column} = $1`,
        [scopeId, marker],
      );
    }
  }
  const selects = [...new Set(columns.map(({ tableName }) => tableName))].map(
    tableName =>
      `SELECT to_jsonb(t) - 'last_used_at' - 'last_seen_at' AS content FROM ${tableName} t WHERE ${column} = $1`,
  );
  const readRows = () =>
    server.queryAsSystem(`${selects.join(' UNION ALL ')} ORDER BY 1`, [
      scopeId,
    ]);
  return { foreignRecords, marker, readRows };
}

const otherCompany = await createForeignScope(
  'company_id',
  await createSampleRecords(await createTestCompany(server)),
);
const otherCustomer = await createForeignScope(
  'customer_id',
  await createSampleRecords(company, company.customerY, company.cleanerB),
);

/** The route's sample with one id replaced by a foreign one, for each id, and with all replaced. */
function createForeignRequests(route: string, foreignRecords: SampleRecords) {
  const sample = samples[route]!;
  const foreignSample = createSampleRequests(foreignRecords)[route]!;
  const ownIds: unknown[] = Object.values(records);
  const requests = listValues(sample)
    .filter(
      ({ path, value }) =>
        ownIds.includes(value) && value !== get(foreignSample, path),
    )
    .map(({ path }) => replaceValue(sample, path, get(foreignSample, path)));
  const createdKind = ID_OF_CREATED_KIND[route];
  return [
    ...requests,
    ...(requests.length > 1 ? [foreignSample] : []),
    ...(createdKind
      ? [replaceValue(sample, ['body', 'id'], foreignRecords[createdKind])]
      : []),
    ...(route.startsWith('GET') && !sample.pathId ? [sample] : []),
  ];
}

async function expectIsolation(
  route: string,
  users: TestUser[],
  { foreignRecords, marker, readRows }: typeof otherCompany,
) {
  const rowsBefore = await readRows();
  for (const user of users) {
    for (const request of createForeignRequests(route, foreignRecords)) {
      const { status, bytes } = await sendSample(user, route, request);
      const description = `${user.role} sent ${JSON.stringify(request)}`;
      const addressesForeignRecord = request.pathId !== samples[route]!.pathId;

      expect(status, description).toBeLessThan(500);
      expect(bytes.toString(), description).not.toContain(marker);
      if (addressesForeignRecord) {
        // A DELETE treats a hidden record as already deleted.
        expect(
          route.startsWith('DELETE') ? [204, 403, 404] : [403, 404],
          description,
        ).toContain(status);
      }
    }
  }
  expect(await readRows()).toEqual(rowsBefore);
}

test('every operation of the OpenAPI document has a sample request', () => {
  expect(Object.keys(samples).sort()).toEqual(
    operations.map(({ route }) => route).sort(),
  );
});

describe.each(operations)('$route', ({ route, roles, isPublic }) => {
  test('accepts its sample request', async () => {
    const isRead = route.startsWith('GET');
    const ownCompany = isRead ? company : await createTestCompany(server);
    const sample = createSampleRequests(
      isRead ? records : await createSampleRecords(ownCompany),
    )[route]!;

    const { status, body } = await sendSample(
      getTypicalUser(ownCompany, route, roles),
      route,
      sample,
    );

    expect(status < 300 ? undefined : body.code, body?.detail).toBe(
      sample.expectedCode,
    );
  });

  if (!isPublic) {
    test('refuses callers without a declared role', async () => {
      const otherRoles = ROLES.filter(role => !roles.includes(role));
      const clients = [
        server.anonymous,
        ...otherRoles.map(role => getUser(company, role)),
      ];

      const responses = await Promise.all(
        clients.map(client => sendSample(client, route, samples[route]!)),
      );

      expect(responses.map(({ status }) => status)).toEqual([
        401,
        ...otherRoles.map(() => 403),
      ]);
    });
  }

  test("neither reveals nor changes another company's records", async () => {
    await expectIsolation(
      route,
      roles.map(role => getUser(company, role)),
      otherCompany,
    );
  });

  test("neither reveals nor changes another customer's records", async () => {
    await expectIsolation(
      route,
      [company.cleanerA, company.customerX.user],
      otherCustomer,
    );
  });
});
