import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';
import type { FailedItem } from '../../../store/outbox-item';
import { selectFailedItems } from '../../../store/outbox.selectors';
import { useAppSelector } from '../driver-sync.context';

/** Counts the failed items, names the main reason and opens the queue. Empty without `items`. */
export function FailureNotice({ items }: { items: FailedItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mainItem = items.find(item => item.failureCode === 'order_cancelled') ?? items[0];
  if (!mainItem) return null;
  return (
    <Notice
      tone="danger"
      title={t('outbox.failedCount', { count: items.length })}
      message={t(`errors.${mainItem.failureCode}`)}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}

export function OrderFailureNotice({ orderId }: { orderId: string }): ReactElement {
  const items = useAppSelector(state => selectFailedItems(state, orderId));
  return <FailureNotice items={items} />;
}
