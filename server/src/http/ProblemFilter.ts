import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { ProblemCode } from '@spruceline/contract';
import type { FastifyReply } from 'fastify';
import type pg from 'pg';
import { toDatabaseError } from '../db/toDatabaseError';
import { ProblemError } from './ProblemError';
import { UnreadableResultError } from './UnreadableResultError';

const CODE_BY_HTTP_STATUS: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// Connection failure, deadlock, exhausted resources, shutdown.
const TRANSIENT_SQL_STATE = /^(08|40|53|57)/;

const logger = new Logger('Http');

function classifyDatabaseError({
  code = '',
  constraint,
}: pg.DatabaseError): ProblemCode {
  if (code === UNIQUE_VIOLATION && constraint?.endsWith('_pkey')) {
    return 'id_conflict';
  }
  if (code === UNIQUE_VIOLATION || code === FOREIGN_KEY_VIOLATION) {
    return 'conflict';
  }
  return TRANSIENT_SQL_STATE.test(code) ? 'unavailable' : 'internal_error';
}

function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return error instanceof Error && 'statusCode' in error
    ? Number(error.statusCode)
    : 500;
}

function classifyError(error: unknown): ProblemCode {
  const databaseError = toDatabaseError(error);
  if (databaseError !== undefined) {
    return classifyDatabaseError(databaseError);
  }
  const status = getHttpStatus(error);
  return status < 500
    ? (CODE_BY_HTTP_STATUS[status] ?? 'malformed_request')
    : 'internal_error';
}

export function sendProblem(reply: FastifyReply, error: unknown): void {
  const { problem, retryAfterSeconds, cause } =
    error instanceof ProblemError
      ? error
      : new ProblemError(classifyError(error), { cause: error });
  if (problem.status >= 500) {
    // Only the stack is logged: the error object may hold query parameters.
    const { method, routeOptions } = reply.request;
    logger.error(
      `${method} ${routeOptions.url}: ${cause instanceof Error ? cause.stack : problem.detail}`,
    );
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  reply.status(problem.status).type('application/problem+json').send(problem);
}

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (error instanceof UnreadableResultError) {
      reply.status(204).send();
    } else {
      sendProblem(reply, error);
    }
  }
}
