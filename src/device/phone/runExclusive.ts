import { Mutex } from 'es-toolkit';

const mutexes = new Map<string, Mutex>();

/** The in-process equivalent of a Web Lock. */
export async function runExclusive<Result>(
  name: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const mutex = mutexes.get(name) ?? new Mutex();
  mutexes.set(name, mutex);
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
