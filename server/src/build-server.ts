import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import { MAX_JSON_BODY_BYTES, MINUTE_MS } from '@kilopost/domain';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { throwNotFound } from './http/api-error';
import { handleError } from './http/error-handler';
import { createLoggerOptions, SingleLineLogController } from './http/logger-options';
import { OPENAPI_OPTIONS } from './http/openapi-options';
import { systemRoutes } from './http/system.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { expenseRoutes } from './modules/expenses/expenses.routes';
import { mediaRoutes } from './modules/media/media.routes';
import { orderRoutes } from './modules/orders/orders.routes';
import { tripRoutes } from './modules/trips/trips.routes';
import { userRoutes } from './modules/users/users.routes';
import type { ServerContext } from './server-context';

const ACCESS_TOKEN_LIFETIME = '15m';

/** Long enough for the largest image at 200 kbit/s. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  const { config } = context;
  const server = fastify({
    logger: createLoggerOptions(config.logLevel),
    logController: new SingleLineLogController(),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  server.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and document the API. Tests check responses against them,
  // which spares every request a second pass over its orders.
  server.setSerializerCompiler(() => body => JSON.stringify(body));
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(({ method, url }) => throwNotFound('route', `${method} ${url}`));
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await server.register(helmet);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(swagger, OPENAPI_OPTIONS);
  await server.register(jwt, {
    secret: config.jwtSecret,
    sign: { algorithm: 'HS256', expiresIn: ACCESS_TOKEN_LIFETIME },
    verify: { algorithms: ['HS256'] },
  });

  await server.register(systemRoutes, context);
  await server.register(authRoutes, context);
  await server.register(userRoutes, context);
  await server.register(orderRoutes, context);
  await server.register(tripRoutes, context);
  await server.register(expenseRoutes, context);
  await server.register(mediaRoutes, context);
  return server;
}
