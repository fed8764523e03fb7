import { randomUUID } from 'node:crypto';
import { LIMITS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient';
import { createTestCompany } from '../support/companyFixture';
import { createImage, createTick } from '../support/jobFixture';
import { startProductionProcess } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';
import { replaceValue, sendSample } from './operations';
import { createSampleRecords } from './sampleRecords';
import { createSampleRequests } from './sampleRequests';

const server = await startTestServer();
const company = await createTestCompany(server);
const records = await createSampleRecords(company);
const limitedProcess = await startProductionProcess(server.databaseUrl, {
  NODE_OPTIONS: '--max-old-space-size=512',
});
afterAll(() => limitedProcess.stop());

function createFile(content: string | Uint8Array) {
  return new File([content], 'file');
}

function createTasks(count: number) {
  return range(count).map(() => ({
    id: randomUUID(),
    areaId: records.areaId,
    label: 'Dust',
  }));
}

test.each<[string, string, string, () => unknown]>([
  [
    'POST /customers',
    'body.notes',
    '1 MB',
    () => 'x'.repeat(LIMITS.jsonBodyBytes),
  ],
  [
    'POST /customers',
    'body.name',
    '200',
    () => 'x'.repeat(LIMITS.nameLength + 1),
  ],
  [
    'POST /customers',
    'body.notes',
    '5000',
    () => 'x'.repeat(LIMITS.notesLength + 1),
  ],
  [
    'POST /jobs',
    'body.tasks',
    '1000',
    () => createTasks(LIMITS.tasksPerJob + 1),
  ],
  [
    'POST /jobs',
    'body.tasks.0.label',
    '200',
    () => 'x'.repeat(LIMITS.nameLength + 1),
  ],
  [
    'PATCH /jobs/{id}/task-entries',
    'body.changes',
    '200',
    () =>
      range(LIMITS.taskChangesPerRequest + 1).map(() =>
        createTick({ id: records.taskId }),
      ),
  ],
  ['GET /jobs', 'query.limit', '200', () => LIMITS.pageSize + 1],
  ['GET /reports/minutes', 'query.from', '2 years', () => '2000-01-01'],
  [
    'POST /uploads',
    'form.file',
    '20 MB',
    () => createFile(new Uint8Array(LIMITS.imageBytes + 1)),
  ],
  [
    'POST /uploads',
    'form.file',
    '60 megapixels',
    async () => createFile(await createImage(8000, 7501).png().toBuffer()),
  ],
  [
    'POST /customers/import',
    'form.file',
    '10 MB',
    () => createFile('x'.repeat(LIMITS.importBytes + 1)),
  ],
  [
    'POST /customers/import',
    'form.file',
    '100 MB',
    () =>
      createFile(
        zipSync(
          { 'a.xml': new Uint8Array(LIMITS.importUnpackedBytes + 1) },
          { level: 1 },
        ),
      ),
  ],
  [
    'POST /customers/import',
    'form.file',
    '20,000 rows',
    () => createFile(`Name,Phone\n${'a,1\n'.repeat(2_000_000)}`),
  ],
])(
  '%s refuses %s past %s under a 512 MB heap',
  async (route, field, limit, createValue) => {
    const request = replaceValue(
      createSampleRequests(records)[route]!,
      field.split('.'),
      await createValue(),
    );
    const user = route === 'POST /uploads' ? company.cleanerA : company.admin;
    const client = createApiClient(limitedProcess.url, user.accessToken);

    const { status, body } = await sendSample(client, route, request);

    expect([400, 413]).toContain(status);
    expect(body.detail).toContain(limit);
  },
);
