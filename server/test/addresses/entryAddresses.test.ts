import { addDays } from '@spruceline/contract';
import { expect, test } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/db/Actor';
import { saveAddresses } from '../../src/features/addresses/addressTable';
import { createTestCompany, type TestUser } from '../support/companyFixture';
import {
  completeJob,
  createCompletedJob,
  createStartedJob,
  getJob,
  planJob,
  reportIrregularity,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

const METRES_PER_DEGREE = 111_320;

const server = await startTestServer();
const company = await createTestCompany(server);
const { admin, cleanerA, customerX, customerY } = company;

function createFixNorthOfSite(metres: number) {
  return {
    lat: customerX.site.lat + metres / METRES_PER_DEGREE,
    lng: customerX.site.lng,
  };
}

await server.database.runAs(SYSTEM_ACTOR, transaction =>
  saveAddresses(transaction, [
    { ...createFixNorthOfSite(90), address: '20 Quay Street' },
    { ...createFixNorthOfSite(600), address: '7 Station Road' },
    { lat: 70.0005, lng: 20, address: '56 m north' },
    { lat: 70, lng: 20.001, address: '38 m east' },
  ]),
);

async function tickAndRead(fix: object, reader: TestUser = admin) {
  const job = await createStartedJob(company);
  await tickTask(cleanerA, job, 0, fix);
  return (await getJob(reader, job)).tasks[0];
}

test.each([
  [95, '12 Quay Street', 'at_site'],
  [150, '20 Quay Street', 'at_site'],
  [240, null, 'at_site'],
  [620, '7 Station Road', 'away'],
])(
  'a tick %i m from the site has the address %s',
  async (metres, address, siteProximity) => {
    expect(await tickAndRead(createFixNorthOfSite(metres))).toMatchObject({
      address,
      siteProximity,
    });
  },
);

test('a customer does not get an address away from the site', async () => {
  expect(
    await tickAndRead(createFixNorthOfSite(620), customerX.user),
  ).toMatchObject({ address: null, siteProximity: 'away' });
});

test.each([100, 1e300, null])(
  'a fix with the accuracy %s keeps only its coordinates',
  async accuracy => {
    expect(await tickAndRead({ accuracy })).toMatchObject({
      done: true,
      lat: 52.5201,
      address: null,
      siteProximity: null,
    });
  },
);

test("a start without a fix has no address, not the previous site's", async () => {
  await createCompletedJob(company);
  const job = await planJob(company, { customer: customerY });

  const { body } = await startJob(cleanerA, job, {
    lat: undefined,
    lng: undefined,
    accuracy: undefined,
  });

  expect(body).toMatchObject({
    status: 'in_progress',
    startLat: null,
    address: null,
  });
});

test("a site's first position fills in the addresses of its earlier entries", async () => {
  const otherCompany = await createTestCompany(server);
  const position = { lat: 48.137, lng: 11.575 };
  const sitePath = `/sites/${otherCompany.customerX.site.id}`;
  await otherCompany.admin.patch(sitePath, { lat: null, lng: null });
  const job = await planJob(otherCompany);
  await startJob(otherCompany.cleanerA, job, position);
  await tickTask(otherCompany.cleanerA, job, 0, position);
  await tickTask(otherCompany.cleanerA, job, 1, { ...position, accuracy: 400 });
  await reportIrregularity(otherCompany.cleanerA, job, position);

  await otherCompany.admin.patch(sitePath, position);

  const address = '12 Quay Street';
  await expect
    .poll(() => getJob(otherCompany.customerX.user, job))
    .toMatchObject({
      address,
      irregularities: [{ address }],
      tasks: [{ address }, { address: null }, { done: false }, { done: false }],
    });
});

test('moving a site relocates the entries of a running job, and not those of a signed report', async () => {
  const otherCompany = await createTestCompany(server);
  const { site, user } = otherCompany.customerX;
  const position = { lat: 48.137, lng: 11.575 };
  const signedJob = await createStartedJob(otherCompany);
  await tickTask(otherCompany.cleanerA, signedJob, 0, position);
  await completeJob(otherCompany.cleanerA, signedJob);
  const report = await getJob(user, signedJob);
  // The backfill handles the latest job first, so this one marks its end.
  const runningJob = await planJob(otherCompany, {
    date: addDays(otherCompany.today, -1),
  });
  await startJob(otherCompany.cleanerA, runningJob, position);

  await otherCompany.admin.patch(`/sites/${site.id}`, {
    ...position,
    address: '1 New Road',
  });

  await expect
    .poll(() => getJob(user, runningJob))
    .toMatchObject({ address: '1 New Road' });
  expect(await getJob(user, signedJob)).toEqual(report);
});

test.each([
  ['a site', createFixNorthOfSite(10), '12 Quay Street'],
  [
    'the nearest address in metres, not in degrees',
    { lat: 70, lng: 20 },
    '38 m east',
  ],
  ['nothing at the pole', { lat: 90, lng: 180 }, null],
  ['nothing next to the origin', { lat: 5e-324, lng: 5e-324 }, null],
])('POST /geocode/reverse finds %s', async (_name, position, address) => {
  expect((await admin.post('/geocode/reverse', position)).body).toEqual({
    address,
  });
});

test('POST /geocode/reverse does not reveal a site that the user cannot read', async () => {
  const { lat, lng } = customerY.site;

  expect(
    (await company.cleanerB.post('/geocode/reverse', { lat, lng })).body,
  ).toEqual({ address: null });
});
