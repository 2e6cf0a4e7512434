import { createFieldViolation, type RuleViolation } from '../errors';
import { MAX_EXPENSES_PER_ORDER } from '../limits';
import type { DriverActionOf } from '../schemas/driver-action';
import type { Expense, ExpenseStatus, Order, OrderStatus } from '../schemas/order';
import { addDays, getVietnamDayStart, HOUR_MS, toVietnamDate } from '../vietnam-time';
import {
  createIdConflictViolation,
  createNotFoundViolation,
  findOrderStatusViolation,
} from './common-violations';
import { findExpense, isMediaIdTaken, listMediaIds } from './order-queries';

const EXPENSE_ORDER_STATUSES: readonly OrderStatus[] = ['accepted', 'in_progress', 'completed'];
const MAX_DAYS_BEFORE_PLANNED_DATE = 2;
const MAX_FUTURE_OFFSET_MS = HOUR_MS;

/** Both ends are inclusive. `earliest` is after `latest` while the order is still too far ahead. */
export interface SpentAtRange {
  earliest: Date;
  latest: Date;
}

/** `total` is pending plus approved. */
export type ExpenseTotals = Record<ExpenseStatus | 'total', number>;

export type DuplicateCandidate = Pick<
  Expense,
  'id' | 'driverId' | 'type' | 'amount' | 'spentAt' | 'status'
>;

export function canLogExpenses(order: Order): boolean {
  return EXPENSE_ORDER_STATUSES.includes(order.status);
}

export function isExpenseLimitReached(order: Order): boolean {
  return order.expenses.length >= MAX_EXPENSES_PER_ORDER;
}

export function getSpentAtRange(plannedDate: string, currentTime: Date): SpentAtRange {
  return {
    earliest: getVietnamDayStart(addDays(plannedDate, -MAX_DAYS_BEFORE_PLANNED_DATE)),
    latest: new Date(currentTime.getTime() + MAX_FUTURE_OFFSET_MS),
  };
}

/** Returns the end of `range` that `spentAt` exceeds, or undefined when it is inside the range. */
export function findExceededSpentAtBound(
  spentAt: Date,
  range: SpentAtRange,
): keyof SpentAtRange | undefined {
  if (spentAt < range.earliest) return 'earliest';
  if (spentAt > range.latest) return 'latest';
  return undefined;
}

export function computeExpenseTotals(
  expenses: readonly Pick<Expense, 'status' | 'amount'>[],
): ExpenseTotals {
  const totals = { pending: 0, approved: 0, rejected: 0 };
  for (const { status, amount } of expenses) totals[status] += amount;
  return { ...totals, total: totals.pending + totals.approved };
}

/** Returns the first other expense of the same driver, type, amount and day. Rejected ones never match. */
export function findPossibleDuplicate(
  expense: DuplicateCandidate,
  candidates: readonly DuplicateCandidate[],
): DuplicateCandidate | undefined {
  if (expense.status === 'rejected') return undefined;
  return candidates.find(
    candidate =>
      candidate.id !== expense.id &&
      candidate.status !== 'rejected' &&
      candidate.driverId === expense.driverId &&
      candidate.type === expense.type &&
      candidate.amount === expense.amount &&
      toVietnamDate(candidate.spentAt) === toVietnamDate(expense.spentAt),
  );
}

/** A review is final: a reviewed expense accepts no update, deletion or second review. */
export function findExpenseLockViolation(
  order: Order,
  expenseId: string,
): RuleViolation | undefined {
  const expense = findExpense(order, expenseId);
  if (!expense) return createNotFoundViolation('expense', expenseId);
  if (expense.status === 'pending') return undefined;
  return {
    code: `expense_already_${expense.status}`,
    message: `expense ${expenseId} is already ${expense.status}`,
  };
}

function findSpentAtViolation(
  order: Order,
  spentAt: string,
  currentTime: Date,
): RuleViolation | undefined {
  const range = getSpentAtRange(order.plannedDate, currentTime);
  if (!findExceededSpentAtBound(new Date(spentAt), range)) return undefined;
  return createFieldViolation(
    'spent_at_out_of_range',
    'spentAt',
    `spentAt must be between ${range.earliest.toISOString()} and ${range.latest.toISOString()}, received ${spentAt}`,
  );
}

function findReceiptIdViolation(
  order: Order,
  expenseId: string,
  receiptPhotoId: string | null,
): RuleViolation | undefined {
  if (receiptPhotoId === null || receiptPhotoId === findExpense(order, expenseId)?.receiptPhotoId)
    return undefined;
  return isMediaIdTaken(order, receiptPhotoId)
    ? createIdConflictViolation(receiptPhotoId)
    : undefined;
}

export function findCreateExpenseViolation(
  order: Order,
  action: DriverActionOf<'createExpense'>,
  currentTime: Date,
): RuleViolation | undefined {
  if (findExpense(order, action.id)) return createIdConflictViolation(action.id);
  if (isExpenseLimitReached(order))
    return {
      code: 'limit_exceeded',
      message: `an order has at most ${MAX_EXPENSES_PER_ORDER} expenses`,
    };
  return (
    findOrderStatusViolation(order, EXPENSE_ORDER_STATUSES) ??
    findSpentAtViolation(order, action.spentAt, currentTime) ??
    findReceiptIdViolation(order, action.id, action.receiptPhotoId)
  );
}

export function findUpdateExpenseViolation(
  order: Order,
  action: DriverActionOf<'updateExpense'>,
  currentTime: Date,
): RuleViolation | undefined {
  return (
    findExpenseLockViolation(order, action.expenseId) ??
    findSpentAtViolation(order, action.spentAt, currentTime) ??
    findReceiptIdViolation(order, action.expenseId, action.receiptPhotoId)
  );
}

export function findReceiptViolation(
  order: Order,
  action: DriverActionOf<'addPhoto'>,
): RuleViolation | undefined {
  const expense = findExpense(order, action.expenseId);
  if (!expense) return createNotFoundViolation('expense', action.expenseId);
  if (expense.receiptPhotoId !== action.id) {
    return {
      code: 'receipt_mismatch',
      message: `expense ${expense.id} has receiptPhotoId ${expense.receiptPhotoId}, received ${action.id}`,
    };
  }
  if (listMediaIds(order).includes(action.id)) return createIdConflictViolation(action.id);
  return undefined;
}
