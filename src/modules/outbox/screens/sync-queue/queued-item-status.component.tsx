import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Badge } from '../../../../shared/components/badge.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { ProgressBar } from '../../../../shared/components/progress-bar.component';
import { useFormatters } from '../../../../shared/formatters';
import type { OutboxItem } from '../../../../store/outbox-item';
import { selectItemWorkerStatus } from '../../../../store/sync-status.slice';
import { useAppSelector } from '../../driver-sync.context';

export function QueuedItemStatus({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatters();
  const status = useAppSelector(state => selectItemWorkerStatus(state, item.id));

  if (status?.phase === 'backoff') {
    const time = formatShortTime(status.nextAttemptAt);
    return (
      <Row isWrapping>
        <Badge
          tone="warning"
          icon="time-outline"
          label={t('outbox.status.nextAttempt', { time })}
        />
        {item.lastError && (
          <AppText variant="detail" color="warning">
            {t(`errors.${item.lastError}`)}
          </AppText>
        )}
      </Row>
    );
  }

  if (status?.phase === 'sending') {
    const percent = status.uploadPercent;
    const label =
      percent === null ? t('outbox.status.sending') : t('outbox.status.uploading', { percent });
    return (
      <Row>
        <Badge tone="primary" icon="cloud-upload-outline" label={label} />
        <Column isFlexible>{percent !== null && <ProgressBar fraction={percent / 100} />}</Column>
      </Row>
    );
  }

  return (
    <Row>
      <Badge tone="neutral" icon="hourglass-outline" label={t('outbox.status.waiting')} />
    </Row>
  );
}
