import { toVietnamDate, type OrderTab } from '@kilopost/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { AppErrorCode } from '../../../../core/api-error';
import {
  selectCancellationNoticeOrderIds,
  selectFailedCount,
  selectIsOffline,
  selectOrderIdsInTab,
  selectOrderListStatus,
  selectPendingCount,
  useAppSelector,
  useDriverSync,
} from '../../../outbox';

const ORDER_TABS: OrderTab[] = ['new', 'active', 'done'];

export interface OrderListViewModel {
  orderIds: string[];
  /** YYYY-MM-DD in Vietnam. */
  today: string;
  cancelledOrderIds: string[];
  hasNotices: boolean;
  hasOrdersInAnyTab: boolean;
  isLoading: boolean;
  /** Why there is no list to show. */
  loadErrorCode: AppErrorCode | null;
  /** Why the cached list may be out of date, unless the offline banner already says so. */
  refreshErrorCode: AppErrorCode | null;
  hasOlderOrders: boolean;
  isLoadingOlder: boolean;
  refreshOrders: () => Promise<void>;
  loadOlderOrders: () => Promise<void>;
}

export function useOrderListViewModel(tab: OrderTab): OrderListViewModel {
  const { refreshOrders, loadOlderOrders } = useDriverSync();
  const orderIds = useAppSelector(state => selectOrderIdsInTab(state, tab));
  const cancelledOrderIds = useAppSelector(selectCancellationNoticeOrderIds);
  const status = useAppSelector(selectOrderListStatus);
  const isOffline = useAppSelector(selectIsOffline);
  const hasOrdersInAnyTab = useAppSelector(state =>
    ORDER_TABS.some(orderTab => selectOrderIdsInTab(state, orderTab).length > 0),
  );
  const hasOutboxItems = useAppSelector(
    state => selectPendingCount(state) + selectFailedCount(state) > 0,
  );
  // A selector runs at every refresh: on foreground and once a minute.
  const today = useAppSelector(() => toVietnamDate(new Date()));

  useFocusEffect(
    useCallback(() => {
      void refreshOrders();
    }, [refreshOrders]),
  );

  return {
    orderIds,
    today,
    cancelledOrderIds,
    hasNotices:
      cancelledOrderIds.length > 0 || hasOutboxItems || isOffline || status.errorCode !== null,
    hasOrdersInAnyTab,
    isLoading: status.isLoading,
    loadErrorCode: hasOrdersInAnyTab ? null : status.errorCode,
    refreshErrorCode: hasOrdersInAnyTab && !isOffline ? status.errorCode : null,
    hasOlderOrders: tab === 'done' && status.hasOlderOrders,
    isLoadingOlder: status.isLoadingOlder,
    refreshOrders,
    loadOlderOrders,
  };
}
