import Point from '@mapbox/point-geometry';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { Labeler, paint, type PreparedTile, type View, type Zxy } from 'protomaps-leaflet';
import sharp from 'sharp';
import { TILE_IMAGE_SIZE_PX, type Tileset } from '../../src/core/services/map-view';
import { listIntegers } from './tile-grid';
import { registerFonts, type TileStyle } from './tile-style';

export interface TilesetPlan {
  tileset: Omit<Tileset, 'contentHash' | 'tilePaths'>;
  manifestPath: string;
  tiles: Zxy[];
  dataView: View;
  style: TileStyle;
}

/** PNG files by `z/x/y`. */
export type TileImages = Map<string, Buffer>;

/** The side of a tile in the units of the style. */
const TILE_SIZE_PX = 256;
/** Strokes of features just outside a tile reach into it. */
const TILE_MARGIN_PX = 16;

// protomaps-leaflet is typed for the DOM's context, and calls only what this one also has.
function createTileContext(): CanvasRenderingContext2D {
  const canvas = createCanvas(TILE_IMAGE_SIZE_PX, TILE_IMAGE_SIZE_PX);
  return canvas.getContext('2d') as SKRSContext2D & CanvasRenderingContext2D;
}

async function loadTileData(dataView: View, tile: Zxy): Promise<Map<string, PreparedTile[]>> {
  return new Map([['', [await dataView.getDisplayTile(tile)]]]);
}

async function renderTile(
  { dataView, style }: TilesetPlan,
  tile: Zxy,
  labeler: Labeler,
): Promise<Buffer> {
  const context = createTileContext();
  context.scale(TILE_IMAGE_SIZE_PX / TILE_SIZE_PX, TILE_IMAGE_SIZE_PX / TILE_SIZE_PX);
  context.fillStyle = style.backgroundColor;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);

  const origin = new Point(tile.x * TILE_SIZE_PX, tile.y * TILE_SIZE_PX);
  const box = {
    minX: origin.x - TILE_MARGIN_PX,
    minY: origin.y - TILE_MARGIN_PX,
    maxX: origin.x + TILE_SIZE_PX + TILE_MARGIN_PX,
    maxY: origin.y + TILE_SIZE_PX + TILE_MARGIN_PX,
  };
  const tileData = await loadTileData(dataView, tile);
  paint(context, tile.z, tileData, labeler.index, style.paintRules, box, origin, false);

  const { data, width, height } = context.getImageData(
    0,
    0,
    TILE_IMAGE_SIZE_PX,
    TILE_IMAGE_SIZE_PX,
  );
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ palette: true, quality: 80, effort: 6, dither: 0, compressionLevel: 9 })
    .toBuffer();
}

export async function renderTiles(
  plan: TilesetPlan,
  onProgress: (renderedCount: number) => void,
): Promise<TileImages> {
  registerFonts();
  const images: TileImages = new Map();
  for (const zoom of listIntegers(plan.tileset.minZoom, plan.tileset.maxZoom)) {
    const tiles = plan.tiles.filter(tile => tile.z === zoom);
    // A label can cross a tile's edge, so a zoom is labelled in full before any of it is painted.
    const labeler = new Labeler(zoom, createTileContext(), plan.style.labelRules, Infinity);
    for (const tile of tiles) labeler.add(await loadTileData(plan.dataView, tile));
    for (const tile of tiles) {
      images.set(`${tile.z}/${tile.x}/${tile.y}`, await renderTile(plan, tile, labeler));
      onProgress(images.size);
    }
  }
  return images;
}
