import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Adapters } from './adapters/Adapters';
import { AppModule } from './AppModule';
import { Database } from './db/Database';
import { migrateDatabase } from './db/migrateDatabase';
import { WorkQueue } from './db/WorkQueue';
import { PhoenixAdapter } from './features/feed/socket/PhoenixAdapter';
import { createFastifyAdapter, registerPlugins } from './http/fastifySetup';
import { serveOpenApi } from './http/serveOpenApi';
import { serveWebApp } from './http/serveWebApp';
import { ConfigurationError, type Settings } from './settings';

export interface RunningServer {
  url: string;
  app: NestFastifyApplication;
  close(): Promise<void>;
}

/** Migrates the database, starts background work and listens. */
export async function createServer(
  settings: Settings,
  adapters: Adapters,
): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl);
  const database = await Database.connect(settings.databaseUrl);
  const workQueue = await WorkQueue.start(settings.databaseUrl);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({ settings, adapters, database, workQueue }),
    createFastifyAdapter(settings),
    { logger: ['fatal', 'error', 'warn'], abortOnError: false },
  );

  async function close(): Promise<void> {
    await app.close();
    await workQueue.stop();
    await database.close();
  }

  app.useWebSocketAdapter(new PhoenixAdapter(app));
  await registerPlugins(app);
  serveOpenApi(app);
  if (adapters.webDirectory !== undefined) {
    await serveWebApp(app, adapters.webDirectory);
  }
  await app.init();
  try {
    await app.listen(settings.port, settings.host);
  } catch (error) {
    await close();
    throw new ConfigurationError(
      `Cannot listen on HOST=${settings.host} PORT=${settings.port}: ${String(error)}`,
    );
  }
  return { url: await app.getUrl(), app, close };
}
