import pg from 'pg';

const UTC_MILLISECONDS = /^(\d{4}-\d\d-\d\d) ([\d:]{8})\.?(\d{0,3})\+00$/;

const parseDate: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** Converts a timestamptz to ISO 8601. The usual form skips Date, which is several times slower. */
export function parseInstant(text: string): string {
  const match = UTC_MILLISECONDS.exec(text);
  return match === null
    ? parseDate(text).toISOString()
    : `${match[1]}T${match[2]}.${match[3]?.padEnd(3, '0')}Z`;
}
