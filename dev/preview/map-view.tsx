import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import {
  MAP_GROUND_COLOR,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  type MapBounds,
  type MapMarker,
  type MapViewProps,
} from '../../src/core/services/map-view';
import { fetchTilesets, TilesetLayer } from './map-tile-layer';

function toLeafletBounds({ west, south, east, north }: MapBounds): Leaflet.LatLngBounds {
  return Leaflet.latLngBounds([south, west], [north, east]);
}

function getVisibleBounds(map: Leaflet.Map): MapBounds {
  const bounds = map.getBounds();
  return {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  };
}

function BrowserMarker({ map, marker }: { map: Leaflet.Map; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { coordinates, zIndex, onPress } = marker;
  const interactive = onPress !== undefined;

  useEffect(() => {
    const layer = Leaflet.marker([coordinates.lat, coordinates.lng], {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      zIndexOffset: zIndex * 1000,
      keyboard: false,
      interactive,
    }).addTo(map);
    return () => void layer.remove();
  }, [map, element, coordinates.lat, coordinates.lng, zIndex, interactive]);

  return createPortal(
    <div
      role={interactive ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      style={{ position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' }}
      onClick={onPress}
    >
      {marker.view}
    </div>,
    element,
  );
}

export function BrowserMapView(props: MapViewProps): ReactElement {
  const { cameraBounds, markers, circles, masks } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  const handlePress = useEffectEvent(({ latlng: { lat, lng } }: Leaflet.LeafletMouseEvent) =>
    props.onPress?.({ lat, lng }),
  );
  const handleVisibleBoundsChange = useEffectEvent(props.onVisibleBoundsChange);
  const handleTilesetsLoad = useEffectEvent(props.onTilesetsLoad);
  const handleError = useEffectEvent(props.onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = Leaflet.map(container, {
      minZoom: MIN_MAP_ZOOM,
      maxZoom: MAX_MAP_ZOOM,
      zoomSnap: 0,
      zoomAnimation: false,
      fadeAnimation: false,
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      // Draws the masks beyond the view, so that a drag uncovers no hidden tiles.
      renderer: Leaflet.svg({ padding: 1 }),
    });
    newMap.on('click', event => handlePress(event));
    newMap.on('moveend', () => handleVisibleBoundsChange(getVisibleBounds(newMap)));

    // A screen that another one covers has no size, and Leaflet cannot fit bounds to that.
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0) return;
      newMap.invalidateSize();
      setMap(newMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.fitBounds(toLeafletBounds(cameraBounds), { animate: false });
  }, [map, cameraBounds]);

  useEffect(() => {
    if (!map) return;
    let isMounted = true;
    fetchTilesets().then(tilesets => {
      if (!isMounted) return;
      tilesets.forEach(tileset => new TilesetLayer(tileset).addTo(map));
      handleTilesetsLoad(tilesets);
    }, handleError);
    return () => {
      isMounted = false;
    };
  }, [map]);

  useEffect(() => {
    if (!map) return;
    const maskStyle = {
      stroke: false,
      fillColor: MAP_GROUND_COLOR,
      fillOpacity: 1,
      interactive: false,
    };
    const layers = Leaflet.layerGroup([
      ...masks.map(mask => Leaflet.rectangle(toLeafletBounds(mask), maskStyle)),
      ...circles.map(({ center, radiusM, strokeColor, fillColor }) =>
        Leaflet.circle(center, {
          radius: radiusM,
          weight: 2,
          color: strokeColor,
          fillColor,
          fillOpacity: 1,
          interactive: false,
        }),
      ),
    ]).addTo(map);
    return () => void layers.remove();
  }, [map, masks, circles]);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map-view"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: MAP_GROUND_COLOR }}
      />
      {map && markers.map(marker => <BrowserMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}
