import { pointToTile } from '@mapbox/tilebelt';
import { readFileSync, statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { OVERVIEW_MANIFEST_PATH, type Tileset } from '../../../src/core/services/map-view';
import { planOverviewTileset } from '../overview-plan';

const [tileset]: Tileset[] = JSON.parse(
  readFileSync(`map/tiles/${OVERVIEW_MANIFEST_PATH}`, 'utf8'),
);

function listZoomsWithTile(lat: number, lng: number) {
  return [3, 4, 5, 6, 7, 8, 9, 10, 11].filter(zoom => {
    const [x, y] = pointToTile(lng, lat, zoom);
    return tileset.tilePaths.includes(`${zoom}/${x}/${y}`);
  });
}

describe('the committed overview tileset', () => {
  it.each([
    ['Cát Lái', 10.760833, 106.795],
    ['Đình Vũ', 20.841667, 106.770278],
    ['Lũng Cú', 23.36, 105.32],
    ['Mũi Cà Mau', 8.6, 104.72],
    ['Hoàng Sa', 16.53, 111.61],
    ['Trường Sa', 8.64, 111.92],
    ['Phú Quốc', 10.22, 103.96],
    ['Côn Đảo', 8.69, 106.61],
  ])('covers %s from zoom 4 to 10', (_name, lat, lng) => {
    expect(listZoomsWithTile(lat, lng)).toEqual([4, 5, 6, 7, 8, 9, 10]);
  });

  it('leaves out open sea from zoom 8', () => {
    expect(listZoomsWithTile(13.5, 114.5)).toEqual([4, 5, 6, 7]);
  });

  it('has a file for every listed tile, and at most 4 MB of them', () => {
    const fileSizes = tileset.tilePaths.map(path => statSync(`map/tiles/overview/${path}`).size);

    expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(4_000_000);
  });

  it('has the tiles that the builder selects from the committed data', async () => {
    const plan = await planOverviewTileset('map/data/vietnam-overview.json');

    expect(tileset.tilePaths).toEqual(plan.tiles.map(({ z, x, y }) => `${z}/${x}/${y}`));
  });
});
