import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../shared/components/layout.component';
import { Notice } from '../../../shared/components/notice.component';
import { selectAllFailedItems, selectPendingCount } from '../../../store/outbox.selectors';
import { selectIsOffline } from '../../../store/sync-status.slice';
import { useAppSelector } from '../driver-sync.context';
import { FailureNotice } from './failure-notice.component';

/** Red asks the driver to act. Amber only informs: waiting items are sent by themselves. */
export function SyncStatusNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const pendingCount = useAppSelector(selectPendingCount);
  const failedItems = useAppSelector(selectAllFailedItems);

  const isWaiting = isOffline || pendingCount > 0;
  if (!isWaiting && failedItems.length === 0) return null;
  return (
    <Column gap="md">
      <FailureNotice items={failedItems} />
      {isWaiting && (
        <Notice
          tone="warning"
          icon={isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
          title={isOffline ? t('outbox.offline') : undefined}
          message={
            pendingCount > 0
              ? t('outbox.pendingCount', { count: pendingCount })
              : t('outbox.offlineHint')
          }
          onPress={() => navigation.navigate('SyncQueue')}
        />
      )}
    </Column>
  );
}
