import {
  findCurrentStop,
  findStartableLeg,
  isOrderInTab,
  type Leg,
  type Order,
  type Stop,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { LegStatusBadge } from '../../../../shared/components/orders/status-badges.component';
import {
  getStopMarker,
  TimelineItem,
} from '../../../../shared/components/orders/timeline.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { useFormatters } from '../../../../shared/formatters';
import type { OrderDetailViewModel } from './order-detail.view-model';

interface StopRowProps {
  order: Order;
  stop: Stop;
  isLast: boolean;
  onPress: () => void;
}

function StopRow({ order, stop, isLast, onPress }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatters();
  const marker = getStopMarker(order, stop);

  const details: string[] = [t(`common.stopType.${stop.type}`)];
  if (stop.completedAt)
    details.push(t('orders.stopDone', { time: formatShortTime(stop.completedAt) }));
  else if (stop.checkIn) details.push(t('orders.checkedIn'));
  else if (marker.progress === 'current') details.push(t('orders.nextStop'));

  return (
    <Touchable onPress={onPress}>
      <TimelineItem {...marker} isLast={isLast}>
        <Row>
          <Column isFlexible>
            <AppText variant="rowTitle">{stop.name}</AppText>
            <AppText variant="detail" color="muted">
              {details.join(' · ')}
            </AppText>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
      </TimelineItem>
    </Touchable>
  );
}

interface LegCardProps {
  order: Order;
  leg: Leg;
  viewModel: OrderDetailViewModel;
}

export function LegCard({ order, leg, viewModel }: LegCardProps): ReactElement {
  const { t } = useTranslation();
  const isCurrent = leg.id === (findStartableLeg(order)?.id ?? findCurrentStop(order)?.legId);
  const isLocked = isOrderInTab(order, 'active') && leg.status === 'pending' && !isCurrent;
  // A cancellation leaves the leg that it interrupted with the status in_progress.
  const isInterrupted = leg.status === 'in_progress' && !isCurrent;

  return (
    <Card isHighlighted={isCurrent}>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="sectionLabel" color="muted">
          {t('common.legTitle', { legNumber: leg.seq })}
        </AppText>
        {isLocked && (
          <AppText variant="detail" color="muted">
            {t('orders.finishLegFirst', { legNumber: leg.seq - 1 })}
          </AppText>
        )}
        {!isLocked && !isInterrupted && <LegStatusBadge status={leg.status} />}
      </Row>
      <View>
        {leg.stops.map(stop => (
          <StopRow
            key={stop.id}
            order={order}
            stop={stop}
            isLast={stop.seq === leg.stops.length}
            onPress={() => viewModel.openStop(stop)}
          />
        ))}
      </View>
      {isLocked && (
        <Button
          label={t('orders.startLeg', { legNumber: leg.seq })}
          icon="lock-closed"
          isCompact
          isDisabled
          onPress={() => viewModel.legStart.runTask(leg)}
        />
      )}
    </Card>
  );
}
