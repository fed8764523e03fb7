import { LIMITS } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { FileQueue } from '../../src/http/FileQueue';

const largestImage = Buffer.alloc(LIMITS.imageBytes);

function processImages(
  queue: FileQueue,
  imageCount: number,
  work: () => Promise<void>,
) {
  return Promise.allSettled(
    range(imageCount).map(() => queue.processFile(largestImage, work)),
  );
}

test('a file beyond 100 MB of queued files is refused with the limit', async () => {
  const results = await processImages(
    new FileQueue({ concurrency: 1 }),
    6,
    () => Promise.resolve(),
  );

  expect(results.slice(4)).toMatchObject([
    { status: 'fulfilled' },
    {
      reason: {
        problem: { status: 429, detail: expect.stringContaining('100 MB') },
      },
    },
  ]);
});

test('files that failed no longer count toward the limit', async () => {
  const queue = new FileQueue({ concurrency: 1 });
  await processImages(queue, 5, () => Promise.reject(new Error('Invalid')));

  expect(await queue.processFile(largestImage, async () => 'done')).toBe(
    'done',
  );
});
