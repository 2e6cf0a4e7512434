import { foldSearchText } from '@kilopost/domain';
import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';
import { PMTiles, TileType } from 'pmtiles';
import { PmtilesSource, TileCache, View } from 'protomaps-leaflet';
import { z } from 'zod';
import { STREET_MANIFEST_PATH, type MapBounds } from '../../src/core/services/map-view';
import type { TilesetPlan } from './render-tiles';
import { STREET_STYLE } from './street-style';
import { countTiles, listIntegers, listTiles } from './tile-grid';

const SCHEMA_NAME = 'Protomaps Basemap';
const SCHEMA_MAJOR_VERSION = 4;
const MIN_ZOOM = 11;
const PREFERRED_MAX_ZOOM = 16;
const REQUIRED_MAX_ZOOM = 15;
/** A source tile is designed for 512 px, so it supplies four map tiles of the next zoom. */
const SOURCE_ZOOM_OFFSET = 1;
/** Android copies every tile with a native call of its own when the map first opens. */
const MAX_TILE_COUNT = 5000;

const metadataSchema = z.object({
  name: z.string().catch('unnamed'),
  version: z.string().catch('unknown'),
});

async function openArchive(sourcePath: string): Promise<PMTiles> {
  if (!statSync(sourcePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${sourcePath} does not exist or is not a file`);
  }
  const file = await openAsBlob(sourcePath);
  const archive = new PMTiles({
    getKey: () => sourcePath,
    getBytes: async (offset, length) => ({
      data: await file.slice(offset, offset + length).arrayBuffer(),
    }),
  });
  const header = await archive.getHeader().catch((cause: unknown) => {
    throw new Error(`${sourcePath} is not a PMTiles archive`, { cause });
  });
  const expectedSize = header.tileDataOffset + (header.tileDataLength ?? 0);
  if (file.size < expectedSize) {
    throw new Error(`${sourcePath} is truncated: ${file.size} of ${expectedSize} bytes`);
  }
  return archive;
}

async function assertSupportedArchive(archive: PMTiles, sourcePath: string): Promise<void> {
  const { tileType, minZoom, maxZoom } = await archive.getHeader();
  if (tileType !== TileType.Mvt) {
    throw new Error(`${sourcePath} has tile type ${TileType[tileType]}, expected Mvt (vector)`);
  }
  const { name, version } = metadataSchema.parse(await archive.getMetadata());
  if (name !== SCHEMA_NAME || Number.parseInt(version, 10) !== SCHEMA_MAJOR_VERSION) {
    throw new Error(
      `${sourcePath} has schema "${name}" version ${version}, expected "${SCHEMA_NAME}" version ${SCHEMA_MAJOR_VERSION}`,
    );
  }
  const requiredMinZoom = MIN_ZOOM - SOURCE_ZOOM_OFFSET;
  const requiredMaxZoom = REQUIRED_MAX_ZOOM - SOURCE_ZOOM_OFFSET;
  if (minZoom > requiredMinZoom || maxZoom < requiredMaxZoom) {
    throw new Error(
      `${sourcePath} has zoom ${minZoom} to ${maxZoom}, expected at least ${requiredMinZoom} to ${requiredMaxZoom}`,
    );
  }
}

function countTilesToZoom(bounds: MapBounds, maxZoom: number): number {
  return listIntegers(MIN_ZOOM, maxZoom).reduce((sum, zoom) => sum + countTiles(bounds, zoom), 0);
}

function selectMaxZoom(bounds: MapBounds, sourcePath: string): number {
  if (countTilesToZoom(bounds, PREFERRED_MAX_ZOOM) <= MAX_TILE_COUNT) return PREFERRED_MAX_ZOOM;
  const tileCount = countTilesToZoom(bounds, REQUIRED_MAX_ZOOM);
  if (tileCount <= MAX_TILE_COUNT) return REQUIRED_MAX_ZOOM;
  throw new Error(
    `${sourcePath} needs ${tileCount} tiles and the limit is ${MAX_TILE_COUNT}: extract an area of at most 60 by 60 km`,
  );
}

export async function planStreetTileset(sourcePath: string): Promise<TilesetPlan> {
  const archive = await openArchive(sourcePath);
  await assertSupportedArchive(archive, sourcePath);
  const header = await archive.getHeader();
  // Outside the archive's bounds a source tile is missing, and would render as sea.
  const bounds = {
    west: header.minLon,
    south: header.minLat,
    east: header.maxLon,
    north: header.maxLat,
  };
  const maxZoom = selectMaxZoom(bounds, sourcePath);
  // The name becomes part of a file URL and of an Android asset path.
  const name = foldSearchText(path.parse(sourcePath).name).replace(/[^a-z0-9]+/g, '-');
  const tileCache = new TileCache(new PmtilesSource(archive, false), 512);
  return {
    tileset: { kind: 'street', directory: `streets/${name}`, bounds, minZoom: MIN_ZOOM, maxZoom },
    manifestPath: STREET_MANIFEST_PATH,
    tiles: listIntegers(MIN_ZOOM, maxZoom).flatMap(zoom => listTiles(bounds, zoom)),
    dataView: new View(tileCache, header.maxZoom, SOURCE_ZOOM_OFFSET),
    style: STREET_STYLE,
  };
}
