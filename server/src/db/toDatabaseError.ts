import pg from 'pg';
import { QueryFailedError } from 'typeorm';

/** Returns the PostgreSQL error that `error` is or wraps. */
export function toDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const driverError: unknown =
    error instanceof QueryFailedError ? error.driverError : error;
  return driverError instanceof pg.DatabaseError ? driverError : undefined;
}
