import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiExtension } from '@nestjs/swagger';
import type { Role } from '@spruceline/contract';
import type { FastifyRequest } from 'fastify';
import type { UserActor } from '../db/Actor';

export const ACCESS_KEY = Symbol('access');
export const ALLOW_LAPSED_KEY = Symbol('allowLapsed');

export type Access = Role[] | 'public';

export interface AuthenticatedRequest extends FastifyRequest {
  actor: UserActor;
}

/** Opens a route to `roles`. A route without `Roles` or `Public` is closed. */
export function Roles(...roles: Role[]): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_KEY, roles),
    ApiBearerAuth(),
    ApiExtension('x-access', { roles }),
  );
}

export function Public(): MethodDecorator {
  return applyDecorators(
    SetMetadata(ACCESS_KEY, 'public'),
    ApiExtension('x-access', { public: true }),
  );
}

/** Keeps a route open to cleaners and customers after the subscription lapses. */
export function AllowLapsed(): MethodDecorator {
  return SetMetadata(ALLOW_LAPSED_KEY, true);
}

export const CurrentActor = createParamDecorator(
  (_data: unknown, context: ExecutionContext): UserActor =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().actor,
);
