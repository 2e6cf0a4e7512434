import {
  actionInputSchema,
  assignOrderInputSchema,
  createOrderInputSchema,
  dateSchema,
  idSchema,
  ORDER_STATUSES,
  orderPageSchema,
  orderResponseSchema,
  stopListSchema,
  timestampInputSchema,
  updateOrderInputSchema,
} from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createCursorSchema } from '../../http/paging';
import {
  ACTION_RESPONSES,
  createOptionalParameterSchema,
  ERROR_RESPONSES,
  idParamsSchema,
  NO_CONTENT_RESPONSES,
  searchTextSchema,
} from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requireRole } from '../auth/require-role';
import { executeDispatcherAction } from './dispatcher-actions.service';
import { createDraft, deleteDraft } from './drafts.service';
import { listOrdersById } from './order-queries.repository';
import { getBoardPage, getDriverPageSummary, getOrder } from './order-queries.service';
import { searchStops } from './sites.repository';

const orderQuerySchema = z.object({
  status: createOptionalParameterSchema(z.enum(ORDER_STATUSES)),
  driverId: createOptionalParameterSchema(idSchema),
  plannedDate: createOptionalParameterSchema(dateSchema),
  searchText: searchTextSchema,
  cursor: createCursorSchema(z.tuple([dateSchema.or(timestampInputSchema), z.int()])),
});

export const orderRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  const { database } = context;
  const requireUser = requireRole(context, 'driver', 'dispatcher');
  const requireDispatcher = requireRole(context, 'dispatcher');

  server.get('/orders', {
    onRequest: requireUser,
    schema: {
      summary: "List a driver's own orders, or the dispatch board with its filters",
      querystring: orderQuerySchema,
      response: { 200: orderPageSchema, 304: z.undefined(), ...ERROR_RESPONSES },
    },
    handler: async ({ user, query, headers }, reply) => {
      if (user.role === 'dispatcher') return getBoardPage(database, query);

      const { orderIds, nextCursor, etag } = await getDriverPageSummary(
        database,
        user,
        query.cursor,
      );
      reply.header('etag', etag);
      if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return { orders: await listOrdersById(database, orderIds), nextCursor };
    },
  });

  server.get('/orders/:id', {
    onRequest: requireUser,
    schema: {
      summary: 'Get an order',
      params: idParamsSchema,
      response: { 200: orderResponseSchema, ...ERROR_RESPONSES },
    },
    handler: async ({ user, params }) => ({ order: await getOrder(database, user, params.id) }),
  });

  server.get('/stops', {
    onRequest: requireDispatcher,
    schema: {
      summary: "Search the company's earlier stops by name or address",
      querystring: z.object({ searchText: searchTextSchema }),
      response: { 200: stopListSchema, ...ERROR_RESPONSES },
    },
    handler: async ({ query }) => ({ stops: await searchStops(database, query.searchText) }),
  });

  server.post('/orders', {
    onRequest: requireDispatcher,
    schema: { summary: 'Create a draft', body: createOrderInputSchema, response: ACTION_RESPONSES },
    handler: ({ user, body }) => createDraft(context, user, { kind: 'createOrder', ...body }),
  });

  server.put('/orders/:id', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Replace the content of a draft',
      params: idParamsSchema,
      body: updateOrderInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, body }) =>
      executeDispatcherAction(context, user, { kind: 'updateOrder', orderId: params.id, ...body }),
  });

  server.delete('/orders/:id', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Delete a draft',
      params: idParamsSchema,
      querystring: actionInputSchema,
      response: NO_CONTENT_RESPONSES,
    },
    handler: async ({ user, params, query }, reply) => {
      await deleteDraft(context, user, { kind: 'deleteOrder', orderId: params.id, ...query });
      return reply.status(204).send();
    },
  });

  server.post('/orders/:id/assign', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Assign a draft to a driver',
      params: idParamsSchema,
      body: assignOrderInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, body }) =>
      executeDispatcherAction(context, user, { kind: 'assignOrder', orderId: params.id, ...body }),
  });

  server.post('/orders/:id/cancel', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Cancel an order',
      params: idParamsSchema,
      body: actionInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, body }) =>
      executeDispatcherAction(context, user, { kind: 'cancelOrder', orderId: params.id, ...body }),
  });
};
