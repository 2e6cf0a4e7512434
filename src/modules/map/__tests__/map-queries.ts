import type { Coordinates } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { FakeMapView } from '../../../../dev/fakes/fake-map-view';
import type { MapViewProps } from '../../../core/services/map-view';
import { containsPoint } from '../map-geometry';

/** Returns what the app asks the device's map to draw. */
export function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props as MapViewProps;
}

export function isInCamera(point: Coordinates) {
  return containsPoint(getMapProps().cameraBounds, point);
}
