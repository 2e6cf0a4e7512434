import { canCancelOrder, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../core/api-error';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import type { SheetOption } from '../../../../shared/components/sheets/option-sheet.component';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { usePollingOptions } from '../../../../shared/query/use-polling-options';
import { useDispatchRepository, useOrderQuery } from '../../dispatch.repository';

interface OrderMonitorViewModel {
  query: UseQueryResult<Order>;
  menuOptions: SheetOption[];
  isCancelling: boolean;
  /** The trip did not happen, so the next step is usually to issue the order again. */
  needsReissue: boolean;
  duplicateOrder: () => void;
}

export function useOrderMonitorViewModel(orderId: string): OrderMonitorViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const repository = useDispatchRepository();
  const query = useOrderQuery(orderId, usePollingOptions());
  const order = query.data;

  const cancellation = useAsyncTask(async () => {
    try {
      const { code } = await repository.cancelOrder(orderId);
      showToast(t('dispatch.monitor.cancelled', { code }));
    } catch (error) {
      const cause = t(`errors.${getErrorCode(error)}`);
      showToast(t('dispatch.monitor.cancelFailed', { cause }), 'error');
    }
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('dispatch.monitor.cancelTitle', { code: order?.code }),
      message: t('dispatch.monitor.cancelMessage'),
      confirmLabel: t('dispatch.monitor.cancel'),
      cancelLabel: t('dispatch.monitor.keepOrder'),
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.runTask();
  }

  function duplicateOrder(): void {
    navigation.navigate('OrderEditor', { mode: 'duplicate', orderId });
  }

  const menuOptions: SheetOption[] = [
    {
      label: t('dispatch.monitor.duplicate'),
      detail: t('dispatch.monitor.duplicateDetail'),
      icon: 'copy-outline',
      onSelect: duplicateOrder,
    },
  ];
  if (order && canCancelOrder(order)) {
    menuOptions.push({
      label: t('dispatch.monitor.cancel'),
      icon: 'ban-outline',
      isDestructive: true,
      onSelect: confirmCancellation,
    });
  }

  return {
    query,
    menuOptions,
    isCancelling: cancellation.isRunning,
    needsReissue: order?.status === 'rejected' || order?.status === 'cancelled',
    duplicateOrder,
  };
}
