import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Tileset } from '../../src/core/services/map-view';
import type { TileImages, TilesetPlan } from './render-tiles';

async function readManifest(manifestPath: string): Promise<Tileset[]> {
  return existsSync(manifestPath) ? JSON.parse(await readFile(manifestPath, 'utf8')) : [];
}

/** Replaces a tileset of the same directory, and keeps the manifest's other tilesets. */
export async function writeTileset(
  outputDirectory: string,
  plan: TilesetPlan,
  images: TileImages,
): Promise<void> {
  const { directory } = plan.tileset;
  await rm(path.join(outputDirectory, directory), { recursive: true, force: true });

  const hash = createHash('sha256').update(directory);
  for (const [tilePath, image] of images) {
    // No extension: react-native-maps reads its tile cache as z/x/y.
    const filePath = path.join(outputDirectory, directory, tilePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, image);
    hash.update(tilePath).update(image);
  }

  const manifestPath = path.join(outputDirectory, plan.manifestPath);
  const tilesets: Tileset[] = [
    ...(await readManifest(manifestPath)).filter(tileset => tileset.directory !== directory),
    { ...plan.tileset, contentHash: hash.digest('hex'), tilePaths: [...images.keys()] },
  ];
  await writeFile(manifestPath, `${JSON.stringify(tilesets)}\n`);
}
