import type { OrderTab } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Button } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Screen, screenContentStyle } from '../../../../shared/components/screen.component';
import { EmptyState, LoadingSkeleton } from '../../../../shared/components/states.component';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useRefreshControl } from '../../../../shared/hooks/use-refresh-control';
import { OrderListNotices } from './order-list-notices.component';
import { useOrderListViewModel, type OrderListViewModel } from './order-list.view-model';
import { OrderRow } from './order-row.component';

const TAB_BY_ROUTE_NAME = { NewOrders: 'new', ActiveOrders: 'active', DoneOrders: 'done' } as const;

const EMPTY_ICONS = {
  new: 'file-tray-outline',
  active: 'navigate-outline',
  done: 'checkmark-done-outline',
} as const;

function renderOrderRow({ item: orderId }: ListRenderItemInfo<string>): ReactElement {
  return <OrderRow orderId={orderId} />;
}

interface EmptyListProps {
  tab: OrderTab;
  viewModel: OrderListViewModel;
}

function EmptyList({ tab, viewModel }: EmptyListProps): ReactElement {
  const { t } = useTranslation();
  const retry = useAsyncTask(viewModel.refreshOrders);
  const { isLoading, loadErrorCode, hasOrdersInAnyTab } = viewModel;

  if (isLoading) return <LoadingSkeleton />;
  if (loadErrorCode) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('orders.loadFailed')}
        message={t(`errors.${loadErrorCode}`)}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="outline"
          isCompact
          isLoading={retry.isRunning}
          onPress={retry.runTask}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={EMPTY_ICONS[tab]}
      title={t(`orders.emptyTitle.${hasOrdersInAnyTab ? tab : 'new'}`)}
      message={t(`orders.emptyMessage.${tab}`)}
    />
  );
}

interface OrderListScreenProps {
  route: { name: keyof typeof TAB_BY_ROUTE_NAME };
}

export function OrderListScreen({ route }: OrderListScreenProps): ReactElement {
  const { t } = useTranslation();
  const tab = TAB_BY_ROUTE_NAME[route.name];
  const viewModel = useOrderListViewModel(tab);
  const refreshControl = useRefreshControl(viewModel.refreshOrders);
  const { orderIds, today, hasOlderOrders, loadOlderOrders } = viewModel;

  const countText = hasOlderOrders
    ? t('orders.latestOrderCount', { orderCount: orderIds.length })
    : t('orders.orderCount', { count: orderIds.length });
  const header = (
    <Header
      title={t(`orders.tab.${tab}`)}
      subtitle={orderIds.length > 0 ? countText : undefined}
      leading="none"
    />
  );
  // Reaching the end loads the next page. The button shows that, and retries after a failure.
  const olderOrdersButton = (
    <Button
      label={t('orders.loadOlder')}
      variant="text"
      isCompact
      isLoading={viewModel.isLoadingOlder}
      onPress={loadOlderOrders}
    />
  );

  return (
    <Screen isTab isScrollable={false} header={header}>
      <FlatList
        testID="order-list"
        data={orderIds}
        // A memoized row would keep saying "Today" after midnight.
        keyExtractor={orderId => `${today}/${orderId}`}
        renderItem={renderOrderRow}
        contentContainerStyle={screenContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={
          viewModel.hasNotices ? <OrderListNotices viewModel={viewModel} /> : null
        }
        ListEmptyComponent={<EmptyList tab={tab} viewModel={viewModel} />}
        ListFooterComponent={hasOlderOrders ? olderOrdersButton : null}
        onEndReached={hasOlderOrders ? () => loadOlderOrders() : null}
      />
    </Screen>
  );
}
