import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createNominatimGeocoder } from '../../src/adapters/nominatim';
import { createSmtpMailer } from '../../src/adapters/smtp';
import { createTestCompany } from '../support/companyFixture';
import { joinFeed } from '../support/feedClient';
import {
  completeJob,
  planJob,
  reportIrregularity,
  requireSuccess,
  startJob,
  tickTask,
} from '../support/jobFixture';
import { startTestServer } from '../support/testServer';

/** A loopback server that accepts connections and never answers. */
async function startUnresponsiveServer() {
  const sockets: Socket[] = [];
  const listener = createServer(socket => sockets.push(socket)).listen(
    0,
    '127.0.0.1',
  );
  await once(listener, 'listening');
  return {
    sockets,
    address: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close() {
      sockets.forEach(socket => socket.destroy());
      listener.close();
    },
  };
}

const mailServer = await startUnresponsiveServer();
const geocoderServer = await startUnresponsiveServer();
const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: `smtp://${mailServer.address}`,
    mailFrom: 'no-reply@example.com',
  }),
  geocoder: createNominatimGeocoder({
    nominatimUrl: `http://${geocoderServer.address}`,
  }),
});

test('a job reaches its customer while the mail server and the geocoder hang', async () => {
  onTestFinished(mailServer.close);
  onTestFinished(geocoderServer.close);
  const company = await createTestCompany(server);
  const job = await planJob(company);
  const feed = await joinFeed(server.url, company.customerX.user);

  await requireSuccess(
    startJob(company.cleanerA, job, { lat: 48.1, lng: 11.5 }),
  );
  await requireSuccess(
    reportIrregularity(company.cleanerA, job, { severity: 'high' }),
  );
  await expect.poll(() => mailServer.sockets).not.toHaveLength(0);
  await expect.poll(() => geocoderServer.sockets).not.toHaveLength(0);
  await requireSuccess(
    server.anonymous.post('/auth/code', { email: company.admin.email }),
  );
  await requireSuccess(tickTask(company.cleanerA, job));
  await requireSuccess(completeJob(company.cleanerA, job));

  expect((await feed.waitForEvents(4)).map(event => event.type)).toEqual([
    'job_started',
    'irregularity_created',
    'task_done',
    'job_completed',
  ]);
});
