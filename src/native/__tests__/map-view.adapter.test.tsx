import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { buildOverviewTileset, buildStreetTileset } from '../../../tests/builders/map.builders';
import type { MapViewProps } from '../../core/services/map-view';
import { NativeMapView } from '../map-view.adapter';

const mockReadFile = jest.fn();
const mockAnimateToRegion = jest.fn();

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { MainBundleDir: '/bundle' }, readFile: (path: string) => mockReadFile(path) },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: (props: object) => <View testID="tile-layer" {...props} />,
    Polygon: (props: object) => <View testID="polygon" {...props} />,
    Circle: (props: object) => <View testID="circle" {...props} />,
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

const BOUNDS = { west: 106, south: 10, east: 107, north: 12 };
const REGION = { latitude: 11, longitude: 106.5, latitudeDelta: 2, longitudeDelta: 1 };
const COORDINATES = { lat: 10.76, lng: 106.79 };
const LAT_LNG = { latitude: 10.76, longitude: 106.79 };
const CIRCLE = {
  key: 'stop',
  center: COORDINATES,
  radiusM: 200,
  strokeColor: 'blue',
  fillColor: 'white',
};

async function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props = {
    cameraBounds: BOUNDS,
    markers: [],
    circles: [],
    masks: [],
    onPress: jest.fn(),
    onVisibleBoundsChange: jest.fn(),
    onTilesetsLoad: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  await act(async () => {});
  return props;
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockAnimateToRegion.mockClear();
  mockReadFile.mockImplementation(async (path: string) =>
    JSON.stringify([path.includes('overview') ? buildOverviewTileset() : buildStreetTileset()]),
  );
});

describe('NativeMapView', () => {
  it('draws each tileset offline, as a layer with its own deepest zoom', async () => {
    await renderMap();

    expect(screen.getAllByTestId('tile-layer').map(layer => layer.props)).toMatchObject([
      {
        tileCachePath: '/bundle/tiles/overview',
        offlineMode: true,
        tileSize: 512,
        maximumNativeZ: 10,
      },
      {
        tileCachePath: '/bundle/tiles/streets/hanoi',
        offlineMode: true,
        minimumZ: 11,
        maximumNativeZ: 16,
      },
    ]);
  });

  it("replaces Apple's base map with the overview", async () => {
    await renderMap();

    expect(screen.getAllByTestId('tile-layer')[0]).toHaveProp('shouldReplaceMapContent', true);
  });

  it("turns off Google's base map", async () => {
    const props = await renderMap();
    jest.replaceProperty(Platform, 'OS', 'android');

    screen.rerender(<NativeMapView {...props} />);

    expect(screen.getByTestId('map')).toHaveProp('mapType', 'none');
  });

  it('mounts no map when the tilesets cannot be loaded', async () => {
    const error = new Error('Permission denied');
    mockReadFile.mockRejectedValue(error);

    const { onError } = await renderMap();

    expect(onError).toHaveBeenCalledWith(error);
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('stacks masks above the tiles and below the circles', async () => {
    await renderMap({ masks: [BOUNDS], circles: [CIRCLE] });

    const overlays = screen.getAllByTestId(/tile-layer|polygon|circle/);

    expect(overlays.map(({ props }) => [props.testID, props.zIndex])).toEqual([
      ['tile-layer', -2],
      ['tile-layer', -1],
      ['polygon', 0],
      ['circle', 1],
    ]);
  });

  it('fits the camera once the map is ready', async () => {
    await renderMap({ cameraBounds: BOUNDS });

    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([[REGION, 0]]);
  });

  it('leaves the camera where the user put it when other props change', async () => {
    const props = await renderMap();
    fireEvent(screen.getByTestId('map'), 'mapReady');

    screen.rerender(<NativeMapView {...props} circles={[CIRCLE]} />);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('reports the visible region as bounds', async () => {
    const { onVisibleBoundsChange } = await renderMap();

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', REGION);

    expect(onVisibleBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  it.each([
    ['press', [[COORDINATES]]],
    ['marker-press', []],
  ])('reports a %s event as the calls %j', async (action, expectedCalls) => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action, coordinate: LAT_LNG } });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  });

  it('centres the view of a marker on its coordinates', async () => {
    const marker = {
      key: 'stop',
      coordinates: COORDINATES,
      view: <Text>2</Text>,
      accessibilityLabel: 'Stop 2',
      zIndex: 1,
    };

    await renderMap({ markers: [marker] });

    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: LAT_LNG,
      anchor: { x: 0.5, y: 0.5 },
    });
    expect(screen.getByTestId('marker')).toHaveTextContent('2');
  });
});
