import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/card.component';
import { IconCircle } from '../../../shared/components/icon.component';
import { Column } from '../../../shared/components/layout.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { spacing } from '../../../shared/theme';
import { selectAllFailedItems, selectPendingCount } from '../../../store/outbox.selectors';
import { useAppSelector } from '../driver-sync.context';
import { useLastSyncedLabel } from '../use-last-synced-label';
import { FailureNotice } from './failure-notice.component';
import { SyncNowButton } from './sync-now-button.component';

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const failedItems = useAppSelector(selectAllFailedItems);
  const lastSyncedLabel = useLastSyncedLabel();

  const isWaiting = pendingCount > 0;
  const idleTitle = t(failedItems.length > 0 ? 'outbox.nothingWaiting' : 'outbox.allSynced');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={
          <IconCircle
            name={isWaiting ? 'cloud-upload-outline' : 'cloud-done-outline'}
            tone={isWaiting ? 'warning' : 'success'}
          />
        }
        title={isWaiting ? t('outbox.pendingCount', { count: pendingCount }) : idleTitle}
        subtitle={lastSyncedLabel}
        onPress={() => navigation.navigate('SyncQueue')}
      />
      <Column gap="md">
        <FailureNotice items={failedItems} />
        <SyncNowButton />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row has its own vertical padding.
  card: { gap: 0, paddingTop: spacing.xs },
});
