import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { Mutex } from 'async-mutex';
import {
  OVERVIEW_MANIFEST_PATH,
  STREET_MANIFEST_PATH,
  type Tileset,
} from '../core/services/map-view';

export interface InstalledTiles {
  /** The absolute path that each `Tileset.directory` is relative to. */
  rootDirectory: string;
  tilesets: Tileset[];
}

const { fs } = ReactNativeBlobUtil;
const copyMutex = new Mutex();

function getBundledPath(relativePath: string): string {
  return Platform.OS === 'android'
    ? fs.asset(relativePath)
    : `${fs.dirs.MainBundleDir}/${relativePath}`;
}

async function readManifest(manifestPath: string): Promise<Tileset[]> {
  return JSON.parse(await fs.readFile(getBundledPath(`tiles/${manifestPath}`), 'utf8'));
}

// fs.exists reports false for a compressed Android asset, so only a read can tell.
async function readStreetManifest(): Promise<Tileset[]> {
  try {
    return await readManifest(STREET_MANIFEST_PATH);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return [];
    throw error;
  }
}

/** Android's tile layer reads only real files, so the assets are copied once per set of tiles. */
async function copyAndroidAssets({ rootDirectory, tilesets }: InstalledTiles): Promise<void> {
  const markerPath = `${rootDirectory}/copied`;
  const contentHashes = tilesets.map(tileset => tileset.contentHash).join();
  const hasMarker = await fs.exists(markerPath);
  if (hasMarker && (await fs.readFile(markerPath, 'utf8')) === contentHashes) return;

  if (await fs.exists(rootDirectory)) await fs.unlink(rootDirectory);
  const filePaths = tilesets.flatMap(({ directory, tilePaths }) =>
    tilePaths.map(tilePath => `${directory}/${tilePath}`),
  );
  const directories = new Set(filePaths.map(path => path.slice(0, path.lastIndexOf('/'))));
  for (const directory of directories) await fs.mkdir(`${rootDirectory}/${directory}`);
  for (const filePath of filePaths) {
    await fs.cp(getBundledPath(`tiles/${filePath}`), `${rootDirectory}/${filePath}`);
  }
  // Written last: a truncated tile from an interrupted copy would crash the tile layer.
  await fs.writeFile(markerPath, contentHashes, 'utf8');
}

/** Makes the bundled tilesets readable by the native tile layer. */
export async function installTiles(): Promise<InstalledTiles> {
  const manifests = await Promise.all([readManifest(OVERVIEW_MANIFEST_PATH), readStreetManifest()]);
  const tilesets = manifests.flat();
  if (Platform.OS !== 'android') return { rootDirectory: getBundledPath('tiles'), tilesets };

  const installedTiles = { rootDirectory: `${fs.dirs.DocumentDir}/tiles`, tilesets };
  await copyMutex.runExclusive(() => copyAndroidAssets(installedTiles));
  return installedTiles;
}
