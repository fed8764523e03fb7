import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback proxy to PostgreSQL whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {
    host,
    port,
    user = '',
    password,
    database,
  } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const proxy = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  const parameters = new URLSearchParams({
    host: '127.0.0.1',
    port: String((proxy.address() as AddressInfo).port),
    user,
    ...(password && { password }),
  });
  return {
    databaseUrl: `postgres:///${database}?${parameters}`,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    close() {
      startOutage();
      proxy.close();
    },
  };
}
