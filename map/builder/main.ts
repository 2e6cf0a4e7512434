import path from 'node:path';
import { parseArgs } from 'node:util';
import { planOverviewTileset } from './overview-plan';
import { renderTiles } from './render-tiles';
import { planStreetTileset } from './street-plan';
import { writeTileset } from './write-tileset';

const OVERVIEW_DATA_PATH = 'map/data/vietnam-overview.json';
const OUTPUT_DIRECTORY = 'map/tiles';
const TILES_PER_PROGRESS_LINE = 50;

async function buildTileset(): Promise<void> {
  const { source } = parseArgs({ options: { source: { type: 'string' } } }).values;
  const plan =
    source === undefined
      ? await planOverviewTileset(OVERVIEW_DATA_PATH)
      : await planStreetTileset(source);

  const images = await renderTiles(plan, renderedCount => {
    if (renderedCount % TILES_PER_PROGRESS_LINE === 0) {
      console.log(`Rendered ${renderedCount} of ${plan.tiles.length} tiles`);
    }
  });
  await writeTileset(OUTPUT_DIRECTORY, plan, images);

  const { directory, minZoom, maxZoom } = plan.tileset;
  const byteCount = [...images.values()].reduce((sum, image) => sum + image.length, 0);
  console.log(
    `Wrote ${path.join(OUTPUT_DIRECTORY, directory)}: ${images.size} tiles, ` +
      `zoom ${minZoom} to ${maxZoom}, ${(byteCount / 1e6).toFixed(1)} MB`,
  );
}

buildTileset().catch((error: Error) => {
  console.error(`build:tiles failed: ${error.message}`);
  process.exitCode = 1;
});
