import { GridLayer, type Coords } from 'leaflet';
import {
  OVERVIEW_MANIFEST_PATH,
  STREET_MANIFEST_PATH,
  type Tileset,
} from '../../src/core/services/map-view';

const TILES_URL = '/tiles';

async function fetchManifest(manifestPath: string): Promise<Tileset[]> {
  const response = await fetch(`${TILES_URL}/${manifestPath}`);
  if (response.status === 404 && manifestPath === STREET_MANIFEST_PATH) return [];
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
  return response.json();
}

export async function fetchTilesets(): Promise<Tileset[]> {
  const manifests = [OVERVIEW_MANIFEST_PATH, STREET_MANIFEST_PATH].map(fetchManifest);
  return (await Promise.all(manifests)).flat();
}

/** Enlarges the nearest ancestor of a missing tile, as the phone's tile layer does. */
export class TilesetLayer extends GridLayer {
  private readonly directory: string;
  private readonly tilePaths: Set<string>;

  constructor({ directory, tilePaths, minZoom }: Tileset) {
    super({ minZoom });
    this.directory = directory;
    this.tilePaths = new Set(tilePaths);
  }

  protected createTile({ x, y, z }: Coords): HTMLElement {
    const element = document.createElement('div');
    // Hides the seams between tiles at a fractional zoom, as Leaflet does for its own tiles.
    element.style.mixBlendMode = 'plus-lighter';
    for (let zoom = z; zoom >= 0; zoom--) {
      const scale = 2 ** (z - zoom);
      const tilePath = `${zoom}/${Math.floor(x / scale)}/${Math.floor(y / scale)}`;
      if (!this.tilePaths.has(tilePath)) continue;
      const sizePx = this.getTileSize().x;
      const position = `${-(x % scale) * sizePx}px ${-(y % scale) * sizePx}px`;
      const url = `${TILES_URL}/${this.directory}/${tilePath}`;
      element.style.background = `url("${url}") ${position} / ${scale * sizePx}px`;
      break;
    }
    return element;
  }
}
