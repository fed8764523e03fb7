import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import fastify from 'fastify';
import {
  createDatabase,
  dropDatabase,
} from '../../../dev/database/postgresServer';
import { findFreePort } from '../../../dev/launcher/ports';
import { createStandInAdapters } from '../../../dev/server/standInAdapters';
import { startMailCatcher } from '../../../dev/standIns/mailCatcher';
import { createServer } from '../../../server/src/createServer';
import { ConfigurationError, readSettings } from '../../../server/src/settings';
import { createProcedures } from './procedures';

// Playwright cannot compile Nest's decorators, so the server runs in this
// process and the tests call its procedures over HTTP.

const databaseName = `spruceline_e2e_${randomBytes(6).toString('hex')}`;

async function startServers(databaseUrl: string) {
  const mailCatcher = await startMailCatcher();
  const port = await findFreePort();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: mailCatcher.smtpUrl,
  });
  const server = await createServer(settings, {
    ...createStandInAdapters(settings),
    webDirectory: resolve(import.meta.dirname, '../web'),
  });
  const procedureServer = fastify();
  const procedures = createProcedures(server, mailCatcher);
  for (const [name, procedure] of Object.entries(procedures)) {
    procedureServer.post(`/${name}`, async request => ({
      result: await procedure(...request.body),
    }));
  }
  process.send({
    E2E_SERVER_URL: server.url,
    E2E_PROCEDURES_URL: await procedureServer.listen({
      host: '127.0.0.1',
      port: 0,
    }),
  });
  return server;
}

try {
  const databaseUrl = await createDatabase(databaseName);
  try {
    const server = await startServers(databaseUrl);
    await new Promise(resolveOnStop => {
      for (const eventName of ['SIGINT', 'SIGTERM', 'disconnect']) {
        process.on(eventName, resolveOnStop);
      }
    });
    await server.close();
  } finally {
    await dropDatabase(databaseName);
  }
  process.exit(0);
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
