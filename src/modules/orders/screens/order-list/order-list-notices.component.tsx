import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { selectOrder, SyncStatusNotice, useAppSelector, useDriverSync } from '../../../outbox';
import type { OrderListViewModel } from './order-list.view-model';

function CancellationNotice({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dismissCancellationNotice } = useDriverSync();
  const order = useAppSelector(state => selectOrder(state, orderId));

  if (!order) return null;
  const { code, customerName } = order;
  return (
    <Notice
      tone="danger"
      icon="ban"
      title={t('errors.order_cancelled')}
      message={t('orders.cancellationMessage', { code, customerName })}
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
      onDismiss={() => dismissCancellationNotice(orderId)}
    />
  );
}

export function OrderListNotices({ viewModel }: { viewModel: OrderListViewModel }): ReactElement {
  const { t } = useTranslation();
  const { cancelledOrderIds, refreshErrorCode } = viewModel;
  return (
    <Column gap="md">
      {cancelledOrderIds.map(orderId => (
        <CancellationNotice key={orderId} orderId={orderId} />
      ))}
      <SyncStatusNotice />
      {refreshErrorCode && (
        <Notice
          tone="warning"
          title={t('orders.refreshFailed')}
          message={t(`errors.${refreshErrorCode}`)}
        />
      )}
    </Column>
  );
}
