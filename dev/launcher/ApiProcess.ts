import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { watch } from 'rolldown';
import { createBuildDirectory } from '../server/buildDirectory';
import { createServerBuildOptions } from '../server/buildOptions';

/** Builds the development server, runs it, and restarts it when its source changes. */
export class ApiProcess {
  private readonly outputDirectory = createBuildDirectory();
  private child?: ChildProcess;
  private hasListened = false;

  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  /** Resolves once the server listens. Exits the process if the first start fails. */
  start(): Promise<void> {
    const watcher = watch(
      createServerBuildOptions('dev/server/main.ts', this.outputDirectory),
    );
    return new Promise(resolve => {
      watcher.on('event', async event => {
        if (event.code === 'BUNDLE_END') {
          await this.restart(resolve);
        } else if (event.code === 'ERROR') {
          console.error(event.error.message);
          this.handleFailure();
        }
      });
    });
  }

  private async restart(onListening: () => void): Promise<void> {
    if (this.child?.connected) {
      this.child.kill();
      await once(this.child, 'exit');
    }
    this.child = fork(join(this.outputDirectory, 'main.mjs'), {
      env: this.environment,
      execArgv: ['--enable-source-maps'],
    });
    this.child.once('message', () => {
      if (this.hasListened) {
        console.log('The server restarted.');
      }
      this.hasListened = true;
      onListening();
    });
    this.child.once('exit', exitCode => {
      if (exitCode) {
        this.handleFailure();
      }
    });
  }

  /** The cause is already printed. */
  private handleFailure(): void {
    if (!this.hasListened) {
      process.exit(1);
    }
    console.error('The server restarts when its source changes.');
  }
}
