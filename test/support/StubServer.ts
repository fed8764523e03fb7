import {
  PROBLEMS,
  type FeedEvent,
  type ProblemCode,
} from '@spruceline/contract';
import { waitFor } from '@testing-library/react-native';

export interface StubRequest {
  /** For example `GET /jobs`. */
  route: string;
  params: Record<string, string>;
  body: unknown;
}

/** A JSON value, a Response, or a function that returns one. Undefined answers 204. */
export type StubRoutes = Record<
  string,
  object | ((request: StubRequest) => unknown)
>;

export function createProblemResponse(code: ProblemCode, fields: object = {}) {
  return new Response(JSON.stringify({ code, ...PROBLEMS[code], ...fields }), {
    status: PROBLEMS[code].status,
    headers: { 'content-type': 'application/problem+json' },
  });
}

/** Answers the app's requests and channel in screen tests. A route that it lacks is unreachable. */
export class StubServer {
  readonly requests: StubRequest[] = [];
  private sendFrame?: (type: string, payload: object) => void;

  constructor(readonly routes: StubRoutes) {
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(input => this.answerRequest(input as Request));
    Object.assign(globalThis, {
      WebSocket: jest.fn(() => this.createSocket()),
    });
  }

  get isJoined() {
    return this.sendFrame !== undefined;
  }

  /** Returns the route and body of each request that is not a GET. */
  listWrites() {
    return this.requests
      .filter(({ route }) => !route.startsWith('GET'))
      .map(({ route, body }) => [route, body]);
  }

  waitForRequestBody(route: string) {
    return waitFor(() => {
      const request = this.requests.find(
        candidate => candidate.route === route,
      );
      expect(request).toBeDefined();
      return request!.body;
    });
  }

  sendEvents(...events: FeedEvent[]) {
    events.forEach(event => this.sendFrame!(event.type, event));
  }

  private async answerRequest(request: Request) {
    const url = new URL(request.url);
    const isJson = request.headers.get('content-type')?.includes('json');
    const stubRequest = {
      route: `${request.method} ${url.pathname}`,
      params: Object.fromEntries(url.searchParams),
      body: isJson && request.body ? await request.json() : undefined,
    };
    this.requests.push(stubRequest);
    const handler = this.routes[stubRequest.route];
    if (!handler) {
      throw new TypeError(`No stub for ${stubRequest.route}`);
    }
    const reply =
      typeof handler === 'function' ? await handler(stubRequest) : handler;
    if (reply instanceof Response) {
      return reply.clone();
    }
    return reply === undefined
      ? new Response(null, { status: 204 })
      : Response.json(reply);
  }

  private createSocket() {
    const deliver = (frame: unknown[]) =>
      socket.onmessage?.({ data: JSON.stringify(frame) });
    const socket = {
      readyState: 1,
      bufferedAmount: 0,
      onopen: undefined as (() => void) | undefined,
      onmessage: undefined as ((message: { data: string }) => void) | undefined,
      close: () => (socket.readyState = 3),
      send: (frame: string) => {
        const [joinRef, ref, topic, type] = JSON.parse(frame);
        queueMicrotask(() => {
          deliver([
            joinRef,
            ref,
            topic,
            'phx_reply',
            { status: 'ok', response: { seq: 0 } },
          ]);
          if (type === 'phx_join') {
            this.sendFrame = (eventType, payload) =>
              deliver([null, null, topic, eventType, payload]);
          }
        });
      },
    };
    queueMicrotask(() => socket.onopen?.());
    return socket;
  }
}
