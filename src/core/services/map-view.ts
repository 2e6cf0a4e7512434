import type { Coordinates } from '@kilopost/domain';

export interface MapViewProps {
  onPress?: (coordinates: Coordinates) => void;
}
