import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components/button.component';
import { Column } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { canRetryItem, type FailedItem } from '../../../../store/outbox-item';
import { selectFailedItems, selectRefusedExpenses } from '../../../../store/outbox.selectors';
import { useAppSelector } from '../../driver-sync.context';
import type { QueueCommands } from './sync-queue.view-model';

interface FailedOrderHeaderProps {
  orderId: string;
  orderCode: string;
  commands: QueueCommands;
}

function chooseAdvice(
  items: FailedItem[],
  canCorrect: boolean,
): 'cancelled' | 'correctable' | 'skipped' | 'retryable' | 'final' {
  if (items.some(item => item.failureCode === 'order_cancelled')) return 'cancelled';
  if (items.some(item => item.failureCode === 'skipped_by_driver' && canRetryItem(item)))
    return 'skipped';
  if (canCorrect) return 'correctable';
  return items.some(canRetryItem) ? 'retryable' : 'final';
}

/** Says what to do about an order's failed items. Retry is per order, to keep their sequence. */
export function FailedOrderHeader({
  orderId,
  orderCode,
  commands,
}: FailedOrderHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(state => selectFailedItems(state, orderId));
  const canCorrect = useAppSelector(state =>
    selectRefusedExpenses(state, orderId).some(expense => expense.canCorrect),
  );
  const canRetry = items.some(canRetryItem);
  const advice = chooseAdvice(items, canCorrect);

  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        title={t('outbox.orderFailedCount', { orderCode, count: items.length })}
        message={t(`outbox.advice.${advice}`)}
      />
      {advice === 'correctable' && (
        <Button
          label={t('outbox.openExpenses')}
          icon="receipt-outline"
          isCompact
          onPress={() => navigation.navigate('ExpenseList', { orderId })}
        />
      )}
      {canRetry && (
        <Button
          label={t('common.retry')}
          accessibilityLabel={t('outbox.retryOrder', { orderCode })}
          icon="refresh"
          variant={advice === 'correctable' ? 'outline' : 'primary'}
          isCompact
          onPress={() => commands.retryOrder(orderId)}
        />
      )}
      {!canRetry && items.length > 1 && (
        <Button
          label={t('outbox.discardAll')}
          variant="dangerOutline"
          isCompact
          onPress={() => commands.discardItems(items.map(item => item.id))}
        />
      )}
    </Column>
  );
}
