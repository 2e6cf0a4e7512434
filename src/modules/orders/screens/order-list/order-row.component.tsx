import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, NotSyncedBadge } from '../../../../shared/components/badge.component';
import { Row } from '../../../../shared/components/layout.component';
import { OrderCard } from '../../../../shared/components/orders/order-card.component';
import { useFormatters } from '../../../../shared/formatters';
import {
  selectFailedItems,
  selectHasUnsyncedItems,
  selectOrder,
  useAppSelector,
} from '../../../outbox';

/** Selects its own order, so that a change to one order renders one row. */
export const OrderRow = memo(function OrderRow({
  orderId,
}: {
  orderId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const order = useAppSelector(state => selectOrder(state, orderId));
  const failedCount = useAppSelector(state => selectFailedItems(state, orderId).length);
  const isUnsynced = useAppSelector(state => selectHasUnsyncedItems(state, orderId));

  if (!order) return null;
  return (
    <OrderCard
      order={order}
      detailText={formatDay(order.plannedDate)}
      detailIcon="calendar-outline"
      isHighlighted={order.status === 'in_progress'}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
    >
      {(failedCount > 0 || isUnsynced) && (
        <Row isWrapping>
          {failedCount > 0 && (
            <Badge
              label={t('outbox.failedCount', { count: failedCount })}
              tone="danger"
              icon="alert-circle"
            />
          )}
          {isUnsynced && <NotSyncedBadge />}
        </Row>
      )}
    </OrderCard>
  );
});
