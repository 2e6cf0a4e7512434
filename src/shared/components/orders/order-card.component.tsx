import {
  countCompletedStops,
  listStops,
  type Order,
  type Stop,
  type StopType,
} from '@kilopost/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { AppText } from '../app-text.component';
import { Card } from '../card.component';
import { Icon, IconCircle, type IconName } from '../icon.component';
import { Row } from '../layout.component';
import { ProgressBar } from '../progress-bar.component';
import { OrderStatusBadge, STOP_TYPE_APPEARANCES } from './status-badges.component';

const ENDPOINT_ICON_SIZE = 28;

function RouteEndpoint({ type, stop }: { type: StopType; stop: Stop | undefined }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STOP_TYPE_APPEARANCES[type];
  return (
    <Row gap="md">
      <IconCircle name={icon} tone={stop ? tone : 'neutral'} size={ENDPOINT_ICON_SIZE} />
      <AppText
        variant={stop ? 'rowTitle' : 'input'}
        color={stop ? 'text' : 'muted'}
        numberOfLines={2}
      >
        {stop?.name ?? t(`common.missingStop.${type}`)}
      </AppText>
    </Row>
  );
}

interface OrderCardProps {
  order: Order;
  /** A line below the order code. */
  subtitle?: string;
  /** The date, or the driver and the date. */
  detailText: string;
  detailIcon: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
  /** Whatever needs attention on this order. */
  children?: ReactNode;
}

export function OrderCard({
  order,
  subtitle,
  detailText,
  detailIcon,
  isHighlighted,
  onPress,
  children,
}: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const stops = listStops(order);
  const completedCount = countCompletedStops(order);
  const isInProgress = order.status === 'in_progress';
  const sizeText = `${t('common.legCount', { count: order.legs.length })} · ${t('common.stopCount', { count: stops.length })}`;

  return (
    <Card isHighlighted={isHighlighted} onPress={onPress}>
      <View>
        <Row justify="space-between" isWrapping>
          <AppText variant="bodyStrong" color="secondary">
            {order.code}
          </AppText>
          <OrderStatusBadge status={order.status} />
        </Row>
        {subtitle ? (
          <AppText variant="detail" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View>
        <RouteEndpoint type="pickup" stop={stops.find(stop => stop.type === 'pickup')} />
        <View style={styles.connector} />
        <RouteEndpoint
          type="delivery"
          stop={stops.filter(stop => stop.type === 'delivery').at(-1)}
        />
      </View>
      <Row>
        <Row gap="xs" isFlexible>
          <Icon name={detailIcon} size={15} />
          <AppText variant="detail" color="muted">
            {detailText}
          </AppText>
        </Row>
        <AppText variant="detail" color="muted">
          {isInProgress
            ? t('common.stopProgress', { completedCount, count: stops.length })
            : sizeText}
        </AppText>
      </Row>
      {isInProgress && <ProgressBar fraction={completedCount / stops.length} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: {
    width: 2,
    height: 6,
    marginVertical: 2,
    marginLeft: ENDPOINT_ICON_SIZE / 2 - 1,
    backgroundColor: colors.border,
  },
});
