import {
  actionInputSchema,
  approveExpenseInputSchema,
  createExpenseInputSchema,
  EXPENSE_STATUSES,
  expensePageSchema,
  expenseResponseSchema,
  idSchema,
  rejectExpenseInputSchema,
  timestampInputSchema,
  updateExpenseInputSchema,
} from '@kilopost/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createCursorSchema } from '../../http/paging';
import {
  ACTION_RESPONSES,
  createOptionalParameterSchema,
  ERROR_RESPONSES,
  idParamsSchema,
} from '../../http/route-schemas';
import type { ServerContext } from '../../server-context';
import { requireRole } from '../auth/require-role';
import { executeDispatcherAction } from '../orders/dispatcher-actions.service';
import { executeDriverAction } from '../orders/driver-actions.service';
import { getExpensePage, getReviewExpense } from './review-queue.service';

const expenseQuerySchema = z.object({
  status: createOptionalParameterSchema(z.enum(EXPENSE_STATUSES)),
  driverId: createOptionalParameterSchema(idSchema),
  cursor: createCursorSchema(z.tuple([timestampInputSchema, idSchema])),
});

export const expenseRoutes: FastifyPluginAsyncZod<ServerContext> = async (server, context) => {
  const { database } = context;
  const requireDriver = requireRole(context, 'driver');
  const requireDispatcher = requireRole(context, 'dispatcher');

  server.post('/expenses', {
    onRequest: requireDriver,
    schema: {
      summary: 'Log an expense',
      body: createExpenseInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, body }) =>
      executeDriverAction(context, user, { kind: 'createExpense', ...body }),
  });

  server.put('/expenses/:id', {
    onRequest: requireDriver,
    schema: {
      summary: 'Replace the content of a pending expense',
      params: idParamsSchema,
      body: updateExpenseInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, body }) =>
      executeDriverAction(context, user, { kind: 'updateExpense', expenseId: params.id, ...body }),
  });

  server.delete('/expenses/:id', {
    onRequest: requireDriver,
    schema: {
      summary: 'Delete a pending expense',
      params: idParamsSchema,
      querystring: actionInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params, query }) =>
      executeDriverAction(context, user, { kind: 'deleteExpense', expenseId: params.id, ...query }),
  });

  server.get('/expenses', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'List expenses across orders, with their count and total',
      querystring: expenseQuerySchema,
      response: { 200: expensePageSchema, ...ERROR_RESPONSES },
    },
    handler: ({ query }) => getExpensePage(database, query),
  });

  server.get('/expenses/:id', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Get an expense for review',
      params: idParamsSchema,
      response: { 200: expenseResponseSchema, ...ERROR_RESPONSES },
    },
    handler: async ({ params }) => ({ expense: await getReviewExpense(database, params.id) }),
  });

  server.post('/expenses/:id/approve', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Approve a pending expense',
      params: idParamsSchema,
      body: approveExpenseInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params: { id }, body }) =>
      executeDispatcherAction(context, user, { kind: 'approveExpense', expenseId: id, ...body }),
  });

  server.post('/expenses/:id/reject', {
    onRequest: requireDispatcher,
    schema: {
      summary: 'Reject a pending expense',
      params: idParamsSchema,
      body: rejectExpenseInputSchema,
      response: ACTION_RESPONSES,
    },
    handler: ({ user, params: { id }, body }) =>
      executeDispatcherAction(context, user, { kind: 'rejectExpense', expenseId: id, ...body }),
  });
};
