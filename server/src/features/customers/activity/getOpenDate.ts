import { getEarliestOpenDate } from '@spruceline/contract';
import type { UserActor } from '../../../db/Actor';
import { getZoneOffsets } from '../../accounts/zoneOffsets';

/** A scheduled job on or after this date is on Today or ahead. */
export function getOpenDate(actor: UserActor): string {
  return getEarliestOpenDate(Date.now(), getZoneOffsets(actor.timeZone));
}
