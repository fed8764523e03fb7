import { isAbsolute, resolve } from 'node:path';
import { defineConfig } from 'rolldown';

const serverDirectory = import.meta.dirname;

/** Packages load from node_modules at run time; the contract has no build and is inlined. */
function isExternalModule(id: string): boolean {
  return (
    !id.startsWith('.') &&
    !isAbsolute(id) &&
    !/^(\0|@spruceline\/|@oxc-project\/runtime)/.test(id)
  );
}

export default defineConfig({
  input: {
    main: resolve(serverDirectory, 'src/main.ts'),
    operator: resolve(serverDirectory, 'src/operator/main.ts'),
    // Worker threads load their script from `Adapters.workerDirectory`.
    importWorker: resolve(
      serverDirectory,
      'src/features/customers/import/importWorker.ts',
    ),
    pdfWorker: resolve(
      serverDirectory,
      'src/features/proofs/pdf/pdfWorker.tsx',
    ),
  },
  platform: 'node',
  tsconfig: resolve(serverDirectory, 'tsconfig.json'),
  external: isExternalModule,
  output: {
    dir: resolve(serverDirectory, '../dist/server'),
    entryFileNames: '[name].mjs',
    chunkFileNames: '[name]-[hash].mjs',
    sourcemap: true,
    cleanDir: true,
  },
});
