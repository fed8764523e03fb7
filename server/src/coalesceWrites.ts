import type { Writable } from 'node:stream';

/** Sends the writes to `stream` of the current event loop turn in one system call. */
export function coalesceWrites(stream: Writable): void {
  if (stream.writableCorked === 0) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
}
