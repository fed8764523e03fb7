import { once } from 'node:events';
import {
  Agent,
  createServer,
  request as sendRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { PROBLEMS, type ProblemCode } from '@spruceline/contract';

export interface ProxiedRequest {
  /** For example `POST /uploads`, with the query string. */
  route: string;
  headers: IncomingHttpHeaders;
  body: Buffer;
  isForwarded: boolean;
}

export type Fault =
  | 'drop_request'
  | 'drop_reply'
  /** Forwards the request twice, concurrently. */
  | 'duplicate'
  | 'captive_portal'
  | { problem: ProblemCode }
  | { delayReplyUntil: Promise<unknown> };

interface FaultRule {
  route: RegExp;
  fault: Fault;
  remainingCount: number;
}

/** A loopback proxy between one client and the server that injects network faults. */
export class FaultProxy {
  url = '';
  readonly requests: ProxiedRequest[] = [];
  private rules: FaultRule[] = [];
  private isDown = false;
  private readonly webSockets = new Set<Duplex>();
  private readonly agent = new Agent({ keepAlive: true });
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  }).on('upgrade', (request, socket) => this.handleUpgrade(request, socket));

  constructor(public targetUrl: string) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close() {
    this.setDown(true);
    this.server.close();
    this.server.closeAllConnections();
    this.agent.destroy();
  }

  /** Applies `fault` to the next `count` requests whose route matches. */
  injectFault(route: RegExp, fault: Fault, count = 1) {
    this.rules.push({ route, fault, remainingCount: count });
  }

  clearFaults() {
    this.rules = [];
    this.isDown = false;
  }

  /** While down, requests and WebSockets are reset. The device still reports a link. */
  setDown(isDown: boolean) {
    this.isDown = isDown;
    if (isDown) {
      this.closeWebSockets();
    }
  }

  closeWebSockets() {
    this.webSockets.forEach(socket => socket.destroy());
  }

  findRequests(route: RegExp) {
    return this.requests.filter(request => route.test(request.route));
  }

  async forwardRequest(request: ProxiedRequest) {
    const [method, path] = request.route.split(' ');
    const { headers, body } = request;
    const outgoing = sendRequest(this.targetUrl + path, {
      method,
      headers,
      agent: this.agent,
    });
    const [response] = (await once(outgoing.end(body), 'response')) as [
      IncomingMessage,
    ];
    const replyBody = await buffer(response);
    request.isForwarded = true;
    return {
      status: response.statusCode!,
      headers: response.headers,
      body: replyBody,
    };
  }

  private takeFault(route: string): Fault | undefined {
    if (this.isDown) {
      return 'drop_request';
    }
    const rule = this.rules.find(
      item => item.remainingCount > 0 && item.route.test(route),
    );
    if (rule) {
      rule.remainingCount -= 1;
    }
    return rule?.fault;
  }

  private async handleRequest(
    incoming: IncomingMessage,
    response: ServerResponse,
  ) {
    const request = {
      route: `${incoming.method} ${incoming.url}`,
      headers: incoming.headers,
      body: await buffer(incoming),
      isForwarded: false,
    };
    this.requests.push(request);
    const fault = this.takeFault(request.route);
    if (fault === 'drop_request') {
      return response.destroy();
    }
    if (fault === 'captive_portal') {
      return response
        .writeHead(200, { 'content-type': 'text/html' })
        .end('<h1>Guest Wi-Fi</h1>');
    }
    if (typeof fault === 'object' && 'problem' in fault) {
      const problem = { code: fault.problem, ...PROBLEMS[fault.problem] };
      return response
        .writeHead(problem.status, {
          'content-type': 'application/problem+json',
        })
        .end(JSON.stringify(problem));
    }
    const [reply] = await Promise.all([
      this.forwardRequest(request),
      fault === 'duplicate' && this.forwardRequest(request),
    ]);
    if (typeof fault === 'object') {
      await fault.delayReplyUntil;
    }
    return fault === 'drop_reply' || this.isDown
      ? response.destroy()
      : response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  private handleUpgrade(request: IncomingMessage, socket: Duplex) {
    if (this.isDown) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.targetUrl);
    const upstream = connect(Number(port), hostname).setNoDelay();
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${value}`,
    );
    upstream.write(
      [`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'),
    );
    this.webSockets.add(socket);
    pipeline(socket, upstream, socket, () => this.webSockets.delete(socket));
  }
}
