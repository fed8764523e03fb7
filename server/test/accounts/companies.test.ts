import { expect, test } from 'vitest';
import { createTestCompany } from '../support/companyFixture';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const company = await createTestCompany(server);
const otherCompany = await createTestCompany(server);
const path = `/companies/${company.id}`;

test("the list holds the user's own company only", async () => {
  expect((await company.cleanerA.get('/companies')).body.items).toMatchObject([
    { id: company.id },
  ]);
});

test('an admin changes the name and the time zone', async () => {
  const { body } = await company.admin.patch(path, {
    name: 'Clearview Ltd',
    timeZone: 'Asia/Kolkata',
  });

  expect(body).toMatchObject({
    name: 'Clearview Ltd',
    zoneOffsets: [{ offsetMinutes: 330 }],
  });
});

test.each(['Mars/Olympus', '+01:00', 'CEST'])(
  'the time zone %s is refused',
  async timeZone => {
    expect(
      (await company.admin.patch(path, { timeZone })).body.errors,
    ).toMatchObject([{ field: 'timeZone' }]);
  },
);

test('the list of time zones has current names', async () => {
  const { timeZones } = (await company.admin.get('/time-zones')).body;

  expect(timeZones).toEqual(
    expect.arrayContaining(['Europe/Berlin', 'Asia/Kolkata', 'UTC']),
  );
});

test('an admin cannot set the subscription', async () => {
  const response = await company.admin.patch(path, {
    subscriptionUntil: '2999-01-01T00:00:00Z',
  });

  expect(response.status).toBe(400);
});

test("only the company's admins change it", async () => {
  expect((await otherCompany.admin.patch(path, { name: 'Taken' })).status).toBe(
    404,
  );
  expect((await company.cleanerA.patch(path, { name: 'Taken' })).status).toBe(
    403,
  );
});
