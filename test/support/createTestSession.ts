import type { Company, Role, Session } from '@spruceline/contract';
import { randomUUID } from 'node:crypto';

/** The company's zone is a constant UTC+1. */
export function createTestSession(
  role: Role,
  company: Partial<Company> = {},
): Session {
  const companyId = randomUUID();
  return {
    user: {
      id: randomUUID(),
      companyId,
      role,
      customerId: role === 'customer' ? randomUUID() : null,
      name: 'Maya Okafor',
      email: 'maya@example.com',
      active: true,
      language: 'en',
      mailReports: false,
    },
    company: {
      id: companyId,
      name: 'Brightwell Cleaning',
      timeZone: 'Africa/Lagos',
      zoneOffsets: [{ from: '2000-01-01T00:00:00.000Z', offsetMinutes: 60 }],
      subscriptionActive: true,
      subscriptionUntil: '2999-01-01T00:00:00.000Z',
      ...company,
    },
    server: { canSendMail: true, mapboxToken: null },
  };
}
