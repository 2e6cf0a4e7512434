import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { showToast } from '../../../shared/components/toast.component';
import { useAsyncTask } from '../../../shared/hooks/use-async-task';
import { selectFailedCount, selectSyncErrorCode } from '../../../store/outbox.selectors';
import { useDriverSync } from '../driver-sync.context';

export function SyncNowButton(): ReactElement {
  const { t } = useTranslation();
  const { store, syncNow } = useDriverSync();

  const { runTask, isRunning } = useAsyncTask(async () => {
    await syncNow();
    const errorCode = selectSyncErrorCode(store.getState());
    const failedCount = selectFailedCount(store.getState());
    if (errorCode) showToast(t(`errors.${errorCode}`), 'error');
    else if (failedCount > 0) showToast(t('outbox.failedCount', { count: failedCount }), 'error');
    else showToast(t('outbox.syncFinished'));
  });

  return (
    <Button
      label={t('outbox.syncNow')}
      icon="sync-outline"
      isLoading={isRunning}
      onPress={runTask}
    />
  );
}
