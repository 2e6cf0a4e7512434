import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../shared/formatters';
import { selectLastSyncedAt } from '../../store/activity.slice';
import { useAppSelector } from './driver-sync.context';

export function useLastSyncedLabel(): string | undefined {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  if (lastSyncedAt === null) return undefined;
  return t('outbox.lastSynced', { time: formatTimePhrase(lastSyncedAt) });
}
