import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Compression, TileType } from 'pmtiles';
import { onTestFinished } from 'vitest';

const HEADER_BYTE_COUNT = 127;
const DEFAULT_OPTIONS = {
  fileName: 'cat-lai.pmtiles',
  tileType: TileType.Mvt,
  minZoom: 0,
  maxZoom: 15,
  bounds: { west: 106.7945, south: 10.7605, east: 106.7955, north: 10.7615 },
  metadata: { name: 'Protomaps Basemap', version: '4.0.0' } as object,
  roadTags: { kind: 'major_road', name: 'Nguyễn Thị Định' } as object,
};

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kilopost-tiles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** Land, crossed from west to east by a road in each half. */
function encodeTile(roadTags: object) {
  const square = [
    [0, 0],
    [4096, 0],
    [4096, 4096],
    [0, 4096],
    [0, 0],
  ];
  const roads = [1024, 3072].map(y => [
    [0, y],
    [4096, y],
  ]);
  return fromGeojsonVt({
    earth: { features: [{ type: 3, geometry: [square], tags: {} }] },
    roads: { features: [{ type: 2, geometry: roads, tags: roadTags }] },
  });
}

/** Writes a PMTiles version 3 archive in which every tile is the same, and returns its path. */
export async function writeTestArchive(overrides: Partial<typeof DEFAULT_OPTIONS> = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const tile = encodeTile(options.roadTags);
  const metadata = Buffer.from(JSON.stringify(options.metadata));
  // Entry count, first tile id, run length, byte count, offset + 1.
  const rootDirectory = Buffer.from([1, 0, 2 ** 31 - 1, tile.length, 1].flatMap(encodeVarint));
  const leafDirectories = Buffer.alloc(0);
  const sections = [rootDirectory, metadata, leafDirectories, tile];

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTE_COUNT;
  sections.forEach((section, index) => {
    header.writeUInt32LE(offset, 8 + index * 16);
    header.writeUInt32LE(section.length, 16 + index * 16);
    offset += section.length;
  });
  header.set(
    [Compression.None, Compression.None, options.tileType, options.minZoom, options.maxZoom],
    97,
  );
  const { west, south, east, north } = options.bounds;
  [west, south, east, north].forEach((degrees, index) => {
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4);
  });

  const filePath = path.join(await createTemporaryDirectory(), options.fileName);
  await writeFile(filePath, Buffer.concat([header, ...sections]));
  return filePath;
}
