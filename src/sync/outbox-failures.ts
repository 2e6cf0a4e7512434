import type { DriverAction, Order } from '@kilopost/domain';
import type { AppErrorCode } from '../core/api-error';
import {
  canRetryItem,
  getRecordId,
  isDispatcherDecision,
  isFailed,
  isMediaAction,
  isQueued,
  listTopLevelItems,
  type OutboxItem,
} from '../store/outbox-item';
import { listQueuedActions, projectOrder } from '../store/project-order';

/** Of two actions with the same key, the later one replaces the effect of the earlier one. */
function getSupersessionKey(action: DriverAction): string {
  switch (action.kind) {
    case 'createCheckIn':
    case 'saveSignature':
      return `${action.kind}:${action.stopId}`;
    // An update or a deletion needs the record, so it never replaces the creation.
    case 'addPhoto':
    case 'createExpense':
      return action.actionId;
    default:
      return getRecordId(action);
  }
}

/** Marks each failed item that a later queued item replaces, so a retry cannot undo that one. */
export function markSupersededItems(items: OutboxItem[]): OutboxItem[] {
  const lastQueuedIndexByKey = new Map<string, number>();
  items.forEach((item, index) => {
    if (isQueued(item)) lastQueuedIndexByKey.set(getSupersessionKey(item.action), index);
  });
  return items.map((item, index) => {
    const lastQueuedIndex = lastQueuedIndexByKey.get(getSupersessionKey(item.action)) ?? -1;
    return isFailed(item) && lastQueuedIndex > index ? { ...item, isSuperseded: true } : item;
  });
}

function failMatchingItems(
  items: OutboxItem[],
  failureCode: AppErrorCode,
  isMatch: (item: OutboxItem) => boolean,
): OutboxItem[] {
  return items.map(item => (isQueued(item) && isMatch(item) ? { ...item, failureCode } : item));
}

/** A later edit of the expense may keep the receipt of a failed one, and then has to send it. */
function moveReceiptToLaterEdit(items: OutboxItem[], failedItem: OutboxItem): OutboxItem[] {
  const receipt = items.find(item => item.parentId === failedItem.id);
  if (!receipt) return items;
  const laterEdit = items
    .filter(isQueued)
    .find(
      ({ action }) =>
        action.kind === 'updateExpense' && action.receiptPhotoId === getRecordId(receipt.action),
    );
  if (!laterEdit) return items;
  return items
    .filter(item => item !== receipt)
    .flatMap(item => (item === laterEdit ? [item, { ...receipt, parentId: item.id }] : item));
}

/** A completed stop could never take the failed evidence, even if it has enough without it. */
function isBlockedByEvidence(action: DriverAction, failedAction: DriverAction): boolean {
  return (
    isMediaAction(failedAction) &&
    action.kind === 'completeStop' &&
    action.stopId === failedAction.stopId
  );
}

function failCancelledOrder(items: OutboxItem[], orderId: string): OutboxItem[] {
  // The server still accepts the receipt of an expense that it already has.
  const acceptedReceipts = listTopLevelItems(items).filter(
    ({ action }) => action.kind === 'addPhoto' && action.expenseId !== null,
  );
  return failMatchingItems(
    items,
    'order_cancelled',
    item => item.orderId === orderId && !acceptedReceipts.includes(item),
  );
}

function listValidActionIds(items: OutboxItem[], serverOrder: Order): Set<string> {
  return projectOrder(serverOrder, listQueuedActions(items, serverOrder.id)).appliedActionIds;
}

/**
 * Fails an item and, in the same change, every queued item that depends on it. So no upload is
 * spent on a certain refusal, and one Retry requeues all of them.
 */
export function failItem(
  items: OutboxItem[],
  failedItem: OutboxItem,
  failureCode: AppErrorCode,
  serverOrder: Order | undefined,
): OutboxItem[] {
  let nextItems = failMatchingItems(items, failureCode, item => item.id === failedItem.id);
  if (failureCode === 'order_cancelled') return failCancelledOrder(nextItems, failedItem.orderId);

  const dependentCode = isDispatcherDecision(failureCode) ? failureCode : 'earlier_item_failed';
  nextItems = failMatchingItems(
    moveReceiptToLaterEdit(nextItems, failedItem),
    dependentCode,
    item => item.parentId === failedItem.id || isBlockedByEvidence(item.action, failedItem.action),
  );
  if (serverOrder) {
    const previouslyValidIds = listValidActionIds(items, serverOrder);
    const validIds = listValidActionIds(nextItems, serverOrder);
    nextItems = failMatchingItems(
      nextItems,
      dependentCode,
      item => previouslyValidIds.has(item.id) && !validIds.has(item.id),
    );
  }
  return markSupersededItems(nextItems);
}

function belongsToAny(item: OutboxItem, itemIds: string[]): boolean {
  return itemIds.some(id => id === item.id || id === item.parentId);
}

/** Removes the items and the receipts that were saved with them. */
export function removeItems(items: OutboxItem[], itemIds: string[]): OutboxItem[] {
  return items.filter(item => !belongsToAny(item, itemIds));
}

/** Moves the retryable items of an order to the end of the queue, in their original order. */
export function requeueFailedItems(items: OutboxItem[], orderId: string): OutboxItem[] {
  const itemIds = listTopLevelItems(items)
    .filter(item => item.orderId === orderId && canRetryItem(item))
    .map(item => item.id);
  const requeuedItems = items
    .filter(item => belongsToAny(item, itemIds))
    .map(({ failureCode, lastError, ...item }) => ({ ...item, attempts: 0, serverErrorCount: 0 }));
  return [...removeItems(items, itemIds), ...requeuedItems];
}
