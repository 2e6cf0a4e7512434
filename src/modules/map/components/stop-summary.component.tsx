import { listStops, type Order, type Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { IconButton } from '../../../shared/components/button.component';
import { Column, Row } from '../../../shared/components/layout.component';
import { getStopMarker } from '../../../shared/components/orders/timeline.component';
import { colors, spacing, tones } from '../../../shared/theme';
import type { OrderCamera } from '../use-order-camera';
import { StopPin } from './pins.component';

interface StopSummaryProps {
  order: Order;
  stop: Stop;
  /** Shown after the stop's type. */
  details: string[];
  camera: OrderCamera;
}

/** The selected stop, with buttons that reach every other stop without a tap on the map. */
export function StopSummary({ order, stop, details, camera }: StopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const stops = listStops(order);
  const { stopNumber, progress } = getStopMarker(order, stop);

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
            {[t(`common.stopType.${stop.type}`), ...details].join(' · ')}
          </AppText>
        </Column>
        <IconButton
          icon="scan-circle-outline"
          color="primary"
          accessibilityLabel={t('map.showRadius')}
          onPress={() => camera.showRadius(stop)}
          style={styles.radiusButton}
        />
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
  // Room for two lines of details, so that the map keeps its size from stop to stop.
  stop: { minHeight: 58 },
  radiusButton: { backgroundColor: tones.primary.surface },
});
