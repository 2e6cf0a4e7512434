import { driverListSchema } from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ERROR_RESPONSES } from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requireRole } from '../auth/require-role';
import { listDrivers } from './users.repository';

export const userRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  server.get('/drivers', {
    onRequest: requireRole(context, 'dispatcher'),
    schema: {
      summary: 'List the drivers, disabled ones included',
      response: { 200: driverListSchema, ...ERROR_RESPONSES },
    },
    handler: async () => ({ drivers: await listDrivers(context.database) }),
  });
};
