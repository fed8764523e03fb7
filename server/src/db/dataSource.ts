import { snakeCase } from 'es-toolkit';
import pg from 'pg';
import { DataSource, DefaultNamingStrategy } from 'typeorm';
import { ACCOUNT_ENTITIES } from '../features/accounts/entities';
import { CUSTOMER_ENTITIES } from '../features/customers/entities';
import { JOB_ENTITIES } from '../features/jobs/entities';
import { ConfigurationError } from '../settings';
import { parseInstant } from './parseInstant';

export const CONNECT_TIMEOUT_MS = 10_000;
export const POOL_SIZE = 10;

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return customName ?? snakeCase(propertyName);
  }
}

/** Parses column values to the types of the contract. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, parseInstant);
  return parsers;
}

async function listUnprotectedTables(
  dataSource: DataSource,
): Promise<string[]> {
  const rows = await dataSource.query<{ name: string }[]>(`
    SELECT relname AS name FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
      AND (relname = 'companies' OR oid IN (SELECT attrelid FROM pg_attribute WHERE attname = 'company_id'))
      AND NOT row_security_active(oid)`);
  return rows.map(row => row.name);
}

/**
 * Table owners and superusers bypass row-level security. The built-in role
 * pg_database_owner is neither, and the owner of a database can always assume it.
 */
export async function openRestrictedDataSource(
  databaseUrl: string,
): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    driver: pg,
    entities: [...ACCOUNT_ENTITIES, ...CUSTOMER_ENTITIES, ...JOB_ENTITIES],
    namingStrategy: new SnakeCaseNamingStrategy(),
    installExtensions: false,
    poolSize: POOL_SIZE,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      connectionString: databaseUrl,
      // Policies inflate cost estimates, which triggers JIT on fast queries.
      options: '-c role=pg_database_owner -c jit=off -c timezone=UTC',
      types: createTypeParsers(),
      keepAlive: true,
      // Sends a query without waiting for the result of the previous one.
      pipeline: true,
    },
  });
  await dataSource.initialize().catch((error: unknown) => {
    throw new ConfigurationError(
      `DATABASE_URL needs PostgreSQL 14 or newer and a login that owns the database: ${String(error)}`,
    );
  });
  const unprotectedTables = await listUnprotectedTables(dataSource);
  if (unprotectedTables.length > 0) {
    await dataSource.destroy();
    throw new ConfigurationError(
      `Row-level security is inactive on: ${unprotectedTables.join(', ')}`,
    );
  }
  return dataSource;
}
