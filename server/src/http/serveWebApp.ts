import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

export async function serveWebApp(
  app: NestFastifyApplication,
  webDirectory: string,
): Promise<void> {
  // Asset names contain a content hash.
  await app.register(fastifyStatic, {
    root: join(webDirectory, 'assets'),
    prefix: '/app/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.get('/app/*', (_request, reply) =>
    reply.sendFile('index.html', webDirectory, { immutable: false, maxAge: 0 }),
  );
  for (const path of ['/', '/app']) {
    fastify.get(path, (_request, reply) => reply.redirect('/app/'));
  }
}
