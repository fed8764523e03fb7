import type { Duplex } from 'node:stream';
import type { ProxyOptions } from 'vite';
import { PHONE_API_PATH } from '../controls';

/** The phone frame's route to the API. Disconnected, it drops requests and open sockets. */
export class PhoneLink {
  private isConnected = true;
  private readonly sockets = new Set<Duplex>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) {
      this.sockets.forEach(socket => socket.end());
    }
  }

  createProxyOptions(apiUrl: string): ProxyOptions {
    return {
      target: apiUrl,
      ws: true,
      rewrite: path => path.slice(PHONE_API_PATH.length),
      bypass: request => {
        if (this.isConnected) {
          return undefined;
        }
        request.socket.destroy();
        return false;
      },
      configure: proxy =>
        proxy.on('proxyReqWs', (_proxyRequest, _request, socket) => {
          this.sockets.add(socket);
          socket.once('close', () => this.sockets.delete(socket));
        }),
    };
  }
}
