import { readdir, readFile, truncate } from 'node:fs/promises';
import path from 'node:path';
import { TileType } from 'pmtiles';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { STREET_MANIFEST_PATH, type Tileset } from '../../../src/core/services/map-view';
import { renderTiles, type TileImages } from '../render-tiles';
import { planStreetTileset } from '../street-plan';
import { writeTileset } from '../write-tileset';
import { createTemporaryDirectory, writeTestArchive } from './test-archive';

type ArchiveOptions = Parameters<typeof writeTestArchive>[0];

async function buildTileset(outputDirectory: string, options?: ArchiveOptions) {
  const plan = await planStreetTileset(await writeTestArchive(options));
  const images = await renderTiles(plan, () => undefined);
  await writeTileset(outputDirectory, plan, images);
  const manifestText = await readFile(path.join(outputDirectory, STREET_MANIFEST_PATH), 'utf8');
  const manifest: Tileset[] = JSON.parse(manifestText);
  return { images, manifest };
}

/** Only labels are drawn in a dark colour. */
async function hasDarkPixels(images: TileImages) {
  const statistics = await Promise.all([...images.values()].map(image => sharp(image).stats()));
  return statistics.some(({ channels: [red] }) => red.min < 100);
}

describe('a street tileset', () => {
  it('covers the bounds of the archive from zoom 11 to 16', async () => {
    const bounds = { west: 106.7945, south: 10.7605, east: 106.7955, north: 10.7615 };

    const { manifest } = await buildTileset(await createTemporaryDirectory(), { bounds });

    expect(manifest).toMatchObject([{ kind: 'street', bounds, minZoom: 11, maxZoom: 16 }]);
    expect(manifest[0].tilePaths).toEqual([
      '11/1631/962',
      '12/3263/1924',
      '13/6526/3849',
      '14/13052/7699',
      '15/26104/15398',
      '16/52209/30797',
    ]);
  });

  it('consists of 512 px palette PNGs without a file extension', async () => {
    const outputDirectory = await createTemporaryDirectory();
    await buildTileset(outputDirectory, { fileName: 'cat-lai.pmtiles' });

    const metadata = await sharp(
      path.join(outputDirectory, 'streets/cat-lai/11/1631/962'),
    ).metadata();

    expect(metadata).toMatchObject({ format: 'png', isPalette: true, width: 512, height: 512 });
  });

  it.each([
    { roadTags: { kind: 'major_road', name: 'Nguyễn Thị Định' }, isLabelled: true },
    { roadTags: { kind: 'major_road' }, isLabelled: false },
  ])('labels a road only when it has a name: $roadTags', async ({ roadTags, isLabelled }) => {
    const { images } = await buildTileset(await createTemporaryDirectory(), { roadTags });

    expect(await hasDarkPixels(images)).toBe(isLabelled);
  });

  it('is added beside the tileset of another archive', async () => {
    const outputDirectory = await createTemporaryDirectory();
    await buildTileset(outputDirectory, { fileName: 'north.pmtiles' });

    const { manifest } = await buildTileset(outputDirectory, { fileName: 'south.pmtiles' });

    expect(manifest.map(tileset => tileset.directory)).toEqual(['streets/north', 'streets/south']);
  });

  it('replaces the tileset of the same name, with a new content hash', async () => {
    const outputDirectory = await createTemporaryDirectory();
    const firstBuild = await buildTileset(outputDirectory, { roadTags: { kind: 'major_road' } });

    const { manifest } = await buildTileset(outputDirectory, { roadTags: { kind: 'minor_road' } });

    expect(manifest).toHaveLength(1);
    expect(manifest[0].contentHash).not.toBe(firstBuild.manifest[0].contentHash);
  });

  it('writes only below the directory that git ignores', async () => {
    const outputDirectory = await createTemporaryDirectory();

    await buildTileset(outputDirectory);

    expect(await readdir(outputDirectory)).toEqual(['streets']);
  });
});

describe('planStreetTileset', () => {
  it('names the directory after the file, in ASCII', async () => {
    const plan = await planStreetTileset(await writeTestArchive({ fileName: 'Đình Vũ.pmtiles' }));

    expect(plan.tileset.directory).toBe('streets/dinh-vu');
  });

  it('stops at zoom 15 for an area of 60 by 60 km', async () => {
    const bounds = { west: 105.56, south: 20.76, east: 106.14, north: 21.3 };

    const plan = await planStreetTileset(await writeTestArchive({ bounds }));

    expect(plan.tileset.maxZoom).toBe(15);
  });

  it.each([
    [{ tileType: TileType.Png }, 'has tile type Png, expected Mvt'],
    [{ metadata: { name: 'OpenMapTiles', version: '4.0' } }, 'has schema "OpenMapTiles"'],
    [{ metadata: { name: 'Protomaps Basemap', version: '3.7.1' } }, 'version 3.7.1, expected'],
    [{ metadata: {} }, 'has schema "unnamed"'],
    [{ maxZoom: 12 }, 'has zoom 0 to 12, expected at least 10 to 14'],
    [{ minZoom: 12 }, 'has zoom 12 to 15, expected at least 10 to 14'],
    [{ bounds: { west: 102, south: 8, east: 110, north: 24 } }, 'the limit is 5000'],
    [{ bounds: { west: -180, south: -85, east: 180, north: 85 } }, 'the limit is 5000'],
  ])('refuses an archive with %j', async (options, expectedMessage) => {
    const sourcePath = await writeTestArchive(options);

    await expect(planStreetTileset(sourcePath)).rejects.toThrow(expectedMessage);
  });

  it('refuses an incomplete download', async () => {
    const sourcePath = await writeTestArchive();
    await truncate(sourcePath, 200);

    await expect(planStreetTileset(sourcePath)).rejects.toThrow('is truncated: 200 of');
  });

  it.each([
    ['missing.pmtiles', 'missing.pmtiles does not exist or is not a file'],
    ['map', 'map does not exist or is not a file'],
    ['package.json', 'package.json is not a PMTiles archive'],
  ])('refuses the path %s', async (sourcePath, expectedMessage) => {
    await expect(planStreetTileset(sourcePath)).rejects.toThrow(expectedMessage);
  });
});
