import { randomBytes, randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/Transaction';
import { hashAccessToken } from '../../http/Authenticator';
import { SessionEntity } from './entities';

/** Resolves to the new session's access token. */
export async function createSession(
  transaction: Transaction,
  user: { id: string; companyId: string },
): Promise<string> {
  // Hex never base64-encodes to "/", which a WebSocket subprotocol cannot hold.
  const accessToken = randomBytes(32).toString('hex');
  await transaction.manager.insert(SessionEntity, {
    id: randomUUID(),
    companyId: user.companyId,
    userId: user.id,
    tokenHash: hashAccessToken(accessToken),
  });
  return accessToken;
}
