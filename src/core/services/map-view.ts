import type { Coordinates } from '@kilopost/domain';
import type { ReactElement } from 'react';

export const MIN_MAP_ZOOM = 4;
export const MAX_MAP_ZOOM = 17;
export const OVERVIEW_MAX_ZOOM = 10;

/** Each manifest is a JSON array of `Tileset` in the tiles directory. */
export const OVERVIEW_MANIFEST_PATH = 'overview/manifest.json';
/** Exists only after a street tileset has been built. */
export const STREET_MANIFEST_PATH = 'streets/manifest.json';

export const TILE_IMAGE_SIZE_PX = 512;
/** The colour of land in every tileset. */
export const MAP_GROUND_COLOR = '#F8F6F0';

/** In degrees. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Tileset {
  kind: 'overview' | 'street';
  /** Relative to the tiles directory. */
  directory: string;
  /** Changes whenever a tile changes. */
  contentHash: string;
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
  /** Every tile as `z/x/y`, because Android cannot list its assets. */
  tilePaths: string[];
}

export interface MapMarker {
  /** Must change whenever `view` looks different: Android draws a snapshot of it. */
  key: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  view: ReactElement;
  accessibilityLabel: string;
  zIndex: number;
  onPress?: () => void;
}

export interface MapCircle {
  key: string;
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

/** A north-up map of the bundled tilesets that fills its parent. */
export interface MapViewProps {
  /** The camera fits these bounds at first, and again whenever another object is passed. */
  cameraBounds: MapBounds;
  markers: MapMarker[];
  circles: MapCircle[];
  /** Rectangles in `MAP_GROUND_COLOR`, above the tiles and below the circles. */
  masks: MapBounds[];
  onPress?: (coordinates: Coordinates) => void;
  /** Called when the camera comes to rest. */
  onVisibleBoundsChange: (bounds: MapBounds) => void;
  onTilesetsLoad: (tilesets: Tileset[]) => void;
  /** Called when the tilesets cannot be loaded. Mounting the view again retries. */
  onError: (error: Error) => void;
}
