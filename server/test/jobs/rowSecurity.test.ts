import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createTestCompany,
  createTestUser,
  type TestUser,
} from '../support/companyFixture';
import {
  completeJob,
  createStartedJob,
  reportIrregularity,
  tickTask,
  uploadImage,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const POLICY_VIOLATION = 'violates row-level security policy';
const JOB_TABLES = [
  'jobs',
  'job_workers',
  'task_entries',
  'irregularities',
  'signatures',
  'images',
];
const INTERNAL_TABLES = [
  'repeats',
  'hand_overs',
  'sync_problems',
  'former_job_workers',
];
const ALL_TABLES = [...JOB_TABLES, ...INTERNAL_TABLES];

const server = await startTestServer();
const company = await createTestCompany(server);
const otherCompany = await createTestCompany(server);
const { admin, cleanerA, cleanerB, customerX, customerY } = company;

const formerWorker = await createTestUser(server, {
  companyId: company.id,
  role: 'cleaner',
  name: 'Chidi Eze',
});
const job = await createStartedJob(company, {
  workerIds: [cleanerA.id, formerWorker.id],
});
await admin.patch(`/jobs/${job.id}`, { workerIds: [cleanerA.id] });
await tickTask(cleanerA, job);
await reportIrregularity(cleanerA, job, { hasPhoto: true });
await uploadImage(
  cleanerA,
  'signature',
  (await completeJob(cleanerA, job)).body.signatureId,
);
const farDate = '2999-01-01';
await admin.post('/repeats', {
  siteId: job.siteId,
  startDate: farDate,
  weekdays: [1],
  intervalWeeks: 1,
  workerIds: [cleanerA.id],
  tasks: job.tasks,
});
await admin.post('/jobs/hand-over', {
  fromWorkerId: cleanerA.id,
  toWorkerId: cleanerB.id,
  from: farDate,
  to: farDate,
});

function querySql(user: TestUser, sql: string, values?: unknown[]) {
  return server.database.runAs(user.actor, transaction =>
    transaction.query(sql, values),
  );
}

/** Resolves to the tables in which the statement returns a row. */
async function listReachedTables(
  user: TestUser,
  createSql: (table: string) => string,
) {
  const tables: string[] = [];
  for (const table of ALL_TABLES) {
    if ((await querySql(user, createSql(table))).length > 0) {
      tables.push(table);
    }
  }
  return tables;
}

const createSelect = (table: string) => `SELECT 1 FROM ${table}`;
const createUpdate = (table: string) =>
  `UPDATE ${table} SET company_id = company_id RETURNING 1`;
const createDelete = (table: string) => `DELETE FROM ${table} RETURNING 1`;

async function insertCopy(user: TestUser, table: string, fields: object = {}) {
  const [source] = await server.queryAsSystem<{ content: object }>(
    `SELECT to_json(source) AS content FROM ${table} source`,
  );
  const id = table === 'hand_overs' ? 99 : randomUUID();
  return querySql(
    user,
    `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_record(null::${table}, $1)`,
    [{ ...source!.content, id, ...fields }],
  );
}

describe.each<[string, TestUser]>([
  ['an unassigned cleaner', cleanerB],
  ['another customer', customerY.user],
  ["another company's admin", otherCompany.admin],
])('%s', (_name, user) => {
  test('reads no row', async () => {
    expect(await listReachedTables(user, createSelect)).toEqual([]);
  });

  test('updates and deletes no row', async () => {
    expect(await listReachedTables(user, createUpdate)).toEqual([]);
    expect(await listReachedTables(user, createDelete)).toEqual([]);
  });

  test.each(ALL_TABLES)('cannot insert into %s', async table => {
    const authorFields = {
      user_id: user.id,
      reported_by: user.id,
      collected_by: user.id,
    };

    await expect(insertCopy(user, table, authorFields)).rejects.toThrow(
      POLICY_VIOLATION,
    );
  });

  test('reads no task with actor.job_ids set to the job', async () => {
    const rows = await server.database.runAs(user.actor, async transaction => {
      await transaction.query(`SELECT set_config('actor.job_ids', $1, true)`, [
        job.id,
      ]);
      return transaction.query('SELECT 1 FROM task_entries');
    });

    expect(rows).toEqual([]);
  });
});

test('the admin reads every table', async () => {
  expect(await listReachedTables(admin, createSelect)).toEqual(ALL_TABLES);
});

test('a former worker reads nothing of the job', async () => {
  expect(await listReachedTables(formerWorker, createSelect)).toEqual([
    'former_job_workers',
  ]);
});

describe("the job's customer", () => {
  const { user } = customerX;

  test('reads the job and none of the internal tables', async () => {
    expect(await listReachedTables(user, createSelect)).toEqual(JOB_TABLES);
  });

  test('updates and deletes no row', async () => {
    expect(await listReachedTables(user, createUpdate)).toEqual([]);
    expect(await listReachedTables(user, createDelete)).toEqual([]);
  });

  test.each(ALL_TABLES)('cannot insert into %s', async table => {
    const authorFields = {
      user_id: user.id,
      reported_by: user.id,
      collected_by: user.id,
    };

    await expect(insertCopy(user, table, authorFields)).rejects.toThrow(
      POLICY_VIOLATION,
    );
  });
});

describe('the assigned cleaner', () => {
  test('updates only the job and its entries', async () => {
    expect(await listReachedTables(cleanerA, createUpdate)).toEqual([
      'jobs',
      'task_entries',
      'irregularities',
      'signatures',
      'sync_problems',
    ]);
  });

  test.each(JOB_TABLES)('deletes no row of %s', async table => {
    expect(await querySql(cleanerA, createDelete(table))).toEqual([]);
  });

  test.each(['jobs', 'job_workers', 'task_entries', 'repeats'])(
    'cannot insert into %s',
    async table => {
      await expect(insertCopy(cleanerA, table)).rejects.toThrow(
        POLICY_VIOLATION,
      );
    },
  );

  test("cannot report in another worker's name", async () => {
    await expect(
      insertCopy(cleanerA, 'irregularities', { reported_by: cleanerB.id }),
    ).rejects.toThrow(POLICY_VIOLATION);
  });
});
