import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  subprocess: ChildProcess;
  /** Sends `signal` (SIGTERM by default) and waits for the exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

// Overrides the caller's environment, so the process contacts no outside service.
const LOOPBACK_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  SMTP_URL: '',
  NOMINATIM_URL: '',
};

/** Runs `scriptPath` in a child process and waits until it prints "listening on URL". */
export async function startServerProcess(
  scriptPath: string,
  environment: Record<string, string>,
  nodeOptions: string[] = [],
): Promise<ServerProcess> {
  const subprocess = fork(scriptPath, {
    env: { ...process.env, ...LOOPBACK_ENVIRONMENT, ...environment },
    execArgv: nodeOptions,
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(subprocess, 'exit');

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    subprocess.kill(signal);
    await exit;
  }

  const url = await new Promise<string>((resolve, reject) => {
    subprocess.stdout?.on('data', (chunk: Buffer) => {
      const match = chunk.toString().match(/listening on (\S+)/);
      if (match?.[1]) {
        resolve(match[1]);
      }
    });
    subprocess.once('exit', () =>
      reject(new Error(`${scriptPath} exited before it was listening`)),
    );
  });
  return { url, subprocess, stop };
}
