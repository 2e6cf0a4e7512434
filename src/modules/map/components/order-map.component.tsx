import type { CheckIn, Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../shared/components/layout.component';
import { Notice } from '../../../shared/components/notice.component';
import { useFormatters } from '../../../shared/formatters';
import { buildCheckInFeatures, buildStopFeatures } from '../map-features';
import { useOrderCamera } from '../use-order-camera';
import { BaseMap } from './base-map.component';
import { MapButton } from './map-controls.component';
import { MapPanel } from './map-panel.component';
import { StopSummary } from './stop-summary.component';

function CheckInNotice({ checkIn }: { checkIn: CheckIn | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (!checkIn) {
    return (
      <Notice
        tone="neutral"
        icon="time-outline"
        title={t('map.noCheckInTitle')}
        message={t('map.noCheckInMessage')}
      />
    );
  }
  return (
    <Notice
      tone={checkIn.inRange ? 'success' : 'warning'}
      icon="ellipse"
      title={t(checkIn.inRange ? 'map.checkedInRange' : 'map.checkedOutOfRange')}
      message={t('map.checkInDistance', {
        distance: formatDistance(checkIn.distanceM),
        accuracy: formatDistance(checkIn.accuracyM),
      })}
    />
  );
}

interface OrderMapProps {
  order: Order;
  /** Opens on this stop's radius and check-in instead of the whole order. */
  initialStopId?: string;
}

/** Check-ins against stops, for the dispatcher. It fills its parent. */
export function OrderMap({ order, initialStopId }: OrderMapProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const camera = useOrderCamera(order, { initialStopId });
  const stop = camera.selectedStop;

  return (
    <Column isFlexible>
      <BaseMap
        cameraBounds={camera.cameraBounds}
        onCameraChange={camera.moveCamera}
        features={[...buildStopFeatures(order, t, camera), ...buildCheckInFeatures(order, t)]}
        buttons={
          <MapButton icon="expand-outline" label={t('map.showOrder')} onPress={camera.showOrder} />
        }
      />
      {stop && (
        <MapPanel bottomInset={insets.bottom}>
          <StopSummary order={order} stop={stop} camera={camera} />
          <CheckInNotice checkIn={stop.checkIn} />
        </MapPanel>
      )}
    </Column>
  );
}
