import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { build as buildServer } from 'rolldown';
import { build as buildWebApp, mergeConfig } from 'vite';
import { createServerBuildOptions } from '../../../dev/server/buildOptions';
import { createBaseConfig } from '../../../web/viteBase.mjs';

const ENTRY_PATH = 'dev/browser/index.html';

const buildDirectory = process.argv[2];
const webDirectory = join(buildDirectory, 'web');

await buildServer(
  createServerBuildOptions(
    'e2e/support/backend/main.ts',
    join(buildDirectory, 'server'),
  ),
);
await buildWebApp(
  mergeConfig(createBaseConfig('production'), {
    configFile: false,
    logLevel: 'error',
    build: {
      outDir: webDirectory,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: ENTRY_PATH },
    },
  }),
);
renameSync(join(webDirectory, ENTRY_PATH), join(webDirectory, 'index.html'));
