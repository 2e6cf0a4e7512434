import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../../../../core/session.context';
import { Button } from '../../../../shared/components/button.component';
import { Screen } from '../../../../shared/components/screen.component';
import { EmptyState } from '../../../../shared/components/states.component';

/** Replaces the driver's screens while the outbox is unreadable, so nothing can overwrite it. */
export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSessionManager();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('outbox.storageErrorTitle')}
        message={t('outbox.storageErrorMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <Button label={t('outbox.signOut')} variant="text" isCompact onPress={endSession} />
      </EmptyState>
    </Screen>
  );
}
