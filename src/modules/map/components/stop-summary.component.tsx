import {
  computeDistanceM,
  listStops,
  type Coordinates,
  type Order,
  type Stop,
} from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { IconButton } from '../../../shared/components/button.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/layout.component';
import { getStopMarker } from '../../../shared/components/orders/timeline.component';
import { Touchable } from '../../../shared/components/touchable.component';
import { useFormatters } from '../../../shared/formatters';
import { colors, radii, spacing, tones } from '../../../shared/theme';
import type { OrderCamera } from '../use-order-camera';
import { StopPin } from './pins.component';

interface StopSummaryProps {
  order: Order;
  stop: Stop;
  driverPosition?: Coordinates | null;
  camera: OrderCamera;
}

/** The selected stop, with buttons that reach every other stop without a tap on the map. */
export function StopSummary({
  order,
  stop,
  driverPosition,
  camera,
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const stops = listStops(order);
  const { stopNumber, progress } = getStopMarker(order, stop);
  const type = t(`common.stopType.${stop.type}`);
  const distance = driverPosition && formatDistance(computeDistanceM(driverPosition, stop));

  function goToAdjacentStop(step: number): void {
    const adjacentStop = stops[(stopNumber - 1 + step + stops.length) % stops.length];
    if (adjacentStop) camera.goToStop(adjacentStop);
  }

  return (
    <>
      <Row justify="space-between" style={styles.pager}>
        <IconButton
          icon="chevron-back"
          color="primary"
          accessibilityLabel={t('map.previousStop')}
          onPress={() => goToAdjacentStop(-1)}
        />
        <AppText variant="sectionLabel" color="secondary" align="center" aria-live="polite">
          {t('map.stopOfCount', {
            stopNumber,
            stopCount: stops.length,
            progress: t(`map.progress.${progress}`),
          })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          color="primary"
          accessibilityLabel={t('map.nextStop')}
          onPress={() => goToAdjacentStop(1)}
        />
      </Row>
      <Row style={styles.stop}>
        <StopPin stopNumber={stopNumber} progress={progress} isSelected />
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {stop.name}
          </AppText>
          <AppText variant="detail" color="muted">
            {distance ? t('map.typeAndDistance', { type, distance }) : type}
          </AppText>
          <AppText variant="detail" color="muted">
            {t('map.radius', { radius: formatDistance(stop.radiusM) })}
          </AppText>
        </Column>
        <Touchable
          aria-label={t('map.showRadius')}
          onPress={() => camera.showRadius(stop)}
          style={styles.radiusButton}
        >
          <Icon name="scan-outline" color="primary" />
          <AppText variant="badge" color="primary">
            {t('map.radiusButton')}
          </AppText>
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pager: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stop: { marginBottom: spacing.xs },
  radiusButton: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.notice,
    backgroundColor: tones.primary.surface,
  },
});
