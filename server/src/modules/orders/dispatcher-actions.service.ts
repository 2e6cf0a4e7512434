import {
  applyDispatcherAction,
  findDispatcherRuleViolation,
  findExpense,
  type ActionResponse,
  type DispatcherAction,
  type Order,
  type User,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { assertNoViolation, throwNotFound } from '../../http/api-error';
import type { ServerContext } from '../../server-context';
import { updateExpenseReview } from '../expenses/expenses.repository';
import { findUser } from '../users/users.repository';
import { replaceDraftContent } from './drafts.repository';
import { executeOrderAction } from './order-actions.service';

/** Writes the rows that `action` changed. `order` is the state after the action. */
async function saveDispatcherAction(
  transaction: Database,
  order: Order,
  action: DispatcherAction,
  dispatcher: User,
): Promise<void> {
  switch (action.kind) {
    case 'updateOrder':
      return replaceDraftContent(transaction, order);
    case 'approveExpense':
    case 'rejectExpense': {
      const { expenseId } = action;
      const expense = findExpense(order, expenseId) ?? throwNotFound('expense', expenseId);
      return updateExpenseReview(transaction, expense, dispatcher.id);
    }
    case 'assignOrder':
    case 'cancelOrder':
      // These change only the order's own row.
      return;
  }
}

export function executeDispatcherAction(
  context: ServerContext,
  dispatcher: User,
  action: DispatcherAction,
): Promise<ActionResponse> {
  return executeOrderAction(context, {
    user: dispatcher,
    action,
    async changeOrder(transaction, order, { serverTime }) {
      const driverId = 'driverId' in action ? action.driverId : null;
      const driver = driverId ? await findUser(transaction, driverId) : undefined;
      assertNoViolation(findDispatcherRuleViolation(order, action, driver));
      const nextOrder = applyDispatcherAction(order, action, { dispatcher, driver, serverTime });
      await saveDispatcherAction(transaction, nextOrder, action, dispatcher);
      return nextOrder;
    },
  });
}
