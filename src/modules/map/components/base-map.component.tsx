import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeviceServices } from '../../../core/device-services.context';
import {
  MAP_GROUND_COLOR,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapBounds,
  type MapCircle,
  type MapMarker,
  type Tileset,
  type MapViewProps,
} from '../../../core/services/map-view';
import { AppText } from '../../../shared/components/app-text.component';
import { Button } from '../../../shared/components/button.component';
import { Column } from '../../../shared/components/layout.component';
import { EmptyState } from '../../../shared/components/states.component';
import { colors, spacing } from '../../../shared/theme';
import type { MapFeature } from '../map-features';
import { computeScale, computeZoom, scaleBounds, type Viewport } from '../map-geometry';
import { spreadPins } from '../spread-pins';
import { getTileCoverage } from '../tile-coverage';
import { ScaleBar, ZoomButtons } from './map-controls.component';
import { toTranslucent } from './pins.component';

/** The licences of the map data require this wherever it is shown. */
const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames · GSHHG';

interface BaseMapProps {
  cameraBounds: MapBounds;
  features: MapFeature[];
  /** Without it, the map has neither buttons nor a scale. */
  onCameraChange?: (bounds: MapBounds) => void;
  onPress?: MapViewProps['onPress'];
  onTilesetsLoad?: MapViewProps['onTilesetsLoad'];
  /** MapButtons. */
  buttons?: ReactNode;
  /** A MapCaption. */
  caption?: ReactNode;
}

function listMarkers(features: MapFeature[], viewport: Viewport): MapMarker[] {
  const spreadablePins = features.filter(feature => feature.isSpreadable);
  const fixedPins = features.filter(feature => !feature.isSpreadable);
  return [...spreadPins(spreadablePins, viewport), ...fixedPins];
}

/** The stops of one site share a circle, since translucent fills would add up. */
function listCircles(features: MapFeature[]): MapCircle[] {
  const circles = new Map<string, MapCircle>();
  const featuresBottomUp = [...features].sort((first, second) => first.zIndex - second.zIndex);
  for (const { coordinates, radiusM, color } of featuresBottomUp) {
    const key = `${coordinates.lat},${coordinates.lng},${radiusM}`;
    circles.set(key, {
      key,
      center: coordinates,
      radiusM,
      strokeColor: color,
      fillColor: toTranslucent(color),
    });
  }
  return [...circles.values()];
}

/** The device's map with what every map in the app has: masks, controls and attribution. */
export function BaseMap({
  cameraBounds,
  features,
  onCameraChange,
  onPress,
  onTilesetsLoad,
  buttons,
  caption,
}: BaseMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, crashReporter } = useDeviceServices();
  const [widthPx, setWidthPx] = useState(useWindowDimensions().width);
  const [visibleBounds, setVisibleBounds] = useState(cameraBounds);
  const [tilesets, setTilesets] = useState<Tileset[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  const viewport = { bounds: visibleBounds, widthPx };
  const { masks, isPlainGround } = getTileCoverage(tilesets, viewport);

  function handleTilesetsLoad(loadedTilesets: Tileset[]): void {
    setTilesets(loadedTilesets);
    onTilesetsLoad?.(loadedTilesets);
  }

  function handleError(error: Error): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  function handleZoom(zoomStep: number): void {
    const zoom = computeZoom(viewport);
    const nextZoom = Math.min(Math.max(zoom + zoomStep, MIN_MAP_ZOOM), MAX_MAP_ZOOM);
    onCameraChange?.(scaleBounds(visibleBounds, 2 ** (zoom - nextZoom)));
  }

  if (hasFailed) {
    return (
      <View style={styles.map}>
        <EmptyState
          icon="map-outline"
          tone="warning"
          title={t('map.loadFailedTitle')}
          message={t('map.loadFailedMessage')}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="outline"
            isCompact
            onPress={() => setHasFailed(false)}
          />
        </EmptyState>
      </View>
    );
  }

  return (
    // A screen that another one covers can report a width of 0.
    <View
      style={styles.map}
      onLayout={event => setWidthPx(event.nativeEvent.layout.width || widthPx)}
    >
      <MapView
        cameraBounds={cameraBounds}
        markers={listMarkers(features, viewport)}
        circles={listCircles(features)}
        masks={masks}
        onPress={onPress}
        onVisibleBoundsChange={setVisibleBounds}
        onTilesetsLoad={handleTilesetsLoad}
        onError={handleError}
      />
      {tilesets.length === 0 && (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('map.loading')} />
      )}
      <View style={styles.caption}>{caption}</View>
      <View style={styles.legend}>
        {onCameraChange && <ScaleBar {...computeScale(viewport)} />}
        <AppText
          variant="badge"
          color="secondary"
          allowFontScaling={false}
          style={styles.attribution}
        >
          {isPlainGround ? t('map.noStreetMap') : ATTRIBUTION}
        </AppText>
      </View>
      {onCameraChange && (
        <View style={styles.controls}>
          <ZoomButtons onZoom={handleZoom} />
          <Column gap="md">{buttons}</Column>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: MAP_GROUND_COLOR },
  caption: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: 72,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  // On the right, because the map SDKs draw their own logo in the bottom left corner.
  legend: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 10,
    fontWeight: '400',
    backgroundColor: colors.card,
  },
  // One column along the right edge, and two when the map is too short for one.
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    bottom: 52,
    left: 0,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
