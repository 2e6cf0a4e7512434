import type { RuleViolation } from '../errors';
import type { DispatcherAction } from '../schemas/dispatcher-action';
import type { Order, OrderStatus } from '../schemas/order';
import type { User } from '../schemas/user';
import { findOrderStatusViolation } from './common-violations';
import { findExpenseLockViolation } from './expense-rules';
import { findAssignmentViolation, findOrderContentViolation } from './order-content-rules';
import { findExpense } from './order-queries';

const CANCELLABLE_STATUSES: readonly OrderStatus[] = [
  'draft',
  'assigned',
  'accepted',
  'rejected',
  'in_progress',
];

export function canCancelOrder(order: Order): boolean {
  return CANCELLABLE_STATUSES.includes(order.status);
}

/** Only a draft can be edited, assigned or deleted. */
export function findDraftViolation(order: Order): RuleViolation | undefined {
  return findOrderStatusViolation(order, ['draft']);
}

function findVersionViolation(
  currentVersion: number | undefined,
  expectedVersion: number,
): RuleViolation | undefined {
  if (currentVersion === expectedVersion) return undefined;
  return {
    code: 'version_conflict',
    message: `expectedVersion is ${expectedVersion}, but the current version is ${currentVersion}`,
  };
}

/**
 * Returns the rule that `action` violates on `order`, or undefined when the action is allowed.
 * `driver` is the account that the action's `driverId` names, if there is one.
 */
export function findDispatcherRuleViolation(
  order: Order,
  action: DispatcherAction,
  driver: User | undefined,
): RuleViolation | undefined {
  switch (action.kind) {
    case 'updateOrder':
      return (
        findDraftViolation(order) ??
        findVersionViolation(order.version, action.expectedVersion) ??
        findOrderContentViolation(action, driver)
      );
    case 'assignOrder':
      return findDraftViolation(order) ?? findAssignmentViolation(order.legs, driver);
    case 'cancelOrder':
      return findOrderStatusViolation(order, CANCELLABLE_STATUSES);
    case 'approveExpense':
    case 'rejectExpense':
      return (
        findExpenseLockViolation(order, action.expenseId) ??
        findVersionViolation(findExpense(order, action.expenseId)?.version, action.expectedVersion)
      );
  }
}
