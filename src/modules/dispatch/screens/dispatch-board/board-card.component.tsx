import { isPoorAccuracy, listStops, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../shared/components/badge.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderCard } from '../../../../shared/components/orders/order-card.component';
import { useFormatters } from '../../../../shared/formatters';

function AttentionBadges({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const checkIns = listStops(order).flatMap(stop => stop.checkIn ?? []);
  const warnings = [
    checkIns.some(checkIn => !checkIn.inRange) && t('dispatch.outOfRange'),
    checkIns.some(checkIn => checkIn.isMocked) && t('dispatch.mockedPosition'),
    checkIns.some(checkIn => isPoorAccuracy(checkIn.accuracyM)) && t('dispatch.poorAccuracy'),
  ].filter(warning => warning !== false);
  const pendingCount = order.expenses.filter(expense => expense.status === 'pending').length;

  if (warnings.length === 0 && pendingCount === 0) return null;
  return (
    <Row isWrapping>
      {warnings.map(warning => (
        <Badge key={warning} label={warning} tone="warning" icon="warning" />
      ))}
      {pendingCount > 0 && (
        <Badge
          label={t('dispatch.board.expensesToReview', { count: pendingCount })}
          tone="neutral"
          icon="receipt-outline"
        />
      )}
    </Row>
  );
}

/** Memoized: a poll keeps the identity of each order that has not changed. */
export const BoardCard = memo(function BoardCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();

  function openOrder(): void {
    const orderId = order.id;
    if (order.status === 'draft') navigation.navigate('OrderEditor', { mode: 'edit', orderId });
    else navigation.navigate('OrderMonitor', { orderId });
  }

  return (
    <OrderCard
      order={order}
      subtitle={order.customerName}
      detailIcon="person-outline"
      detailText={`${order.driver?.fullName ?? t('dispatch.noDriver')} · ${formatDate(order.plannedDate)}`}
      onPress={openOrder}
    >
      {order.rejectReason !== null && (
        <Notice tone="danger" icon="chatbox-outline" message={order.rejectReason} />
      )}
      <AttentionBadges order={order} />
    </OrderCard>
  );
});
