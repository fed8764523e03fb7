import { resolve } from 'node:path';
import { createNominatimGeocoder } from './adapters/nominatim';
import { createSmtpMailer } from './adapters/smtp';
import { createServer } from './createServer';
import { ConfigurationError, readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const server = await createServer(settings, {
    mailer: createSmtpMailer(settings),
    geocoder: createNominatimGeocoder(settings),
    workerDirectory: import.meta.dirname,
    webDirectory: resolve(import.meta.dirname, '../web'),
  });
  console.log(`Spruceline is listening on ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
