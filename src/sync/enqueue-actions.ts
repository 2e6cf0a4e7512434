import {
  applyDriverAction,
  createNotFoundViolation,
  findExpense,
  findRuleViolation,
  type ActionInput,
  type DriverAction,
  type DriverActionOf,
  type Order,
} from '@kilopost/domain';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { ApiError } from '../core/api-error';
import { driverActionSchema } from '../store/driver-action.schema';
import { selectOrder } from '../store/order.selectors';
import { isFailed, type OutboxItem } from '../store/outbox-item';
import {
  findPhotoAction,
  listFailedExpenseItems,
  type ExpenseValues,
} from '../store/refused-expenses';
import type { UserStore } from '../store/user-store';
import { markSupersededItems, removeItems } from './outbox-failures';

type ActionKind = DriverAction['kind'];

/** An action as a screen describes it. Saving adds `actionId` and `deviceTime`. */
type DriverActionDraftOf<Kind extends ActionKind> = Kind extends ActionKind
  ? Omit<DriverActionOf<Kind>, keyof ActionInput>
  : never;
export type DriverActionDraft = DriverActionDraftOf<ActionKind>;

export interface ExpenseCorrection {
  orderId: string;
  expenseId: string;
  values: ExpenseValues;
  /** Only when the driver took another photo. A receipt that he kept is requeued. */
  newReceipt?: DriverActionDraftOf<'addPhoto'>;
}

function getProjectedOrder(store: UserStore, orderId: string): Order {
  const order = selectOrder(store.getState(), orderId);
  if (!order) throw new ApiError(createNotFoundViolation('order', orderId));
  return order;
}

function createAction(draft: DriverActionDraft, currentTime: Date): DriverAction {
  const result = driverActionSchema.safeParse({
    ...draft,
    actionId: createUuid(),
    deviceTime: currentTime.toISOString(),
  });
  if (result.success) return result.data;
  throw new ApiError({ code: 'validation_failed', message: z.prettifyError(result.error) });
}

/** Throws the first rule that a draft violates, taking the drafts before it as applied. */
function createItems(projectedOrder: Order, drafts: DriverActionDraft[]): OutboxItem[] {
  const currentTime = new Date();
  const items: OutboxItem[] = [];
  let order = projectedOrder;

  for (const draft of drafts) {
    const action = createAction(draft, currentTime);
    const violation = findRuleViolation(order, action, currentTime);
    if (violation) throw new ApiError(violation);
    order = applyDriverAction(order, action);

    const isReceipt = action.kind === 'addPhoto' && action.expenseId !== null;
    items.push({
      id: action.actionId,
      orderId: order.id,
      orderCode: order.code,
      action,
      parentId: isReceipt ? items.at(-1)?.id : undefined,
      attempts: 0,
      serverErrorCount: 0,
    });
  }
  return items;
}

/** Appends all drafts in one write, or none. Resolves once they are on disk. */
export function enqueueDriverActions(
  store: UserStore,
  orderId: string,
  drafts: DriverActionDraft[],
): Promise<void> {
  return store.changeOutbox(items =>
    markSupersededItems([...items, ...createItems(getProjectedOrder(store, orderId), drafts)]),
  );
}

/** Replaces the failed items of an expense in one write, keeping its record ids. */
export function enqueueExpenseCorrection(
  store: UserStore,
  { orderId, expenseId, values, newReceipt }: ExpenseCorrection,
): Promise<void> {
  return store.changeOutbox(items => {
    const order = getProjectedOrder(store, orderId);
    const expenseDraft: DriverActionDraft = findExpense(order, expenseId)
      ? { ...values, kind: 'updateExpense', expenseId }
      : { ...values, kind: 'createExpense', id: expenseId, orderId };
    const keptReceipt = findPhotoAction(items.filter(isFailed), values.receiptPhotoId);
    const receiptDraft = newReceipt ?? keptReceipt;

    const replacedItemIds = listFailedExpenseItems(items, expenseId).map(item => item.id);
    return [
      ...removeItems(items, replacedItemIds).filter(item => item.action !== keptReceipt),
      ...createItems(order, receiptDraft ? [expenseDraft, receiptDraft] : [expenseDraft]),
    ];
  });
}
