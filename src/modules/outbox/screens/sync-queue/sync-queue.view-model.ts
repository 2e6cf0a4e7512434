import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../core/api-error';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { showToast } from '../../../../shared/components/toast.component';
import { isFailed, isQueued, type OutboxItem } from '../../../../store/outbox-item';
import { selectTopLevelItems } from '../../../../store/outbox.selectors';
import { useAppSelector, useDriverSync } from '../../driver-sync.context';

/** The failed items of one order, or all queued items. */
interface QueueSection {
  key: string;
  failedOrder?: { orderId: string; orderCode: string };
  data: OutboxItem[];
}

export interface QueueCommands {
  retryOrder: (orderId: string) => Promise<void>;
  discardItems: (itemIds: string[]) => Promise<void>;
  skipItem: (itemId: string) => Promise<void>;
}

interface SyncQueueViewModel {
  sections: QueueSection[];
  hasFailedItems: boolean;
  hasQueuedItems: boolean;
  commands: QueueCommands;
}

function listSections(items: OutboxItem[]): QueueSection[] {
  const failedItems = items.filter(isFailed);
  const orderCodeById = new Map(failedItems.map(item => [item.orderId, item.orderCode]));
  const failedSections = [...orderCodeById].map(([orderId, orderCode]) => ({
    key: orderId,
    failedOrder: { orderId, orderCode },
    data: failedItems.filter(item => item.orderId === orderId),
  }));
  const queuedSection = { key: 'queued', data: items.filter(isQueued) };
  return [...failedSections, queuedSection].filter(section => section.data.length > 0);
}

export function useSyncQueueViewModel(): SyncQueueViewModel {
  const { t } = useTranslation();
  const sync = useDriverSync();
  const requestConfirmation = useConfirmation();
  const items = useAppSelector(selectTopLevelItems);

  const commands = useMemo((): QueueCommands => {
    function showError(error: unknown): void {
      showToast(t(`errors.${getErrorCode(error)}`), 'error');
    }

    return {
      retryOrder: orderId => sync.retryOrder(orderId).catch(showError),
      discardItems: async itemIds => {
        const isConfirmed = await requestConfirmation({
          title: t('outbox.discardTitle', { count: itemIds.length }),
          message: t('outbox.discardMessage'),
          confirmLabel: t('common.discard'),
          isDestructive: true,
        });
        if (isConfirmed) await sync.discardItems(itemIds).catch(showError);
      },
      skipItem: async itemId => {
        const isConfirmed = await requestConfirmation({
          title: t('outbox.skipTitle'),
          message: t('outbox.skipMessage'),
          confirmLabel: t('outbox.skip'),
        });
        if (isConfirmed) await sync.skipItem(itemId).catch(showError);
      },
    };
  }, [t, sync, requestConfirmation]);

  return {
    sections: useMemo(() => listSections(items), [items]),
    hasFailedItems: items.some(isFailed),
    hasQueuedItems: items.some(isQueued),
    commands,
  };
}
