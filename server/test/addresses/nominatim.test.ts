import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, expect, test, vi } from 'vitest';
import { createNominatimGeocoder } from '../../src/adapters/nominatim';
import { createTestCompany } from '../support/companyFixture';
import {
  changeTasks,
  createStartedJob,
  createTick,
  getJob,
  planJob,
  startJob,
} from '../support/jobFixture';
import { readJobEvents } from '../support/readJobEvents';
import { startTestServer } from '../support/testServer';

const POSITION = { lat: 52.5487, lng: -1.816 };
const ADDRESS = '135 Pilkington Avenue, Birmingham B72 1LH';
const PLACE = {
  place_id: 1620612,
  lat: '52.5487429',
  lon: '-1.8160209',
  place_rank: 30,
  address: {
    house_number: '135',
    road: 'Pilkington Avenue',
    city: 'Birmingham',
    postcode: 'B72 1LH',
    country_code: 'gb',
  },
};

const handleRequest = vi.fn<(response: ServerResponse, url?: string) => void>();
const nominatim = createServer((request, response) =>
  handleRequest(response, request.url),
).listen(0, '127.0.0.1');
await once(nominatim, 'listening');
afterAll(() => nominatim.close().closeAllConnections());

const nominatimUrl = `http://127.0.0.1:${(nominatim.address() as AddressInfo).port}/geo/`;
const server = await startTestServer({
  geocoder: createNominatimGeocoder({ nominatimUrl }),
});
const company = await createTestCompany(server);
const { admin, cleanerA } = company;

function respondWith(body: object, status = 200) {
  handleRequest
    .mockReset()
    .mockImplementation(response =>
      response.writeHead(status).end(JSON.stringify(body)),
    );
}

async function findAddress() {
  return (await admin.post('/geocode/reverse', POSITION)).body.address;
}

test('the request has the documented parameters', async () => {
  respondWith(PLACE);

  expect(await findAddress()).toBe(ADDRESS);
  expect(handleRequest.mock.lastCall?.[1]).toBe(
    '/geo/reverse?lat=52.5487&lon=-1.816&format=jsonv2&layer=address',
  );
});

test("an address follows its country's order", async () => {
  respondWith({
    ...PLACE,
    address: {
      house_number: '12',
      road: 'Torstraße',
      town: 'Bernau',
      postcode: '16321',
      country_code: 'de',
    },
  });

  expect(await findAddress()).toBe('Torstraße 12, 16321 Bernau');
});

test.each([
  ['"nothing found"', { error: 'Unable to geocode' }, 200],
  ['a place 300 m away', { ...PLACE, lat: '52.5514' }, 200],
  ['a district', { ...PLACE, address: { city: 'Birmingham' } }, 200],
  ['a server error', {}, 503],
])('%s gives no address', async (_name, body, status) => {
  respondWith(body, status);

  expect(await findAddress()).toBeNull();
});

test('a start does not wait for Nominatim, and its address follows as an event', async () => {
  const pendingResponse = new Promise<ServerResponse>(resolve =>
    handleRequest.mockReset().mockImplementation(resolve),
  );
  const job = await planJob(company);

  const { body } = await startJob(cleanerA, job, POSITION);
  expect(body).toMatchObject({ status: 'in_progress', address: null });
  (await pendingResponse).end(JSON.stringify(PLACE));

  await expect
    .poll(async () => (await readJobEvents(server, admin, job)).at(-1))
    .toMatchObject({ change: 'address', job: { address: ADDRESS } });
});

test('ticks at one position share one request', async () => {
  respondWith(PLACE);
  const job = await createStartedJob(company);

  await changeTasks(
    cleanerA,
    job,
    job.tasks.map(task => createTick(task, POSITION)),
  );

  await expect
    .poll(async () => (await getJob(admin, job)).tasks)
    .toMatchObject(job.tasks.map(() => ({ address: ADDRESS })));
  expect(handleRequest).toHaveBeenCalledOnce();
});

test('a failed lookup is retried', async () => {
  respondWith(PLACE);
  handleRequest.mockImplementationOnce(response =>
    response.writeHead(503).end(),
  );
  const job = await planJob(company);

  await startJob(cleanerA, job, POSITION);

  await expect
    .poll(async () => (await getJob(admin, job)).address)
    .toBe(ADDRESS);
});
