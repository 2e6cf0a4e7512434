import Point from '@mapbox/point-geometry';
import type { FeatureCollection } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { readFile } from 'node:fs/promises';
import { TileCache, View, type Feature, type TileSource, type Zxy } from 'protomaps-leaflet';
import {
  MIN_MAP_ZOOM,
  OVERVIEW_MANIFEST_PATH,
  OVERVIEW_MAX_ZOOM,
  type MapBounds,
} from '../../src/core/services/map-view';
import { OVERVIEW_STYLE } from './overview-style';
import type { TilesetPlan } from './render-tiles';
import { listIntegers, listTiles } from './tile-grid';

type LayerName =
  'country' | 'sea' | 'islands' | 'islets' | 'lakes' | 'rivers' | 'boundaries' | 'places';
type OverviewData = Record<LayerName, FeatureCollection>;

const SOUTHEAST_ASIA_BOUNDS: MapBounds = { west: 90, south: -10, east: 123, north: 40 };
const INDOCHINA_BOUNDS: MapBounds = { west: 99, south: 3, east: 118, north: 27 };
const VECTOR_TILE_EXTENT = 4096;

function toFeature(source: LegacyFeature, scale: number): Feature {
  const rings = source.type === 1 ? [source.geometry] : source.geometry;
  const geom = rings.map(ring => ring.map(([x, y]) => new Point(x * scale, y * scale)));
  const xValues = geom.flat().map(point => point.x);
  const yValues = geom.flat().map(point => point.y);
  return {
    geom,
    geomType: source.type,
    numVertices: xValues.length,
    props: (source.tags ?? {}) as Feature['props'],
    bbox: {
      minX: Math.min(...xValues),
      minY: Math.min(...yValues),
      maxX: Math.max(...xValues),
      maxY: Math.max(...yValues),
    },
  };
}

function createTileSource(data: OverviewData): TileSource {
  const layers = Object.entries(data).map(([name, collection]) => ({
    name,
    index: new GeoJSONVT(collection, { extent: VECTOR_TILE_EXTENT }),
  }));
  return {
    async get({ z, x, y }, tileSize) {
      const featuresByLayer = new Map<string, Feature[]>();
      for (const { name, index } of layers) {
        const features = index.getTile(z, x, y)?.features ?? [];
        featuresByLayer.set(
          name,
          features.map(feature => toFeature(feature, tileSize / VECTOR_TILE_EXTENT)),
        );
      }
      return featuresByLayer;
    },
  };
}

/** From zoom 8, open sea and other countries are left out: the map enlarges a parent tile there. */
function listOverviewTiles({ country, islands, islets, places }: OverviewData): Zxy[] {
  const features = [
    ...country.features,
    ...islands.features.filter(island => island.properties?.isVietnam),
    ...islets.features,
    ...places.features.filter(place => place.properties?.kind === 'archipelago'),
  ];
  // The buffer keeps the tiles that labels reach into, and tolerance 0 keeps the smallest islands.
  const vietnamIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { extent: VECTOR_TILE_EXTENT, buffer: VECTOR_TILE_EXTENT / 2, tolerance: 0 },
  );
  return listIntegers(MIN_MAP_ZOOM, OVERVIEW_MAX_ZOOM)
    .flatMap(zoom => listTiles(zoom < 7 ? SOUTHEAST_ASIA_BOUNDS : INDOCHINA_BOUNDS, zoom))
    .filter(({ z, x, y }) => z < 8 || vietnamIndex.getTile(z, x, y)?.features.length);
}

export async function planOverviewTileset(dataPath: string): Promise<TilesetPlan> {
  const data: OverviewData = JSON.parse(await readFile(dataPath, 'utf8'));
  return {
    tileset: {
      kind: 'overview',
      directory: 'overview',
      bounds: SOUTHEAST_ASIA_BOUNDS,
      minZoom: MIN_MAP_ZOOM,
      maxZoom: OVERVIEW_MAX_ZOOM,
    },
    manifestPath: OVERVIEW_MANIFEST_PATH,
    tiles: listOverviewTiles(data),
    dataView: new View(new TileCache(createTileSource(data), 256), OVERVIEW_MAX_ZOOM, 0),
    style: OVERVIEW_STYLE,
  };
}
