import type { Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../../../core/route-params';
import { Button } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { useFormatters } from '../../../../shared/formatters';
import { selectOrder, useAppSelector } from '../../../outbox';
import { BaseMap } from '../../components/base-map.component';
import { MapButton, MapCaption } from '../../components/map-controls.component';
import { MapPanel } from '../../components/map-panel.component';
import { NavigateButton } from '../../components/navigate-button.component';
import { StopSummary } from '../../components/stop-summary.component';
import { buildCheckInFeatures, buildPositionFeature, buildStopFeatures } from '../../map-features';
import { useMapViewModel } from './map.view-model';

interface DriverMapProps {
  order: Order;
  onOpenStop: (stopId: string) => void;
}

function DriverMap({ order, onOpenStop }: DriverMapProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatters();
  const insets = useSafeAreaInsets();
  const { camera, position, positionFailure, ...viewModel } = useMapViewModel(order);
  const stop = camera.selectedStop;

  const positionText = position
    ? t('map.positionTime', { time: formatShortTime(new Date(position.timestampMs)) })
    : t('map.noPosition');
  const features = [
    ...buildStopFeatures(order, t, camera),
    ...buildCheckInFeatures(order, t),
    ...(position ? [buildPositionFeature(position, positionText)] : []),
  ];

  return (
    <Column isFlexible>
      <BaseMap
        cameraBounds={camera.cameraBounds}
        onCameraChange={camera.moveCamera}
        features={features}
        caption={<MapCaption icon="locate" text={positionText} />}
        buttons={
          <>
            <MapButton
              icon="expand-outline"
              label={t('map.showOrder')}
              onPress={camera.showOrder}
            />
            <MapButton
              icon="locate"
              label={t('map.myPosition')}
              isLoading={viewModel.isReadingPosition}
              onPress={viewModel.readMyPosition}
            />
          </>
        }
      />
      {stop && (
        <MapPanel bottomInset={insets.bottom}>
          <StopSummary order={order} stop={stop} camera={camera} driverPosition={position} />
          {positionFailure && (
            <Notice
              tone="warning"
              message={t(`map.positionFailure.${positionFailure}`)}
              onPress={viewModel.resolvePositionFailure}
            />
          )}
          <Row gap="md">
            <Button
              label={t('map.openStop')}
              variant="outline"
              isFlexible
              onPress={() => onOpenStop(stop.id)}
            />
            <NavigateButton stop={stop} isFlexible />
          </Row>
        </MapPanel>
      )}
    </Column>
  );
}

export function MapScreen({ navigation, route }: ScreenProps<'Map'>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const order = useAppSelector(state => selectOrder(state, orderId));
  if (!order) return <OrderMissingScreen />;
  return (
    <Column isFlexible>
      <Header title={t('map.title')} subtitle={order.code} />
      <DriverMap
        order={order}
        onOpenStop={stopId => navigation.navigate('Stop', { orderId, stopId })}
      />
    </Column>
  );
}
