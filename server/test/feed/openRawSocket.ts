import { onTestFinished } from 'vitest';
import WebSocket, { type ClientOptions } from 'ws';

export function openRawSocket(
  serverUrl: string,
  accessToken?: string,
  options?: ClientOptions,
) {
  const tokenProtocols = accessToken
    ? [`base64url.bearer.phx.${Buffer.from(accessToken).toString('base64url')}`]
    : [];
  const socket = new WebSocket(
    `${serverUrl}/socket/websocket?vsn=2.0.0`,
    ['phoenix', ...tokenProtocols],
    options,
  );
  onTestFinished(() => socket.terminate());
  return socket;
}
