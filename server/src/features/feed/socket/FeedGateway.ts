import type { OnModuleDestroy } from '@nestjs/common';
import {
  type OnGatewayConnection,
  type OnGatewayDisconnect,
  SubscribeMessage,
  WebSocketGateway,
} from '@nestjs/websockets';
import { getJobsTopic } from '@spruceline/contract';
import type { WebSocket } from 'ws';
import { Public } from '../../../http/access';
import { FanOut } from './FanOut';
import { type AuthenticatedUpgrade, UNKNOWN_EVENT } from './PhoenixAdapter';
import { encodeReply, type PhoenixMessage } from './phoenixProtocol';
import { Subscriber } from './Subscriber';

const PING_INTERVAL_MS = 30_000;

function isOwnTopic(subscriber: Subscriber, message: PhoenixMessage): boolean {
  return message.topic === getJobsTopic(subscriber.actor.companyId);
}

/** The handlers skip the HTTP guard: PhoenixAdapter authenticated the handshake. */
@WebSocketGateway({ path: '/socket/websocket' })
export class FeedGateway
  implements OnGatewayConnection, OnGatewayDisconnect, OnModuleDestroy
{
  private readonly subscribers = new Map<WebSocket, Subscriber>();
  private readonly pingTimer = setInterval(
    () => this.subscribers.forEach(subscriber => subscriber.checkLiveness()),
    PING_INTERVAL_MS,
  ).unref();

  constructor(private readonly fanOut: FanOut) {}

  onModuleDestroy(): void {
    clearInterval(this.pingTimer);
  }

  handleConnection(socket: WebSocket, request: AuthenticatedUpgrade): void {
    const subscriber = new Subscriber(request.actor, socket, request.socket);
    this.subscribers.set(socket, subscriber);
    this.fanOut.addSubscriber(subscriber);
  }

  handleDisconnect(socket: WebSocket): void {
    const subscriber = this.subscribers.get(socket);
    if (subscriber !== undefined) {
      this.subscribers.delete(socket);
      this.fanOut.removeSubscriber(subscriber);
    }
  }

  @SubscribeMessage('phx_join')
  @Public()
  joinTopic(socket: WebSocket, message: PhoenixMessage): void {
    const subscriber = this.subscribers.get(socket);
    if (subscriber !== undefined && isOwnTopic(subscriber, message)) {
      this.fanOut.joinTopic(subscriber, message);
    } else {
      this.rejectMessage(socket, message);
    }
  }

  @SubscribeMessage('phx_leave')
  @Public()
  leaveTopic(socket: WebSocket, message: PhoenixMessage): void {
    const subscriber = this.subscribers.get(socket);
    if (subscriber !== undefined && isOwnTopic(subscriber, message)) {
      this.fanOut.leaveTopic(subscriber);
    }
    this.acknowledgeMessage(socket, message);
  }

  @SubscribeMessage('heartbeat')
  @Public()
  acknowledgeMessage(socket: WebSocket, message: PhoenixMessage): void {
    this.subscribers.get(socket)?.sendFrame(encodeReply(message, 'ok'));
  }

  @SubscribeMessage(UNKNOWN_EVENT)
  @Public()
  rejectMessage(socket: WebSocket, message: PhoenixMessage): void {
    this.subscribers
      .get(socket)
      ?.sendFrame(encodeReply(message, 'error', { reason: 'forbidden' }));
  }
}
