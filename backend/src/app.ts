import cors from '@fastify/cors';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { ROUTERS } from './api';
import type { Context } from './core/context';
import { sendError } from './core/errorHandler';
import { ServiceError } from './core/errors';
import type { Api } from './core/router';

/** A route that takes more states its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 64 * 1024;

export async function buildApp(context: Context): Promise<Api> {
  const { trustedProxies, corsOrigins, rateLimitPerMinute } = context.settings;
  const log: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ServiceError('not_found', 'There is nothing at this address.');
  });
  // Otherwise a connection that was busy at shutdown is kept alive, and holds the process, for a minute more.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  if (corsOrigins.length > 0) await app.register(cors, { origin: corsOrigins, maxAge: 7200 });
  await app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: 60_000 });
  await app.register(etag);
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Periyol API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const router of ROUTERS) {
    await app.register(async (scope) => router(scope.withTypeProvider<ZodTypeProvider>(), context));
  }
  return app;
}
