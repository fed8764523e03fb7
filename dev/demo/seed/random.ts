import { faker } from '@faker-js/faker/locale/base';

/** Restarts the shared generator. The same `key` always gives the same sequence. */
export function seedRandom(key: string): typeof faker {
  faker.seed([...Buffer.from(key)]);
  return faker;
}
