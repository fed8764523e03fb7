import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { UserActor } from '../db/Actor';
import {
  type Access,
  ACCESS_KEY,
  ALLOW_LAPSED_KEY,
  type AuthenticatedRequest,
} from './access';
import { Authenticator } from './Authenticator';
import { ProblemError } from './ProblemError';
import { parseInput } from './validation';

const headersSchema = z.object({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

function readIdempotency(request: FastifyRequest): UserActor['idempotency'] {
  const key = parseInput(headersSchema, request.headers)['idempotency-key'];
  return key === undefined
    ? undefined
    : { key, request: `${request.method} ${request.url}` };
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly authenticator: Authenticator,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const handler = context.getHandler();
    const access = this.reflector.get<Access | undefined>(ACCESS_KEY, handler);
    if (access === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken =
      request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = await this.authenticator.authenticate(accessToken, {
      allowLapsed: this.reflector.get(ALLOW_LAPSED_KEY, handler) === true,
    });
    if (!access?.includes(actor.role)) {
      throw new ProblemError('forbidden');
    }
    request.actor = { ...actor, idempotency: readIdempotency(request) };
    return true;
  }
}
