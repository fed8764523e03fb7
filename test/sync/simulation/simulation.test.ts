import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { createTestCompany } from '../../../server/test/support/companyFixture';
import { startTestServer } from '../../../server/test/support/testServer';
import { startSecondServer } from '../syncFixture';
import { runSimulation } from './runSimulation';
import { generateSteps, type Step } from './steps';

const fixtureServer = await startTestServer();
let instance = await startSecondServer(fixtureServer);
const server = {
  url: instance.url,
  async restart() {
    await instance.close();
    instance = await startSecondServer(fixtureServer);
    server.url = instance.url;
  },
};
afterAll(() => instance.close());

async function expectNothingLostOrDoubled(steps: Step[]) {
  const { admin, cleanerA, cleanerB, customerX, today } =
    await createTestCompany(fixtureServer);
  const result = await runSimulation(
    server,
    {
      admin,
      users: [cleanerA, cleanerB, customerX.user],
      siteId: customerX.site.id,
      areaIds: [customerX.areas[0].id],
      today,
    },
    steps,
  );
  expect(result).toMatchObject({ lost: 0, doubled: 0, disagreement: null });
  expect(result.applied + result.failed).toBeGreaterThan(0);
}

test.each(range(1, 13))(
  'seed %i loses and doubles nothing, and all clients agree',
  seed => expectNothingLostOrDoubled(generateSteps(seed)),
);

test('a server restart in the middle of a run loses and doubles nothing', () =>
  expectNothingLostOrDoubled(
    generateSteps(13).toSpliced(15, 0, { type: 'restart_server' }),
  ));
