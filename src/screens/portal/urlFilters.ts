import { FEED_KINDS, type FeedFilter } from '../../data/portal/useFeed';
import type { DateRange } from '../../types/DateRange';

// The contract's schemas would add zod to a customer's download.
const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^2\d{3}-\d{2}-\d{2}$/;

function isDate(value: string): boolean {
  return (
    DATE_PATTERN.test(value) && new Date(value).toJSON()?.startsWith(value)
  );
}

/** A malformed filter in a URL is ignored. */
export function parseId(value: string | undefined): string | undefined {
  return value && ID_PATTERN.test(value) ? value : undefined;
}

export function parseDateRange({
  from = '',
  to = '',
}: Partial<DateRange> = {}): DateRange | undefined {
  return isDate(from) && isDate(to) && from <= to ? { from, to } : undefined;
}

export function parseFeedFilter(
  params: { site?: string; kind?: string } = {},
): FeedFilter {
  return {
    siteId: parseId(params.site),
    kind: FEED_KINDS.find(kind => kind === params.kind) ?? 'all',
  };
}
