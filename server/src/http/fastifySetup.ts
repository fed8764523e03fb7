import type { IncomingHttpHeaders } from 'node:http';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { LIMITS, MINUTE_MS } from '@spruceline/contract';
import type { FastifyReply } from 'fastify';
import type { Settings } from '../settings';
import { sendProblem } from './ProblemFilter';

const MIN_COMPRESSED_BYTES = 2048;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  // The hash of the empty <style> element that react-native-web fills by CSSOM.
  styleSrc: ["'self'", "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

function hasBody(headers: IncomingHttpHeaders): boolean {
  return (
    Number(headers['content-length']) > 0 ||
    headers['transfer-encoding'] !== undefined
  );
}

export function createFastifyAdapter(settings: Settings): FastifyAdapter {
  return new FastifyAdapter({
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: (_address, hopIndex) => hopIndex < settings.trustedProxyCount,
    requestTimeout: 5 * MINUTE_MS,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendProblem(reply, error),
  });
}

export async function registerPlugins(
  app: NestFastifyApplication,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: CONTENT_SECURITY_POLICY,
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  // Each multipart route sets its own `fileSize` limit.
  await app.register(multipart, { limits: { files: 1, fields: 10 } });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRequest', ({ headers }, reply, done) => {
      if (!hasBody(headers)) {
        // Clients set a default content type, and Fastify refuses empty JSON.
        delete headers['content-type'];
      }

      // Responses hold one user's records, and devices are shared.
      reply.header('cache-control', 'no-store');
      done();
    });
}
