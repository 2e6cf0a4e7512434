import { findMissingStopRequirements, type Leg, type Order, type Stop } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { IconButton } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { LegStatusBadge } from '../../../../shared/components/orders/status-badges.component';
import {
  getStopMarker,
  TimelineItem,
} from '../../../../shared/components/orders/timeline.component';
import { useFormatters } from '../../../../shared/formatters';
import { describeStopRequirements } from '../../describe-stop';
import { formatLaterTime } from './format-later-time';
import { styles } from './order-monitor.style';
import { StopEvidence } from './stop-evidence.component';

function MissingRequirements({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation();
  const missing = findMissingStopRequirements(stop);
  if (!missing) return null;

  const names = [
    missing.isCheckInMissing && t('dispatch.monitor.missingCheckIn'),
    missing.missingPhotoCount > 0 && t('dispatch.photoCount', { count: missing.missingPhotoCount }),
    missing.isSignatureMissing && t('dispatch.monitor.missingSignature'),
  ].filter(Boolean);
  // Hermes has no Intl.ListFormat.
  return (
    <AppText variant="detail" color="muted">
      {t(`dispatch.monitor.${names.length > 1 ? 'waitingForSeveral' : 'waitingFor'}`, {
        requirements: names.slice(0, -1).join(', '),
        requirement: names.at(-1),
      })}
    </AppText>
  );
}

interface StopProgressProps {
  order: Order;
  stop: Stop;
  isLast: boolean;
}

function StopProgress({ order, stop, isLast }: StopProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marker = getStopMarker(order, stop);
  return (
    <TimelineItem {...marker} isLast={isLast}>
      <Row gap="xs" style={styles.stopHeading}>
        <Column isFlexible>
          <AppText variant="rowTitle">{stop.name}</AppText>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {stop.address}
          </AppText>
          <AppText variant="detail" color="muted">
            {describeStopRequirements(t, stop)}
          </AppText>
        </Column>
        <IconButton
          icon="map-outline"
          color="primary"
          accessibilityLabel={t('dispatch.monitor.showOnMap', { name: stop.name })}
          onPress={() => navigation.navigate('MonitorMap', { orderId: order.id, stopId: stop.id })}
          style={styles.mapButton}
        />
      </Row>
      <StopEvidence stop={stop} />
      {marker.progress === 'current' && <MissingRequirements stop={stop} />}
    </TimelineItem>
  );
}

function LegTimes({ leg: { startedAt, completedAt } }: { leg: Leg }): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!startedAt) return null;
  return (
    <AppText variant="detail" color="secondary">
      {t(`dispatch.monitor.${completedAt ? 'legCompleted' : 'legStarted'}`, {
        startTime: formatters.formatShortTime(startedAt),
        endTime: completedAt && formatLaterTime(formatters, startedAt, completedAt),
      })}
    </AppText>
  );
}

export function LegProgressCard({ order, leg }: { order: Order; leg: Leg }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <Row justify="space-between" isWrapping>
          <AppText role="heading" variant="sectionLabel" color="muted">
            {t('common.legTitle', { legNumber: leg.seq })} ·{' '}
            {t('common.stopCount', { count: leg.stops.length })}
          </AppText>
          <LegStatusBadge status={leg.status} />
        </Row>
        <LegTimes leg={leg} />
      </View>
      <View>
        {leg.stops.map(stop => (
          <StopProgress
            key={stop.id}
            order={order}
            stop={stop}
            isLast={stop === leg.stops.at(-1)}
          />
        ))}
      </View>
    </Card>
  );
}
