import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { HOUR_MS } from '@spruceline/contract';
import {
  createTestCompany,
  type TestCompany,
  type TestUser,
} from '../support/companyFixture';
import { PASSWORD, startAccountFixture } from './accountFixture';

const { server, logIn } = await startAccountFixture();
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany(server);
});

async function listStatuses(
  requestCount: number,
  sendRequest: () => ReturnType<TestUser['get']>,
) {
  const statuses: number[] = [];
  for (const index of range(requestCount)) {
    statuses[index] = (await sendRequest()).status;
  }
  return statuses;
}

test('the 21st code request of a day is refused', async () => {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());

  const statuses = await listStatuses(21, () => {
    vi.setSystemTime(Date.now() + HOUR_MS);
    return server.anonymous.post('/auth/code', { email: 'daily@example.com' });
  });

  expect(statuses).toEqual([...Array(20).fill(202), 429]);
});

test('the 11th password change in a row is refused, and the password stays', async () => {
  const { email, post } = company.cleanerA;
  const changePassword = (currentPassword: string) =>
    post('/auth/password', { currentPassword, password: 'another password' });
  await post('/auth/password', { password: PASSWORD });

  expect(await listStatuses(9, () => changePassword('wrong'))).toEqual(
    Array(9).fill(403),
  );
  expect((await changePassword(PASSWORD)).status).toBe(429);
  expect((await logIn({ email, password: PASSWORD })).status).toBe(200);
});

test("the 6th invitation in a row is refused, and a colleague's is not", async () => {
  const resendInvitation = (user: TestUser) =>
    company.admin.post(`/users/${user.id}/invitation`);

  expect(
    await listStatuses(6, () => resendInvitation(company.cleanerA)),
  ).toEqual([202, 202, 202, 202, 202, 429]);
  expect((await resendInvitation(company.cleanerB)).status).toBe(202);
});
