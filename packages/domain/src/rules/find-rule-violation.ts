import type { RuleViolation } from '../errors';
import type { DriverAction } from '../schemas/driver-action';
import type { Order } from '../schemas/order';
import { findOrderStatusViolation } from './common-violations';
import {
  findCreateExpenseViolation,
  findExpenseLockViolation,
  findReceiptViolation,
  findUpdateExpenseViolation,
} from './expense-rules';
import { findExpense } from './order-queries';
import {
  findCheckInViolation,
  findCompleteStopViolation,
  findDeletePhotoViolation,
  findSignatureViolation,
  findStartLegViolation,
  findStopPhotoViolation,
} from './trip-rules';

function isExpectedReceipt(order: Order, action: DriverAction): boolean {
  return (
    action.kind === 'addPhoto' && findExpense(order, action.expenseId)?.receiptPhotoId === action.id
  );
}

/** Returns the rule that `action` violates on `order`, or undefined when the action is allowed. */
export function findRuleViolation(
  order: Order,
  action: DriverAction,
  currentTime: Date,
): RuleViolation | undefined {
  // The expenses of a cancelled order are still reviewed, so their receipts are still accepted.
  if (order.status === 'cancelled' && !isExpectedReceipt(order, action)) {
    return { code: 'order_cancelled', message: 'Order was cancelled' };
  }

  switch (action.kind) {
    case 'acceptOrder':
    case 'rejectOrder':
      return findOrderStatusViolation(order, ['assigned']);
    case 'startLeg':
      return findStartLegViolation(order, action);
    case 'createCheckIn':
      return findCheckInViolation(order, action);
    case 'addPhoto':
      return action.expenseId === null
        ? findStopPhotoViolation(order, action)
        : findReceiptViolation(order, action);
    case 'deletePhoto':
      return findDeletePhotoViolation(order, action);
    case 'saveSignature':
      return findSignatureViolation(order, action);
    case 'completeStop':
      return findCompleteStopViolation(order, action);
    case 'createExpense':
      return findCreateExpenseViolation(order, action, currentTime);
    case 'updateExpense':
      return findUpdateExpenseViolation(order, action, currentTime);
    case 'deleteExpense':
      return findExpenseLockViolation(order, action.expenseId);
  }
}
