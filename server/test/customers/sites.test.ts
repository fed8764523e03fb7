import type { Area } from '@spruceline/contract';
import { describe, expect, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { installStarterTemplates } from '../../src/features/customers/templates/starterTemplates';
import { createTestCompany } from '../support/companyFixture';
import { planJob } from '../support/jobFixture';
import { startTestServer } from '../support/testServer';
import { createAdmin, createRecord } from './support';

const server = await startTestServer();

describe('a site', () => {
  test('needs both coordinates or neither', async () => {
    const { admin, customerX } = await createTestCompany(server);
    expect(
      (await admin.patch(`/sites/${customerX.site.id}`, { lat: null })).status,
    ).toBe(400);
  });

  test('never changes its customer', async () => {
    const { admin, customerX, customerY } = await createTestCompany(server);
    expect(
      (
        await admin.patch(`/sites/${customerX.site.id}`, {
          customerId: customerY.id,
        })
      ).status,
    ).toBe(400);
  });

  test("cannot take the id of another customer's site", async () => {
    const { admin, customerX, customerY } = await createTestCompany(server);
    const { body } = await admin.post('/sites', {
      id: customerX.site.id,
      customerId: customerY.id,
      name: 'Depot',
    });
    expect(body.code).toBe('id_conflict');
  });

  test('with jobs is archived instead of deleted, and its future jobs are cancelled', async () => {
    const company = await createTestCompany(server);
    const { admin, customerX } = company;
    const job = await planJob(company);
    await admin.delete(`/sites/${customerX.site.id}`);
    expect((await admin.get(`/sites/${customerX.site.id}`)).body.archived).toBe(
      true,
    );
    expect((await admin.get(`/jobs/${job.id}`)).body.status).toBe('cancelled');
  });
});

describe('a site with no position', () => {
  const position = { lat: 52.5201, lng: 13.4051 };

  async function startJobAt(accuracy: number) {
    const company = await createTestCompany(server);
    const { admin, cleanerA, customerX } = company;
    await admin.patch(`/sites/${customerX.site.id}`, { lat: null, lng: null });
    const job = await planJob(company);
    await cleanerA.post(`/jobs/${job.id}/start`, {
      at: new Date().toISOString(),
      ...position,
      accuracy,
    });
    const { body: summary } = await admin.get(
      `/customers/${customerX.id}/summary`,
    );
    return { ...company, job, lastStart: summary.sites[0].lastStart };
  }

  test('is offered the position where its last job was started', async () => {
    expect((await startJobAt(12)).lastStart).toMatchObject(position);
  });

  test('is not offered an inaccurate position', async () => {
    expect((await startJobAt(400)).lastStart).toBeNull();
  });

  test('has its missing addresses filled in once it gets one', async () => {
    const { admin, customerX, job } = await startJobAt(12);
    await admin.patch(`/sites/${customerX.site.id}`, position);
    await expect
      .poll(async () => (await admin.get(`/jobs/${job.id}`)).body.address)
      .toBe('12 Quay Street');
  });
});

describe('areas', () => {
  test('that a new order omits follow the listed ones', async () => {
    const { admin, customerX } = await createTestCompany(server);
    const siteId = customerX.site.id;
    await createRecord(admin, '/areas', {
      siteId,
      name: 'Hall',
      type: 'corridor',
    });
    const areaIds = customerX.areas.map(area => area.id).reverse();
    const { body } = await admin.patch(`/sites/${siteId}/area-order`, {
      areaIds,
    });
    expect(body.areas.map((area: Area) => area.name)).toEqual([
      'Toilets',
      'Kitchen',
      'Hall',
    ]);
  });

  test('are archived if a job used them, and else deleted', async () => {
    const company = await createTestCompany(server);
    const { admin, customerX } = company;
    await planJob(company);
    const unusedArea = await createRecord(admin, '/areas', {
      siteId: customerX.site.id,
      name: 'Hall',
      type: 'corridor',
    });
    for (const area of [customerX.areas[0], unusedArea]) {
      await admin.delete(`/areas/${area.id}`);
    }
    const { body } = await admin.get(`/areas?siteId=${customerX.site.id}`);
    expect(body.items).toMatchObject([
      { name: 'Kitchen', archived: true },
      { name: 'Toilets', archived: false },
    ]);
  });

  test('can change their default tasks without changing a planned job', async () => {
    const company = await createTestCompany(server);
    const job = await planJob(company);
    const { body } = await company.admin.patch(
      `/areas/${company.customerX.areas[0]!.id}`,
      { defaultTasks: ['Descale "the" {kettle}'] },
    );
    expect(body.defaultTasks).toEqual(['Descale "the" {kettle}']);
    expect((await company.admin.get(`/jobs/${job.id}`)).body.tasks).toEqual(
      job.tasks,
    );
  });
});

describe('task templates', () => {
  const template = {
    name: 'Deep clean',
    areaType: 'kitchen',
    tasks: ['Descale the kettle'],
  };

  test("start with one for each area type, in the company's language", async () => {
    const admin = await createAdmin(server);
    await server.database.runAs(SYSTEM_ACTOR, transaction =>
      installStarterTemplates(transaction, admin.companyId, 'de'),
    );
    const { items } = (await admin.get('/task-templates')).body;
    expect(items).toHaveLength(6);
    expect(items).toContainEqual(
      expect.objectContaining({ areaType: 'kitchen', name: 'Küche' }),
    );
  });

  test('can be edited', async () => {
    const admin = await createAdmin(server);
    const { id } = await createRecord(admin, '/task-templates', template);
    expect(
      (await admin.patch(`/task-templates/${id}`, { tasks: ['Mop'] })).body,
    ).toEqual({ ...template, id, tasks: ['Mop'] });
  });

  test('can be deleted', async () => {
    const admin = await createAdmin(server);
    const { id } = await createRecord(admin, '/task-templates', template);
    await admin.delete(`/task-templates/${id}`);
    expect((await admin.get('/task-templates')).body.items).toEqual([]);
  });
});
