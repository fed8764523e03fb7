import { createServer } from '../../server/src/createServer';
import { ConfigurationError, readSettings } from '../../server/src/settings';
import { seedDemoData } from '../demo/seedDemoData';
import { createStandInAdapters } from './standInAdapters';

// The launcher forks this entry. Its channel closes however the launcher ends.
process.on('disconnect', () => process.exit(0));

try {
  const settings = readSettings(process.env);
  const { app } = await createServer(settings, createStandInAdapters(settings));
  await seedDemoData(app);
  process.send?.('listening');
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}
