import { parseArgs } from 'node:util';
import { ConfigurationError, readSettings } from '../server/src/settings';
import { getDatabaseUrl } from './database/postgresServer';
import { ApiProcess } from './launcher/ApiProcess';
import { DEFAULT_DATABASE_NAME, prepareDatabase } from './launcher/database';
import { findFreePort, LOOPBACK_HOST, requireFreePort } from './launcher/ports';
import { printWelcome } from './launcher/printWelcome';
import { startWebServer } from './launcher/webServer';
import { startMailCatcher } from './standIns/mailCatcher';

async function startDevelopment(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      database: { type: 'string', default: DEFAULT_DATABASE_NAME },
      reset: { type: 'boolean', default: false },
    },
  });
  const environment = {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(options.database),
  };
  const port = await requireFreePort(readSettings(environment).port);
  await prepareDatabase(options.database, { reset: options.reset });

  const publicUrl = `http://localhost:${port}`;
  const apiPort = await findFreePort();
  const mailCatcher = await startMailCatcher();
  await new ApiProcess({
    ...environment,
    HOST: LOOPBACK_HOST,
    PORT: String(apiPort),
    PUBLIC_URL: publicUrl,
    SMTP_URL: mailCatcher.smtpUrl,
  }).start();
  await startWebServer(port, `http://${LOOPBACK_HOST}:${apiPort}`, mailCatcher);
  printWelcome(publicUrl, options.database);
}

// Everything runs in this process but the API, which exits when its parent does.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit(0));
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
