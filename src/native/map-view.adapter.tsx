import type { Coordinates } from '@kilopost/domain';
import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polygon,
  UrlTile,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import {
  MAP_GROUND_COLOR,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  TILE_IMAGE_SIZE_PX,
  type MapBounds,
  type MapViewProps,
} from '../core/services/map-view';
import { installTiles, type InstalledTiles } from './map-tiles.adapter';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ west, south, east, north }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  return {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

function listCorners({ west, south, east, north }: MapBounds): LatLng[] {
  return [
    { latitude: south, longitude: west },
    { latitude: south, longitude: east },
    { latitude: north, longitude: east },
    { latitude: north, longitude: west },
  ];
}

export function NativeMapView({
  cameraBounds,
  markers,
  circles,
  masks,
  onPress,
  onVisibleBoundsChange,
  onTilesetsLoad,
  onError,
}: MapViewProps): ReactElement | null {
  const mapRef = useRef<MapView>(null);
  const [tiles, setTiles] = useState<InstalledTiles | null>(null);
  const [isMapReady, setIsMapReady] = useState(false);

  const handleInstall = useEffectEvent((installedTiles: InstalledTiles) => {
    setTiles(installedTiles);
    onTilesetsLoad(installedTiles.tilesets);
  });
  const handleInstallError = useEffectEvent(onError);

  useEffect(() => {
    installTiles().then(handleInstall, handleInstallError);
  }, []);

  useEffect(() => {
    // No animation: masks follow the camera only once it rests, so it would pass enlarged tiles.
    if (isMapReady) mapRef.current?.animateToRegion(toRegion(cameraBounds), 0);
  }, [isMapReady, cameraBounds]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  // Without a tile layer in its first render, iOS would load Apple's base map.
  if (!tiles) return null;

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={toRegion(cameraBounds)}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsMapReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={region => onVisibleBoundsChange(toBounds(region))}
    >
      {tiles.tilesets.map(({ kind, directory, minZoom, maxZoom }) => (
        <UrlTile
          key={directory}
          tileCachePath={`${tiles.rootDirectory}/${directory}`}
          offlineMode
          // Never requested in offlineMode, but iOS creates no layer without it.
          urlTemplate={`file://${tiles.rootDirectory}/${directory}/{z}/{x}/{y}`}
          tileSize={TILE_IMAGE_SIZE_PX}
          minimumZ={kind === 'street' ? minZoom : undefined}
          maximumNativeZ={maxZoom}
          shouldReplaceMapContent={kind === 'overview'}
          zIndex={kind === 'overview' ? -2 : -1}
        />
      ))}
      {/* iOS stacks overlays in insertion order, so the circles remount whenever the masks change. */}
      <Fragment key={JSON.stringify(masks)}>
        {masks.map((mask, index) => (
          <Polygon
            key={index}
            coordinates={listCorners(mask)}
            fillColor={MAP_GROUND_COLOR}
            strokeColor={MAP_GROUND_COLOR}
            zIndex={0}
          />
        ))}
        {circles.map(({ key, center, radiusM, strokeColor, fillColor }) => (
          <Circle
            key={key}
            center={toLatLng(center)}
            radius={radiusM}
            strokeWidth={2}
            strokeColor={strokeColor}
            fillColor={fillColor}
            zIndex={1}
          />
        ))}
      </Fragment>
      {markers.map(marker => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.coordinates)}
          anchor={CENTER_ANCHOR}
          zIndex={marker.zIndex}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
