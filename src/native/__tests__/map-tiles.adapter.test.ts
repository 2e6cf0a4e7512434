import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { buildOverviewTileset, buildStreetTileset } from '../../../tests/builders/map.builders';
import type { Tileset } from '../../core/services/map-view';
import { installTiles } from '../map-tiles.adapter';

const mockFiles = new Map<string, string>();

jest.mock('react-native-blob-util', () => {
  const listPaths = (prefix: string) =>
    [...mockFiles.keys()].filter(path => path.startsWith(prefix));
  const readFile = async (path: string) =>
    mockFiles.get(path) ?? Promise.reject(Object.assign(new Error(path), { code: 'ENOENT' }));
  return {
    fs: {
      dirs: { DocumentDir: '/documents', MainBundleDir: '/bundle' },
      asset: (path: string) => `bundle-assets://${path}`,
      readFile: jest.fn(readFile),
      exists: async (path: string) => listPaths(path).length > 0,
      unlink: async (path: string) => listPaths(path).forEach(match => mockFiles.delete(match)),
      mkdir: jest.fn(),
      cp: jest.fn(async (source: string, target: string) => mockFiles.set(target, source)),
      writeFile: async (path: string, text: string) => mockFiles.set(path, text),
    },
  };
});

const fs = jest.mocked(ReactNativeBlobUtil.fs);

function bundleManifest(directory: string, tileset: Tileset) {
  mockFiles.set(`${directory}/manifest.json`, JSON.stringify([tileset]));
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

describe('installTiles on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    bundleManifest('/bundle/tiles/overview', buildOverviewTileset());
  });

  it('uses the overview in the main bundle when no street tileset was built', async () => {
    expect(await installTiles()).toEqual({
      rootDirectory: '/bundle/tiles',
      tilesets: [buildOverviewTileset()],
    });
  });

  it('lists street tilesets after the overview', async () => {
    bundleManifest('/bundle/tiles/streets', buildStreetTileset());

    const { tilesets } = await installTiles();

    expect(tilesets).toEqual([buildOverviewTileset(), buildStreetTileset()]);
  });

  it('rejects when the street manifest is unreadable', async () => {
    mockFiles.set('/bundle/tiles/streets/manifest.json', '[{');

    await expect(installTiles()).rejects.toThrow(SyntaxError);
  });
});

describe('installTiles on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    bundleManifest(
      'bundle-assets://tiles/overview',
      buildOverviewTileset({ tilePaths: ['4/12/6', '4/12/7'] }),
    );
  });

  it('copies every tile from the assets to the document directory', async () => {
    const { rootDirectory } = await installTiles();

    expect(rootDirectory).toBe('/documents/tiles');
    expect(fs.mkdir.mock.calls).toEqual([['/documents/tiles/overview/4/12']]);
    expect(fs.cp.mock.calls).toEqual([
      ['bundle-assets://tiles/overview/4/12/6', '/documents/tiles/overview/4/12/6'],
      ['bundle-assets://tiles/overview/4/12/7', '/documents/tiles/overview/4/12/7'],
    ]);
  });

  it('copies each tile once, also when two maps open together', async () => {
    await Promise.all([installTiles(), installTiles()]);

    expect(fs.cp).toHaveBeenCalledTimes(2);
  });

  it('copies again after an interrupted copy', async () => {
    fs.cp.mockRejectedValueOnce(new Error('No space left on device'));
    await expect(installTiles()).rejects.toThrow('No space left on device');

    await installTiles();

    expect(mockFiles.has('/documents/tiles/overview/4/12/6')).toBe(true);
  });

  it('replaces the copy when an app update brings other tiles', async () => {
    await installTiles();
    bundleManifest(
      'bundle-assets://tiles/overview',
      buildOverviewTileset({ contentHash: 'new-hash', tilePaths: ['4/13/7'] }),
    );

    await installTiles();

    expect(mockFiles.has('/documents/tiles/overview/4/13/7')).toBe(true);
    expect(mockFiles.has('/documents/tiles/overview/4/12/6')).toBe(false);
  });
});
