import type { Writable } from 'node:stream';
import type { WebSocket } from 'ws';
import { coalesceWrites } from '../../../coalesceWrites';
import type { UserActor } from '../../../db/Actor';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** One authenticated socket. */
export class Subscriber {
  isJoined = false;
  private isPongPending = false;

  constructor(
    readonly actor: UserActor,
    private readonly socket: WebSocket,
    private readonly tcpStream: Writable,
  ) {
    socket.on('pong', () => {
      this.isPongPending = false;
    });
  }

  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      // A close frame would queue behind the unread data.
      this.socket.terminate();
      return;
    }
    coalesceWrites(this.tcpStream);
    this.socket.send(frame, { binary: false });
  }

  /** Hidden tabs miss Phoenix heartbeats, but their browser still answers pings. */
  checkLiveness(): void {
    if (this.isPongPending) {
      this.socket.terminate();
      return;
    }
    this.isPongPending = true;
    this.socket.ping();
  }

  closeSocket(closeCode: number): void {
    this.isJoined = false;
    this.socket.close(closeCode);
  }
}
