import { isOrderInTab, type DriverAction, type Order, type OrderTab } from '@kilopost/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isQueued } from './outbox-item';
import { projectOrder } from './project-order';
import type { RootState } from './root-reducer';

type OrderComparator = (first: Order, second: Order) => number;

const compareBySchedule: OrderComparator = (first, second) =>
  `${first.plannedDate}${first.code}` < `${second.plannedDate}${second.code}` ? -1 : 1;

const compareByProgress: OrderComparator = (first, second) =>
  Number(second.status === 'in_progress') - Number(first.status === 'in_progress') ||
  compareBySchedule(first, second);

const selectQueuedActionsByOrderId = createSelector(
  [(state: RootState) => state.outbox.items],
  items => {
    const actionsByOrderId: Record<string, DriverAction[]> = {};
    for (const { orderId, action } of items.filter(isQueued))
      (actionsByOrderId[orderId] ??= []).push(action);
    return actionsByOrderId;
  },
);

// Each action is its own argument, so the result is reused when other orders' items change.
const getProjectedOrder = weakMapMemoize(
  (serverOrder: Order, ...actions: DriverAction[]) => projectOrder(serverOrder, actions).order,
);

/** Returns the server's copy of an order with the queued actions applied. */
export function selectOrder(state: RootState, orderId: string): Order | undefined {
  const serverOrder = state.orders.entities[orderId];
  const actions = selectQueuedActionsByOrderId(state)[orderId] ?? [];
  return serverOrder && getProjectedOrder(serverOrder, ...actions);
}

const selectOrders = createSelector(
  [(state: RootState) => state.orders.entities, selectQueuedActionsByOrderId],
  (serverOrders, actionsByOrderId) =>
    Object.values(serverOrders).map(order =>
      getProjectedOrder(order, ...(actionsByOrderId[order.id] ?? [])),
    ),
);

function createTabSelector(
  tab: OrderTab,
  compareOrders: OrderComparator,
): (state: RootState) => string[] {
  return createSelector(
    [selectOrders],
    orders =>
      orders
        .filter(order => isOrderInTab(order, tab))
        .sort(compareOrders)
        .map(order => order.id),
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

const ORDER_IDS_SELECTOR_BY_TAB = {
  new: createTabSelector('new', compareBySchedule),
  active: createTabSelector('active', compareByProgress),
  done: createTabSelector('done', (first, second) => compareBySchedule(second, first)),
};

export function selectOrderIdsInTab(state: RootState, tab: OrderTab): string[] {
  return ORDER_IDS_SELECTOR_BY_TAB[tab](state);
}

export function selectHasUnsyncedItems(state: RootState, orderId: string): boolean {
  return orderId in selectQueuedActionsByOrderId(state);
}

export function selectCancellationNoticeOrderIds(state: RootState): string[] {
  return state.orders.cancellationNoticeIds;
}

export const selectOrderListStatus = createSelector(
  [
    (state: RootState) => state.syncStatus.orderList,
    (state: RootState) => state.orders.ids.length > 0,
  ],
  ({ hasLoaded, errorCode, nextCursor, isLoadingOlder }, hasCachedOrders) => ({
    isLoading: !hasLoaded && !hasCachedOrders && errorCode === null,
    errorCode,
    hasOlderOrders: nextCursor !== null,
    isLoadingOlder,
  }),
);
