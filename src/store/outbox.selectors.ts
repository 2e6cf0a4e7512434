import type { MediaAction } from '@kilopost/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../core/api-error';
import {
  getRecordId,
  isFailed,
  isMediaAction,
  isQueued,
  listTopLevelItems,
  type OutboxItem,
} from './outbox-item';
import { listRefusedExpenses } from './refused-expenses';
import type { RootState } from './root-reducer';

const EMPTY_LIST: never[] = [];

/** Nearly every order has no failure, and its screens must not render when the outbox changes. */
function reuseEmptyList<Element>(list: Element[]): Element[] {
  return list.length === 0 ? EMPTY_LIST : list;
}

export function selectOutboxItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

export const selectTopLevelItems = createSelector([selectOutboxItems], listTopLevelItems);

export const selectAllFailedItems = createSelector([selectTopLevelItems], items =>
  reuseEmptyList(items.filter(isFailed)),
);

export function selectFailedCount(state: RootState): number {
  return selectAllFailedItems(state).length;
}

export function selectPendingCount(state: RootState): number {
  return selectTopLevelItems(state).length - selectFailedCount(state);
}

export const selectFailedItems = createSelector(
  [selectAllFailedItems, (_state: RootState, orderId: string) => orderId],
  (items, orderId) => reuseEmptyList(items.filter(item => item.orderId === orderId)),
);

export const selectRefusedExpenses = createSelector(
  [selectOutboxItems, (state: RootState, orderId: string) => state.orders.entities[orderId]],
  (items, order) => reuseEmptyList(order ? listRefusedExpenses(items, order) : []),
);

const selectUnsyncedRecordIds = createSelector([selectOutboxItems], items => {
  const actions = items.filter(isQueued).map(item => item.action);
  const photoActions = actions.filter(action => action.kind === 'addPhoto');
  return new Set([...actions.map(getRecordId), ...photoActions.map(action => action.expenseId)]);
});

/** A stop is unsynced while its completion is queued, and an expense also while its receipt is. */
export function selectIsRecordUnsynced(state: RootState, recordId: string): boolean {
  return selectUnsyncedRecordIds(state).has(recordId);
}

/** Returns why the queue is waiting or the latest refresh failed, or null when both succeeded. */
export function selectSyncErrorCode(state: RootState): AppErrorCode | null {
  return state.outbox.items.find(isQueued)?.lastError ?? state.syncStatus.orderList.errorCode;
}

/** Returns the action with the image of `item`: its own, or the receipt that was saved with it. */
export function selectMediaAction(state: RootState, item: OutboxItem): MediaAction | undefined {
  const { action } = state.outbox.items.find(({ parentId }) => parentId === item.id) ?? item;
  return isMediaAction(action) ? action : undefined;
}
