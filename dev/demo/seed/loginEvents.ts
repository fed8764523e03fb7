import { randomUUID } from 'node:crypto';
import {
  addDays,
  getCompanyDate,
  MINUTE_MS,
  type User,
} from '@spruceline/contract';
import { range } from 'es-toolkit';
import {
  LoginEventEntity,
  UserEntity,
} from '../../../server/src/features/accounts/entities';
import { SITES } from '../content/sites';
import { seedRandom } from './random';
import type { SeedContext } from './SeedContext';
import { toTimestamp } from './toTimestamp';

const LOGIN_COUNT = 6;
const LOGIN_PERIOD_DAYS = 18;

export async function seedLoginEvents(
  { transaction, companyId, now, zoneOffsets }: SeedContext,
  user: Pick<User, 'id' | 'name' | 'role'>,
  deviceName: string,
): Promise<void> {
  const random = seedRandom(user.name);
  const deviceId = randomUUID();
  const dayOffsets = random.helpers.arrayElements(
    range(-LOGIN_PERIOD_DAYS, 0),
    LOGIN_COUNT,
  );
  const events = dayOffsets.map(dayOffset => {
    const date = addDays(getCompanyDate(now, zoneOffsets), dayOffset);
    const timestamp =
      toTimestamp(date, '07:00', zoneOffsets) +
      random.number.int(12 * 60) * MINUTE_MS;
    const site =
      user.role === 'cleaner' ? random.helpers.arrayElement(SITES) : undefined;
    return {
      id: randomUUID(),
      companyId,
      userId: user.id,
      userName: user.name,
      role: user.role,
      method: random.datatype.boolean(0.7)
        ? ('password' as const)
        : ('code' as const),
      at: new Date(timestamp).toISOString(),
      deviceId,
      deviceName,
      lat: site?.lat,
      lng: site?.lng,
      address: site?.address,
    };
  });
  await transaction.manager.insert(LoginEventEntity, events);
  const lastLoginAt = events
    .map(event => event.at)
    .sort()
    .at(-1);
  await transaction.manager.update(UserEntity, user.id, {
    lastLoginAt,
    lastSeenAt: lastLoginAt,
  });
}
