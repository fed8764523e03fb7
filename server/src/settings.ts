import * as z from 'zod';

/** An error that the operator can correct. Entry points print only its message. */
export class ConfigurationError extends Error {}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
    .optional(),
  TRUST_PROXY: z.coerce
    .number('must be the number of proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', 'must contain an e-mail address')
    .optional(),
  NOMINATIM_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
    .optional(),
  MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token (pk.)')
    .optional(),
});

/** A class so that Nest can inject it by type. */
export abstract class Settings {
  abstract databaseUrl: string;
  abstract port: number;
  abstract host: string;
  abstract publicUrl: string;
  abstract trustedProxyCount: number;
  abstract mailFrom: string;
  abstract smtpUrl?: string;
  abstract nominatimUrl?: string;
  abstract mapboxToken?: string;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value,
  );
  const result = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (!result.success) {
    const messages = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigurationError(messages.join('; '));
  }
  const values = result.data;
  const publicUrl = new URL(
    values.PUBLIC_URL ?? `http://localhost:${values.PORT}`,
  );
  return {
    databaseUrl: values.DATABASE_URL,
    port: values.PORT,
    host: values.HOST,
    publicUrl: publicUrl.origin,
    trustedProxyCount: values.TRUST_PROXY,
    mailFrom: values.MAIL_FROM ?? `no-reply@${publicUrl.hostname}`,
    smtpUrl: values.SMTP_URL,
    nominatimUrl: values.NOMINATIM_URL,
    mapboxToken: values.MAPBOX_TOKEN,
  };
}
