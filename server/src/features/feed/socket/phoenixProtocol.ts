import type { IncomingMessage } from 'node:http';
import { attempt } from 'es-toolkit';
import * as z from 'zod';

// Phoenix serializer 2.0.0: a text frame is [joinRef, ref, topic, event, payload].

const TOKEN_PROTOCOL_PATTERN = /\bbase64url\.bearer\.phx\.([^,\s]+)/;

const refSchema = z.union([z.string(), z.number(), z.null()]);
const frameSchema = z.tuple([
  refSchema,
  refSchema,
  z.string(),
  z.string(),
  z.unknown(),
]);

export interface PhoenixMessage {
  joinRef: z.infer<typeof refSchema>;
  ref: z.infer<typeof refSchema>;
  topic: string;
  event: string;
}

/** The client sends its `authToken` option as a WebSocket subprotocol. */
export function readAuthToken(request: IncomingMessage): string | undefined {
  const protocols = request.headers['sec-websocket-protocol'];
  const encodedToken = protocols?.match(TOKEN_PROTOCOL_PATTERN)?.[1];
  return encodedToken && Buffer.from(encodedToken, 'base64').toString();
}

/** Returns undefined when `text` is not a Phoenix frame. */
export function decodeMessage(text: string): PhoenixMessage | undefined {
  const [, frame] = attempt(() => frameSchema.parse(JSON.parse(text)));
  if (frame === null) {
    return undefined;
  }
  const [joinRef, ref, topic, event] = frame;
  return { joinRef, ref, topic, event };
}

export function encodeReply(
  { joinRef, ref, topic }: PhoenixMessage,
  status: 'ok' | 'error',
  response: object = {},
): Buffer {
  return Buffer.from(
    JSON.stringify([joinRef, ref, topic, 'phx_reply', { status, response }]),
  );
}

/** A null join ref matches every join, so all recipients share one frame. */
export function encodeBroadcast(
  topic: string,
  event: string,
  payload: object,
): Buffer {
  return Buffer.from(JSON.stringify([null, null, topic, event, payload]));
}
