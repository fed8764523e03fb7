import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Logger } from '@nestjs/common';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WorkerPool } from '../src/WorkerPool';

const WORKER_SOURCE = `
  export default function runTask({ failsLater }) {
    if (failsLater) setTimeout(() => { throw new Error('Late failure'); }, 100);
    return 'done';
  }`;

test('a thread that fails outside a task is logged and replaced', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'spruceline-worker-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filename = join(directory, 'worker.mjs');
  await writeFile(filename, WORKER_SOURCE);
  const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  // With atomics, an idle thread runs no timers.
  const pool = new WorkerPool({
    filename,
    idleTimeout: 60_000,
    atomics: 'disabled',
  });
  onTestFinished(() => pool.destroy());

  await pool.run({ failsLater: true });

  await expect
    .poll(() => logError.mock.lastCall?.[0])
    .toContain('Late failure');
  expect(await pool.run({ failsLater: false })).toBe('done');
});

test('a task is rejected if its thread cannot load the script', async () => {
  vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  const pool = new WorkerPool({
    filename: join(import.meta.dirname, 'missing.mjs'),
  });
  onTestFinished(() => pool.destroy());

  await expect(pool.run({})).rejects.toMatchObject({
    cause: { code: 'ERR_MODULE_NOT_FOUND' },
  });
});
