import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createBuildDirectory } from '../../dev/server/buildDirectory';

/** Builds the app and the server, and starts the one server that all tests share. */
export default async function startBackend() {
  const buildDirectory = createBuildDirectory();
  execFileSync(
    process.execPath,
    ['--import=tsx', 'e2e/support/backend/build.mts', buildDirectory],
    { stdio: 'inherit' },
  );
  const backend = fork(join(buildDirectory, 'server/main.mjs'), {
    execArgv: ['--enable-source-maps'],
  });
  const exit = once(backend, 'exit');
  const [environment] = await Promise.race([once(backend, 'message'), exit]);
  if (backend.exitCode !== null) {
    throw new Error(`The test server exited with code ${backend.exitCode}.`);
  }
  Object.assign(process.env, environment, {
    E2E_BUILD_DIRECTORY: buildDirectory,
  });
  return async () => {
    backend.kill();
    await exit;
  };
}
