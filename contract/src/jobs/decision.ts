import type { ZoneOffset } from '../common/companyTime';
import type { JobProblemCode } from '../problems';
import type { EntryLocation } from './records';

/**
 * The result of a rule. The server persists `patch`; the app merges it into its
 * cached copy while the write is in the outbox.
 */
export type Decision<Patch> =
  | { outcome: 'apply'; patch: Patch }
  | { outcome: 'ignore' }
  | { outcome: 'refuse'; code: JobProblemCode };

/** Who made an entry, where, and when the server received it. */
export interface EntryContext {
  user: { id: string; name: string };
  location: EntryLocation;
  receivedAt: string;
  zoneOffsets: readonly ZoneOffset[];
}
