import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Creates a directory that is removed on exit. A bundle in it can resolve packages. */
export function createBuildDirectory(): string {
  const parentDirectory = resolve('node_modules/.cache/spruceline');
  mkdirSync(parentDirectory, { recursive: true });
  const directory = mkdtempSync(join(parentDirectory, 'build-'));
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}
