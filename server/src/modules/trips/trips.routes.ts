import { actionInputSchema, checkInInputSchema, rejectOrderInputSchema } from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ACTION_RESPONSES, idParamsSchema } from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requireRole } from '../auth/require-role';
import { executeDriverAction } from '../orders/driver-actions.service';

const ACTION_SCHEMA = {
  params: idParamsSchema,
  body: actionInputSchema,
  response: ACTION_RESPONSES,
};

export const tripRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  server.addHook('onRequest', requireRole(context, 'driver'));

  server.post('/orders/:id/accept', {
    schema: { ...ACTION_SCHEMA, summary: 'Accept an assigned order' },
    handler: ({ user, params, body }) =>
      executeDriverAction(context, user, { kind: 'acceptOrder', orderId: params.id, ...body }),
  });

  server.post('/orders/:id/reject', {
    schema: { ...ACTION_SCHEMA, summary: 'Reject an assigned order', body: rejectOrderInputSchema },
    handler: ({ user, params, body }) =>
      executeDriverAction(context, user, { kind: 'rejectOrder', orderId: params.id, ...body }),
  });

  server.post('/legs/:id/start', {
    schema: { ...ACTION_SCHEMA, summary: 'Start the next leg' },
    handler: ({ user, params, body }) =>
      executeDriverAction(context, user, { kind: 'startLeg', legId: params.id, ...body }),
  });

  server.post('/checkins', {
    schema: {
      summary: 'Check in at the current stop',
      body: checkInInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, body }) =>
      executeDriverAction(context, user, { kind: 'createCheckIn', ...body }),
  });

  server.post('/stops/:id/complete', {
    schema: { ...ACTION_SCHEMA, summary: 'Complete the current stop' },
    handler: ({ user, params, body }) =>
      executeDriverAction(context, user, { kind: 'completeStop', stopId: params.id, ...body }),
  });
};
