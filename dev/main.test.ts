import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from './launcher/ports';

function encodeMessage(type: string, body: string) {
  const header = Buffer.alloc(5, type);
  header.writeInt32BE(body.length + 4, 1);
  return Buffer.concat([header, Buffer.from(body)]);
}

function encodeError(sqlState: string, message: string) {
  return encodeMessage('E', `SFATAL\0C${sqlState}\0M${message}\0\0`);
}

/** Answers each message with the next of `replies`: a test cannot reconfigure the real server. */
async function startScriptedServer(...replies: Buffer[]) {
  const server = createServer(socket =>
    socket
      .on('data', () => socket.write(replies.shift() ?? ''))
      .on('error', () => socket.destroy()),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

async function readFailure(databasePort: number, port = 0) {
  const { exitCode, all } = await execa('tsx', ['dev/main.ts'], {
    env: {
      PORT: String(port),
      DATABASE_URL: `postgres://ana@127.0.0.1:${databasePort}`,
      PGPASSWORD: '',
    },
    preferLocal: true,
    reject: false,
    all: true,
  });
  expect(exitCode).toBe(1);
  return all;
}

test('a port in use gets one line', async () => {
  const port = await startScriptedServer();

  expect(await readFailure(port, port)).toBe(
    `Port ${port} is in use. Choose another, or any free one: PORT=0 npm run dev`,
  );
});

test('a missing server gets one line', async () => {
  const port = await findFreePort();

  expect(await readFailure(port)).toBe(
    `No PostgreSQL server answers at 127.0.0.1:${port}. Start it, or name yours: export DATABASE_URL=postgres://ana:PASSWORD@127.0.0.1:${port}`,
  );
});

test('a missing role gets one line', async () => {
  const port = await startScriptedServer(
    encodeError('28000', 'role "ana" does not exist'),
  );

  expect(await readFailure(port)).toBe(
    'PostgreSQL refused the login (role "ana" does not exist). Run: sudo -u postgres createuser --createdb ana',
  );
});

test('a missing password gets one line', async () => {
  const port = await startScriptedServer(
    encodeMessage('R', '\0\0\0\x0aSCRAM-SHA-256\0\0'),
    encodeMessage('R', '\0\0\0\x0br=nonce,s=c2FsdA==,i=4096'),
  );

  expect(await readFailure(port)).toBe(
    `PostgreSQL needs the right password for "ana". Run: export DATABASE_URL=postgres://ana:PASSWORD@127.0.0.1:${port}`,
  );
});
