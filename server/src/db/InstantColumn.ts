import { Column } from 'typeorm';

/** A timestamptz column whose property is an ISO 8601 string, as in the contract. */
export function InstantColumn(): PropertyDecorator {
  return Column('timestamptz', {
    transformer: {
      from: (value: Date | null) => value?.toISOString() ?? null,
      to: (value: unknown) => value,
    },
  });
}
