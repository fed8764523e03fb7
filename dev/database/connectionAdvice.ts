interface Login {
  host: string;
  port: number;
  user?: string;
}

const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND', 'EAI_AGAIN'];
const INVALID_AUTHORIZATION = '28000';
const INVALID_PASSWORD = '28P01';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns one line that says how to correct `error`, or null for an unknown cause. */
export function getConnectionAdvice(
  { code = '', message }: NodeJS.ErrnoException,
  { host, port, user }: Login,
): string | null {
  const tcpHost = host.startsWith('/') ? 'localhost' : host;
  const setting = `export DATABASE_URL=postgres://${user}:PASSWORD@${tcpHost}:${port}`;
  if (UNREACHABLE_CODES.includes(code) || message === 'timeout expired') {
    return `No PostgreSQL server answers at ${host}:${port}. Start it, or name yours: ${setting}`;
  }
  // pg rejects a missing password itself, without an SQLSTATE.
  if (code === INVALID_PASSWORD || message.includes('client password')) {
    return `PostgreSQL needs the right password for "${user}". Run: ${setting}`;
  }
  if (code === INVALID_AUTHORIZATION) {
    return `PostgreSQL refused the login (${message}). Run: sudo -u postgres createuser --createdb ${user}`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `The PostgreSQL role "${user}" may not create databases. Run: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  return null;
}
