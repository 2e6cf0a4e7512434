import { isOrderInTab, type OrderPage } from '@kilopost/domain';
import { getErrorCode } from '../core/api-error';
import { ordersEvicted, ordersReceived } from '../store/orders.slice';
import { orderListChanged } from '../store/sync-status.slice';
import { recordServerContact, type SyncContext } from './sync-context';

/** Neither load rejects: a failure goes to `selectOrderListStatus`. */
export interface OrderLoader {
  refreshOrders: () => Promise<void>;
  /** Does nothing when there is no older page or one is loading. */
  loadOlderOrders: () => Promise<void>;
  abortRefresh: () => void;
}

/**
 * On weak signal a phone reports a connection throughout, so `onReconnect` is called for the first
 * refresh that succeeds after one that got no answer.
 */
export function createOrderLoader(context: SyncContext, onReconnect: () => void): OrderLoader {
  const { store, repository, reportError } = context;
  let etag: string | undefined;
  let refreshController = new AbortController();
  let hasOlderPages = false;

  function applyFirstPage({ orders, nextCursor }: OrderPage): void {
    store.dispatch(ordersReceived(orders));

    const state = store.getState();
    const retainedIds = new Set([
      ...orders.map(order => order.id),
      ...state.outbox.items.map(item => item.orderId),
      ...state.orders.cancellationNoticeIds,
    ]);
    // The driver may be reading an older page, so those orders stay until the next app start.
    const evictedOrders = Object.values(state.orders.entities).filter(
      order => !retainedIds.has(order.id) && !(hasOlderPages && isOrderInTab(order, 'done')),
    );
    store.dispatch(ordersEvicted(evictedOrders.map(order => order.id)));
    if (!hasOlderPages) store.dispatch(orderListChanged({ nextCursor }));
  }

  function recordListError(error: unknown): void {
    reportError(error);
    store.dispatch(orderListChanged({ errorCode: getErrorCode(error) }));
  }

  function abortRefresh(): void {
    refreshController.abort();
  }

  async function refreshOrders(): Promise<void> {
    // An earlier response could evict an order that a later one has added.
    abortRefresh();
    refreshController = new AbortController();
    const { signal } = refreshController;
    try {
      const response = await repository.fetchFirstPage(etag, signal);
      if (signal.aborted) return;
      if (response) {
        etag = response.etag;
        applyFirstPage(response.data);
      }
      if (store.getState().syncStatus.orderList.errorCode === 'network_unreachable') onReconnect();
      store.dispatch(orderListChanged({ hasLoaded: true, errorCode: null }));
      recordServerContact(context);
    } catch (error) {
      if (!signal.aborted) recordListError(error);
    }
  }

  async function loadOlderOrders(): Promise<void> {
    const { nextCursor, isLoadingOlder } = store.getState().syncStatus.orderList;
    if (nextCursor === null || isLoadingOlder) return;
    store.dispatch(orderListChanged({ isLoadingOlder: true }));
    try {
      const page = await repository.fetchOlderPage(nextCursor);
      hasOlderPages = true;
      store.dispatch(ordersReceived(page.orders));
      store.dispatch(orderListChanged({ nextCursor: page.nextCursor, errorCode: null }));
      recordServerContact(context);
    } catch (error) {
      recordListError(error);
    } finally {
      store.dispatch(orderListChanged({ isLoadingOlder: false }));
    }
  }

  return { refreshOrders, loadOlderOrders, abortRefresh };
}
