import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/card.component';
import { IconCircle, type IconName } from '../../../shared/components/icon.component';
import { Column } from '../../../shared/components/layout.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { spacing, type Tone } from '../../../shared/theme';
import { selectAllFailedItems, selectPendingCount } from '../../../store/outbox.selectors';
import { useAppSelector } from '../driver-sync.context';
import { useLastSyncedLabel } from '../use-last-synced-label';
import { FailureNotice } from './failure-notice.component';
import { SyncNowButton } from './sync-now-button.component';

interface Appearance {
  icon: IconName;
  tone: Tone;
  titleKey: 'pendingCount' | 'nothingWaiting' | 'allSynced';
}

function getAppearance(pendingCount: number, failedCount: number): Appearance {
  if (pendingCount > 0)
    return { icon: 'cloud-upload-outline', tone: 'warning', titleKey: 'pendingCount' };
  if (failedCount > 0)
    return { icon: 'cloud-outline', tone: 'neutral', titleKey: 'nothingWaiting' };
  return { icon: 'cloud-done-outline', tone: 'success', titleKey: 'allSynced' };
}

export function SyncSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = useAppSelector(selectPendingCount);
  const failedItems = useAppSelector(selectAllFailedItems);
  const lastSyncedLabel = useLastSyncedLabel();

  const { icon, tone, titleKey } = getAppearance(pendingCount, failedItems.length);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconCircle name={icon} tone={tone} />}
        title={t(`outbox.${titleKey}`, { count: pendingCount })}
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
