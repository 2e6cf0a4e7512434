import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { Header } from '../../../../shared/components/header.component';
import { Column } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen, screenContentStyle } from '../../../../shared/components/screen.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { SyncNowButton } from '../../components/sync-now-button.component';
import { useLastSyncedLabel } from '../../use-last-synced-label';
import { FailedOrderHeader } from './failed-order-header.component';
import { QueueItemCard } from './queue-item-card.component';
import { useSyncQueueViewModel } from './sync-queue.view-model';

function QueuedItemsHeader({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <SectionLabel
        label={t('outbox.waitingSection')}
        detail={t('outbox.pendingCount', { count })}
      />
      <Notice
        tone="warning"
        icon="phone-portrait-outline"
        title={t('outbox.keepAppOpenTitle')}
        message={t('outbox.keepAppOpenMessage')}
      />
    </Column>
  );
}

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const lastSyncedLabel = useLastSyncedLabel();
  const { sections, hasFailedItems, hasQueuedItems, commands } = useSyncQueueViewModel();

  return (
    <Screen
      header={<Header title={t('outbox.title')} subtitle={lastSyncedLabel} />}
      footer={hasQueuedItems && <SyncNowButton />}
      isScrollable={false}
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={
          hasFailedItems ? <SectionLabel label={t('outbox.failedSection')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('outbox.allSynced')}
            message={t('outbox.emptyMessage')}
          />
        }
        renderSectionHeader={({ section }) =>
          section.failedOrder ? (
            <FailedOrderHeader {...section.failedOrder} commands={commands} />
          ) : (
            <QueuedItemsHeader count={section.data.length} />
          )
        }
        renderItem={({ item }) => <QueueItemCard item={item} commands={commands} />}
      />
    </Screen>
  );
}
