export function formatClockTime(instant: string | number): string {
  return new Date(instant).toLocaleTimeString([], { timeStyle: 'short' });
}
