import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../server-context';
import { ApiError } from './api-error';
import { ERROR_RESPONSES } from './route-schemas';

export const systemRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, { database }) => {
  server.get('/health', {
    schema: {
      summary: 'Check that the database answers',
      security: [],
      response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES },
    },
    handler: async request => {
      try {
        await sql`select 1`.execute(database);
        return { status: 'ok' } as const;
      } catch (error) {
        request.log.error({ err: error }, 'health check failed');
        throw new ApiError({ code: 'service_unavailable', message: 'the database is unavailable' });
      }
    },
  });

  server.get('/openapi.json', { schema: { hide: true }, handler: async () => server.swagger() });
};
