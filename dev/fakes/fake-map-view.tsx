import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/core/services/map-view';

/**
 * Renders each marker as a button. A test sends the map's events to the test ID `map-view`:
 * `fireEvent(screen.getByTestId('map-view'), 'press', { lat, lng })`.
 */
export function FakeMapView({ markers }: MapViewProps): ReactElement {
  return (
    <View testID="map-view">
      {markers.map(marker => (
        <Pressable
          key={marker.key}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => marker.onPress?.()}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
