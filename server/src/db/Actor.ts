import type { Language, Role } from '@spruceline/contract';

/** The authenticated user of a request or socket. */
export interface UserActor {
  role: Role;
  userId: string;
  name: string;
  language: Language;
  companyId: string;
  customerId: string | null;
  sessionId: string;
  timeZone: string;
  subscriptionUntil: string | null;
  /** The request's `Idempotency-Key` header, with its method and URL. */
  idempotency?: { key: string; request: string };
}

/** Passes every policy. For sign-in, fan-out, background work and the operator. */
export const SYSTEM_ACTOR = { role: 'system' } as const;

export type Actor = UserActor | typeof SYSTEM_ACTOR;
