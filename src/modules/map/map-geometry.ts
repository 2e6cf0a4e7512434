import { computeDistanceM, toRadians, type Coordinates } from '@kilopost/domain';
import type { MapBounds } from '../../core/services/map-view';

/** A circle on the ground, such as a stop with its check-in radius. */
interface MapArea extends Coordinates {
  radiusM?: number;
}

export interface Viewport {
  bounds: MapBounds;
  widthPx: number;
}

/** Rightwards and downwards. */
interface PixelOffset {
  x: number;
  y: number;
}

export interface MapScale {
  distanceM: number;
  widthPx: number;
}

/** The mainland with Hoàng Sa and Trường Sa. */
const VIETNAM_BOUNDS: MapBounds = { west: 101.5, south: 6.5, east: 117, north: 23.8 };

const METRES_PER_DEGREE = computeDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const WORLD_WIDTH_AT_ZOOM_0_PX = 256;
/** Leaves room for the pins and the controls at the edges. */
const FIT_MARGIN_FACTOR = 1.9;
/** On a phone, a narrower view is past the overview's deepest tiles and would show no towns. */
const MIN_REGION_RADIUS_M = 20_000;
const MAX_SCALE_WIDTH_PX = 100;

export function getCenter({ west, south, east, north }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function containsPoint(bounds: MapBounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Scales around the centre. */
export function scaleBounds(bounds: MapBounds, factor: number): MapBounds {
  const { lat, lng } = getCenter(bounds);
  const latOffset = (bounds.north - lat) * factor;
  const lngOffset = (bounds.east - lng) * factor;
  return {
    west: lng - lngOffset,
    south: lat - latOffset,
    east: lng + lngOffset,
    north: lat + latOffset,
  };
}

function getAreaBounds({ lat, lng, radiusM = 0 }: MapArea): MapBounds {
  const latOffset = radiusM / METRES_PER_DEGREE;
  const lngOffset = latOffset / Math.cos(toRadians(lat));
  return {
    west: lng - lngOffset,
    south: lat - latOffset,
    east: lng + lngOffset,
    north: lat + latOffset,
  };
}

function mergeBounds(boundsList: MapBounds[]): MapBounds {
  return {
    west: Math.min(...boundsList.map(bounds => bounds.west)),
    south: Math.min(...boundsList.map(bounds => bounds.south)),
    east: Math.max(...boundsList.map(bounds => bounds.east)),
    north: Math.max(...boundsList.map(bounds => bounds.north)),
  };
}

/** Returns the closest view of `areas`, which must not be empty. */
export function fitAreas(areas: MapArea[]): MapBounds {
  return scaleBounds(mergeBounds(areas.map(getAreaBounds)), FIT_MARGIN_FACTOR);
}

/** Returns a view of `areas` with the towns around them, or of the country when there are none. */
export function fitRegion(areas: MapArea[]): MapBounds {
  if (areas.length === 0) return { ...VIETNAM_BOUNDS };
  const bounds = fitAreas(areas);
  return mergeBounds([
    bounds,
    getAreaBounds({ ...getCenter(bounds), radiusM: MIN_REGION_RADIUS_M }),
  ]);
}

function getDegreesPerPixel({ bounds, widthPx }: Viewport): Coordinates {
  const lng = (bounds.east - bounds.west) / widthPx;
  return { lat: lng * Math.cos(toRadians(getCenter(bounds).lat)), lng };
}

export function getMetresPerPixel(viewport: Viewport): number {
  return getDegreesPerPixel(viewport).lat * METRES_PER_DEGREE;
}

/** Apple's map reports no zoom, so it is derived from the visible longitudes. */
export function computeZoom(viewport: Viewport): number {
  return Math.log2(360 / WORLD_WIDTH_AT_ZOOM_0_PX / getDegreesPerPixel(viewport).lng);
}

export function offsetByPixels(
  origin: Coordinates,
  offset: PixelOffset,
  viewport: Viewport,
): Coordinates {
  const degreesPerPixel = getDegreesPerPixel(viewport);
  return {
    lat: origin.lat - offset.y * degreesPerPixel.lat,
    lng: origin.lng + offset.x * degreesPerPixel.lng,
  };
}

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export function computeScale(viewport: Viewport): MapScale {
  const metresPerPixel = getMetresPerPixel(viewport);
  const maxDistanceM = metresPerPixel * MAX_SCALE_WIDTH_PX;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiple = [5, 2].find(candidate => candidate * powerOfTen <= maxDistanceM) ?? 1;
  const distanceM = multiple * powerOfTen;
  return { distanceM, widthPx: distanceM / metresPerPixel };
}
