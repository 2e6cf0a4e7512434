import { listStops, type Coordinates, type Order, type Stop } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Position } from '../../core/services/location';
import type { MapMarker } from '../../core/services/map-view';
import { getStopMarker } from '../../shared/components/orders/timeline.component';
import { colors } from '../../shared/theme';
import { PointPin, PROGRESS_COLORS, StopPin } from './components/pins.component';

/** A pin and the circle around it. */
export interface MapFeature extends MapMarker {
  radiusM: number;
  color: string;
  /** The pin, but not the circle, moves aside where another such pin would cover it. */
  isSpreadable?: boolean;
}

const Z_INDEXES = { point: 1, completed: 2, upcoming: 3, current: 4, selected: 5 };

export interface StopSelection {
  /** Undefined only for a draft without stops. */
  selectedStop: Stop | undefined;
  selectStop: (stopId: string) => void;
}

/** The circles are the check-in radii. */
export function buildStopFeatures(
  order: Order,
  t: TFunction,
  selection?: StopSelection,
): MapFeature[] {
  return listStops(order).map(stop => {
    const { stopNumber, progress } = getStopMarker(order, stop);
    const isSelected = stop.id === selection?.selectedStop?.id;
    const pinProps = {
      stopNumber,
      progress,
      isSelected,
      isFlagged: stop.checkIn?.inRange === false,
    };
    return {
      key: JSON.stringify(pinProps),
      coordinates: { lat: stop.lat, lng: stop.lng },
      isSpreadable: true,
      radiusM: stop.radiusM,
      color: PROGRESS_COLORS[progress],
      view: <StopPin {...pinProps} />,
      accessibilityLabel: t('map.stopPin', {
        stopNumber,
        name: stop.name,
        progress: t(`map.progress.${progress}`),
      }),
      zIndex: Z_INDEXES[isSelected ? 'selected' : progress],
      onPress: selection && (() => selection.selectStop(stop.id)),
    };
  });
}

/** The circles are the accuracies. */
export function buildCheckInFeatures(order: Order, t: TFunction): MapFeature[] {
  return listStops(order).flatMap(({ checkIn }, index) => {
    if (!checkIn) return [];
    const color = checkIn.inRange ? colors.success : colors.warning;
    return {
      key: checkIn.id,
      coordinates: { lat: checkIn.lat, lng: checkIn.lng },
      radiusM: checkIn.accuracyM,
      color,
      view: <PointPin color={color} />,
      accessibilityLabel: t(checkIn.inRange ? 'map.inRangePin' : 'map.outOfRangePin', {
        stopNumber: index + 1,
      }),
      zIndex: Z_INDEXES.point,
    };
  });
}

export function buildPositionFeature(
  { lat, lng, accuracyM }: Position,
  accessibilityLabel: string,
): MapFeature {
  return {
    key: 'position',
    coordinates: { lat, lng },
    radiusM: accuracyM,
    color: colors.position,
    view: <PointPin color={colors.position} hasHalo />,
    accessibilityLabel,
    zIndex: Z_INDEXES.point,
  };
}

/** It has no halo, which would be mistaken for the radius. */
export function buildPickedFeature(
  coordinates: Coordinates,
  radiusM: number,
  t: TFunction,
): MapFeature {
  return {
    key: 'picked',
    coordinates,
    radiusM,
    color: colors.primary,
    view: <PointPin color={colors.brandRed} />,
    accessibilityLabel: t('map.pickedPin'),
    zIndex: Z_INDEXES.point,
  };
}
