import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button, IconButton } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { IconCircle } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { MediaThumbnail } from '../../../../shared/components/media/media-thumbnail.component';
import { useFormatters } from '../../../../shared/formatters';
import { canSkipItem, type OutboxItem } from '../../../../store/outbox-item';
import { selectMediaAction } from '../../../../store/outbox.selectors';
import { useAppSelector } from '../../driver-sync.context';
import { describeAction } from './describe-action';
import { QueuedItemStatus } from './queued-item-status.component';
import { LEADING_SIZE, styles } from './sync-queue.style';
import type { QueueCommands } from './sync-queue.view-model';

interface QueueItemCardProps {
  item: OutboxItem;
  commands: QueueCommands;
}

export const QueueItemCard = memo(function QueueItemCard({
  item,
  commands,
}: QueueItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatters();
  const serverOrder = useAppSelector(state => state.orders.entities[item.orderId]);
  const mediaAction = useAppSelector(state => selectMediaAction(state, item));
  const { icon, title, lines } = describeAction(t, item.action, serverOrder);
  const { failureCode } = item;

  return (
    <Card>
      <Row gap="md" style={styles.itemRow}>
        {mediaAction ? (
          <MediaThumbnail media={{ ...mediaAction, remoteUrl: null }} style={styles.thumbnail} />
        ) : (
          <IconCircle name={icon} tone={failureCode ? 'danger' : 'primary'} size={LEADING_SIZE} />
        )}
        <Column gap="sm" isFlexible>
          <View>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="detail" color="muted">
              {`${item.orderCode} · ${formatShortTime(item.action.deviceTime)}`}
            </AppText>
          </View>
          {lines.length > 0 && <AppText color="secondary">{lines.join('\n')}</AppText>}
          {failureCode ? (
            <AppText variant="detailStrong" color="danger">
              {t(`errors.${failureCode}`)}
            </AppText>
          ) : (
            <QueuedItemStatus item={item} />
          )}
        </Column>
        {failureCode && (
          <IconButton
            icon="trash-outline"
            color="danger"
            accessibilityLabel={t('outbox.discardItem', { title })}
            onPress={() => commands.discardItems([item.id])}
            style={styles.discardButton}
          />
        )}
      </Row>
      {canSkipItem(item) && (
        <Button
          label={t('outbox.skipItem')}
          variant="outline"
          isCompact
          onPress={() => commands.skipItem(item.id)}
        />
      )}
    </Card>
  );
});
