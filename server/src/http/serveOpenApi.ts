import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { once } from 'es-toolkit';

export function serveOpenApi(app: NestFastifyApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Spruceline API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description:
        'An `application/problem+json` body with `status`, `code`, `detail` and optional `errors`.',
    })
    .build();
  // Generated on the first request to keep it out of start-up.
  const getDocument = once(() => SwaggerModule.createDocument(app, config));
  SwaggerModule.setup('openapi', app, getDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
