/**
 * Returns the delay after `failureCount` consecutive failures. The jitter keeps
 * clients that failed together from retrying together.
 */
export function getBackoffMs(
  failureCount: number,
  initialMs: number,
  maxMs: number,
): number {
  const ceilingMs = Math.min(maxMs, initialMs * 2 ** (failureCount - 1));
  return Math.round(ceilingMs * (0.5 + Math.random() / 2));
}
