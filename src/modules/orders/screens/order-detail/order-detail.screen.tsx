import { countCompletedStops, isOrderInTab, listStops, type Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { NotSyncedBadge } from '../../../../shared/components/badge.component';
import { Card } from '../../../../shared/components/card.component';
import { Header } from '../../../../shared/components/header.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { OrderStatusBadge } from '../../../../shared/components/orders/status-badges.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ReasonSheet } from '../../../../shared/components/sheets/reason-sheet.component';
import { useFormatters } from '../../../../shared/formatters';
import { useRefreshControl } from '../../../../shared/hooks/use-refresh-control';
import {
  OrderFailureNotice,
  selectHasUnsyncedItems,
  selectOrder,
  useAppSelector,
  useDriverSync,
} from '../../../outbox';
import { LegCard } from './leg-card.component';
import { NextStep } from './next-step.component';
import { styles } from './order-detail.style';
import { useOrderDetailViewModel } from './order-detail.view-model';
import { OrderTiles } from './order-tiles.component';

function OutcomeNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  switch (order.status) {
    case 'cancelled':
      return (
        <Notice
          tone="danger"
          icon="ban"
          title={t('errors.order_cancelled')}
          message={t('orders.cancelledMessage')}
        />
      );
    case 'rejected':
      return (
        <Notice tone="neutral" title={t('orders.rejectedTitle')} message={order.rejectReason} />
      );
    case 'completed':
      return (
        <Notice
          tone="success"
          title={t('orders.completedTitle')}
          message={t('orders.completedMessage')}
        />
      );
    default:
      return null;
  }
}

function SummaryCard({ order }: { order: Order }): ReactElement {
  const { formatDay } = useFormatters();
  const isUnsynced = useAppSelector(state => selectHasUnsyncedItems(state, order.id));
  return (
    <Card style={styles.summary}>
      <AppText variant="header">{order.customerName}</AppText>
      {order.cargoNote ? (
        <AppText color="secondary" selectable>
          {order.cargoNote}
        </AppText>
      ) : null}
      <Row justify="space-between" isWrapping style={styles.dateRow}>
        <Row gap="xs">
          <Icon name="calendar-outline" size={15} />
          <AppText variant="detail" color="muted">
            {formatDay(order.plannedDate)}
          </AppText>
        </Row>
        {isUnsynced && <NotSyncedBadge />}
      </Row>
    </Card>
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const viewModel = useOrderDetailViewModel(order);
  const refreshControl = useRefreshControl(useDriverSync().refreshOrders);
  const progress = { completedCount: countCompletedStops(order), count: listStops(order).length };

  return (
    <Screen
      header={
        <Header
          title={order.code}
          subtitle={t('orders.stopsDone', progress)}
          badge={<OrderStatusBadge status={order.status} />}
        />
      }
      footer={!isOrderInTab(order, 'done') && <NextStep order={order} viewModel={viewModel} />}
      refreshControl={refreshControl}
    >
      <OutcomeNotice order={order} />
      <OrderFailureNotice orderId={order.id} />
      <SummaryCard order={order} />
      <OrderTiles order={order} />
      {order.legs.map(leg => (
        <LegCard key={leg.id} order={order} leg={leg} viewModel={viewModel} />
      ))}
      <ReasonSheet
        isOpen={viewModel.isRejectSheetOpen}
        title={t('orders.rejectTitle', { code: order.code })}
        hint={t('orders.rejectHint')}
        submitLabel={t('orders.rejectOrder')}
        onSubmit={viewModel.rejectOrder}
        onClose={() => viewModel.setIsRejectSheetOpen(false)}
      />
    </Screen>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const order = useAppSelector(state => selectOrder(state, route.params.orderId));
  return order ? <OrderDetail order={order} /> : <OrderMissingScreen />;
}
