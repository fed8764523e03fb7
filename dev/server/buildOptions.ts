import { resolve } from 'node:path';
import type { RolldownOptions } from 'rolldown';
import serverConfig from '../../server/rolldown.config';

/** The production build with `entryPath` in place of the production entry. */
export function createServerBuildOptions(
  entryPath: string,
  outputDirectory: string,
): RolldownOptions {
  return {
    ...serverConfig,
    input: { ...(serverConfig.input as object), main: resolve(entryPath) },
    // Cleaning on a rebuild would delete the files of a server that is starting.
    output: { ...serverConfig.output, dir: outputDirectory, cleanDir: false },
  };
}
