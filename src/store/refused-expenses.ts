import {
  findExpense,
  findExpenseLockViolation,
  type DriverActionOf,
  type Expense,
  type Order,
  type Photo,
} from '@kilopost/domain';
import type { AppErrorCode } from '../core/api-error';
import {
  getRecordId,
  isDispatcherDecision,
  isFailed,
  type FailedItem,
  type OutboxItem,
} from './outbox-item';

const EXPENSE_ACTION_KINDS = ['createExpense', 'updateExpense', 'deleteExpense'] as const;

type ExpenseActionKind = (typeof EXPENSE_ACTION_KINDS)[number];
type FailedExpenseItem = FailedItem & { action: DriverActionOf<ExpenseActionKind> };

export type ExpenseValues = Pick<
  Expense,
  'type' | 'amount' | 'note' | 'spentAt' | 'receiptPhotoId'
>;

/** The combined effect of the failed items of one expense. */
export interface RefusedExpense {
  expenseId: string;
  kind: ExpenseActionKind;
  /** What the driver entered last. */
  values: ExpenseValues;
  receipt: Photo | null;
  failureCode: AppErrorCode;
  canCorrect: boolean;
}

function isFailedExpenseItem(item: OutboxItem): item is FailedExpenseItem {
  return isFailed(item) && EXPENSE_ACTION_KINDS.some(kind => kind === item.action.kind);
}

export function listFailedExpenseItems(
  items: readonly OutboxItem[],
  expenseId: string,
): FailedExpenseItem[] {
  return items.filter(isFailedExpenseItem).filter(item => getRecordId(item.action) === expenseId);
}

export function findPhotoAction(
  items: readonly OutboxItem[],
  photoId: string | null,
): DriverActionOf<'addPhoto'> | undefined {
  return items
    .map(item => item.action)
    .filter(action => action.kind === 'addPhoto')
    .find(action => action.id === photoId);
}

function findReceipt(
  items: readonly OutboxItem[],
  serverExpense: Expense | undefined,
  photoId: string | null,
): Photo | null {
  if (serverExpense?.receipt?.id === photoId) return serverExpense.receipt;
  const action = findPhotoAction(items, photoId);
  return action ? { ...action, remoteUrl: null } : null;
}

function describeRefusedExpense(
  items: readonly OutboxItem[],
  order: Order,
  expenseId: string,
): RefusedExpense | undefined {
  const failedItems = listFailedExpenseItems(items, expenseId);
  const actions = failedItems.map(item => item.action);
  const serverExpense = findExpense(order, expenseId);
  const firstItem = failedItems.at(0);
  const lastItem = failedItems.at(-1);
  const content = actions.filter(action => action.kind !== 'deleteExpense').at(-1) ?? serverExpense;
  if (!firstItem || !lastItem || !content) return undefined;

  const { type, amount, note, spentAt, receiptPhotoId } = content;
  const isDeletion = lastItem.action.kind === 'deleteExpense';
  const { failureCode } = lastItem.failureCode === 'earlier_item_failed' ? firstItem : lastItem;
  const isLocked =
    isDispatcherDecision(failureCode) ||
    order.status === 'cancelled' ||
    (serverExpense !== undefined && findExpenseLockViolation(order, expenseId) !== undefined);
  return {
    expenseId,
    kind: isDeletion ? 'deleteExpense' : firstItem.action.kind,
    values: { type, amount, note, spentAt, receiptPhotoId },
    receipt: findReceipt(items, serverExpense, receiptPhotoId),
    failureCode,
    canCorrect: !isLocked && !isDeletion && !lastItem.isSuperseded,
  };
}

export function listRefusedExpenses(items: readonly OutboxItem[], order: Order): RefusedExpense[] {
  const failedItems = items.filter(isFailedExpenseItem).filter(item => item.orderId === order.id);
  const expenseIds = new Set(failedItems.map(item => getRecordId(item.action)));
  return [...expenseIds].flatMap(
    expenseId => describeRefusedExpense(items, order, expenseId) ?? [],
  );
}
