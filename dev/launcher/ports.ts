import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { ConfigurationError } from '../../server/src/settings';

export const LOOPBACK_HOST = '127.0.0.1';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Resolves to `port`, or for 0 to a free port. */
export function requireFreePort(port: number): Promise<number> {
  return probePort(port).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === 'EADDRINUSE' ? 'is in use' : 'cannot be opened';
    throw new ConfigurationError(
      `Port ${port} ${cause}. Choose another, or any free one: PORT=0 npm run dev`,
    );
  });
}
