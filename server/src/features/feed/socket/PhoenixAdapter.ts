import type { IncomingMessage } from 'node:http';
import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import type { MessageMappingProperties } from '@nestjs/websockets';
import { SOCKET_CLOSE_CODES } from '@spruceline/contract';
import type { ServerOptions, WebSocket, WebSocketServer } from 'ws';
import type { UserActor } from '../../../db/Actor';
import { Authenticator } from '../../../http/Authenticator';
import { ProblemError } from '../../../http/ProblemError';
import { decodeMessage, readAuthToken } from './phoenixProtocol';

// Clients send only joins, leaves and heartbeats.
const MAX_FRAME_BYTES = 4096;
const CLOSE_TIMEOUT_MS = 1000;

/** A gateway's handler for this name receives the events that have no handler. */
export const UNKNOWN_EVENT = '*';

export interface AuthenticatedUpgrade extends IncomingMessage {
  actor: UserActor;
}

/** Serves Nest gateways to the stock Phoenix client, after authenticating the handshake. */
export class PhoenixAdapter extends WsAdapter {
  private readonly authenticator: Authenticator;

  constructor(app: INestApplication) {
    super(app);
    this.authenticator = app.get(Authenticator);
  }

  override create(port: number, options?: ServerOptions): WebSocketServer {
    return super.create(port, {
      ...options,
      maxPayload: MAX_FRAME_BYTES,
      closeTimeout: CLOSE_TIMEOUT_MS,
      handleProtocols: () => 'phoenix',
      verifyClient: this.authenticateUpgrade.bind(this),
    });
  }

  override bindMessageHandlers(
    socket: WebSocket,
    handlers: MessageMappingProperties[],
  ): void {
    socket.on('message', (data, isBinary) => {
      const message = isBinary ? undefined : decodeMessage(data.toString());
      if (message === undefined) {
        socket.close(SOCKET_CLOSE_CODES.malformedFrame);
        return;
      }
      const handler =
        handlers.find(candidate => candidate.message === message.event) ??
        handlers.find(candidate => candidate.message === UNKNOWN_EVENT);
      void handler?.callback(message);
    });
  }

  override async close(server: WebSocketServer): Promise<void> {
    for (const socket of server.clients) {
      socket.close(SOCKET_CLOSE_CODES.serverRestart);
    }
    await new Promise(resolve => server.close(resolve));
  }

  private async authenticateUpgrade(
    { req: request }: { req: AuthenticatedUpgrade },
    respond: (isAccepted: boolean, status?: number) => void,
  ): Promise<void> {
    try {
      request.actor = await this.authenticator.authenticate(
        readAuthToken(request),
        { allowLapsed: false },
      );
      respond(true);
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      respond(false, error.problem.status);
    }
  }
}
