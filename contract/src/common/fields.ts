import * as z from 'zod';
import { LIMITS } from './limits';

// PostgreSQL rejects NUL and unpaired surrogates. With the `u` flag, the
// surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

// zod's default pattern rejects valid addresses such as r&d@ and IDN domains.
const EMAIL_PATTERN =
  /^[^\s@,;:<>()[\]"\\]+@(?:[^\s@,;:<>()[\]"\\./]+\.)+[^\s@,;:<>()[\]"\\./]{2,}$/;

function hasSupportedYear(value: string): boolean {
  return value >= '1900' && value < '3000';
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine(value => !UNSTORABLE_CHARACTER.test(value), {
      error: 'Must not contain NUL or an unpaired surrogate',
      params: { code: 'invalid_characters' },
    });
}

export const idSchema = z.guid().toLowerCase();

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);

export const notesSchema = createTextSchema(LIMITS.notesLength);

/** An e-mail address or the empty string. */
export const optionalEmailSchema = createTextSchema(254)
  .toLowerCase()
  .refine(value => value === '' || EMAIL_PATTERN.test(value), {
    error: 'Must be an e-mail address',
    params: { code: 'invalid_email' },
  });

export const emailSchema = optionalEmailSchema.min(1);

/** A calendar day, YYYY-MM-DD. */
export const dateSchema = z.iso
  .date({ abort: true })
  .refine(hasSupportedYear, 'Year must be between 1900 and 2999');

/** Normalised to UTC with milliseconds, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, 'Year must be between 1900 and 2999')
  .overwrite(value => new Date(value).toISOString());

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

/** Rejects an object whose `from` is later than its `to`. */
export const dateOrderCheck = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => from === undefined || to === undefined || from <= to,
  {
    path: ['to'],
    error: 'Must not be earlier than `from`',
    params: { code: 'backwards_range' },
  },
);
