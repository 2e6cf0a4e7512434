import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFakeDeviceServices } from '../../../../dev/fakes/fake-device-services';
import { createInMemoryServer } from '../../../../dev/fakes/in-memory-server';
import {
  buildOverviewTileset,
  buildStreetTileset,
  buildViewport,
  HANOI_COORDINATES,
} from '../../../../tests/builders/map.builders';
import {
  buildCheckIn,
  buildOrder,
  buildOrderInProgress,
  buildStop,
  offsetNorth,
  STOP_COORDINATES,
} from '../../../../tests/builders/order.builders';
import { DeviceServicesContext } from '../../../core/device-services.context';
import { createI18n } from '../../../shared/i18n/language';
import { CoordinatePicker, OrderMap, OrderMapPreview } from '..';
import { getMapProps, isInCamera } from './map-queries';

function renderMap(element: ReactElement) {
  const { services } = createFakeDeviceServices(createInMemoryServer());
  render(
    <DeviceServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>{element}</I18nextProvider>
    </DeviceServicesContext>,
  );
  sendMapEvent('tilesetsLoad', [buildOverviewTileset(), buildStreetTileset()]);
}

function sendMapEvent(eventName: string, value: unknown) {
  fireEvent(screen.getByTestId('map-view'), eventName, value);
}

describe('OrderMap', () => {
  const checkIn = buildCheckIn({
    ...offsetNorth(STOP_COORDINATES, 800),
    distanceM: 800,
    accuracyM: 10,
    inRange: false,
  });
  const stop = buildStop({ status: 'completed', checkIn });
  const order = buildOrderInProgress([stop, buildStop(HANOI_COORDINATES)]);

  it('opens on the initial stop with its check-in, and without distant stops', () => {
    renderMap(<OrderMap order={order} initialStopId={stop.id} />);

    expect([stop, checkIn, HANOI_COORDINATES].map(isInCamera)).toEqual([true, true, false]);
  });

  it('flags an out-of-range check-in with its distance', () => {
    renderMap(<OrderMap order={order} initialStopId={stop.id} />);

    expect(screen.getByLabelText('Check-in at stop 1, out of range')).toBeOnTheScreen();
    expect(screen.getByText('800 m from the stop · accurate to 10 m')).toBeOnTheScreen();
  });

  it('says why the ground is plain past the deepest tiles', () => {
    renderMap(<OrderMap order={order} />);

    sendMapEvent('visibleBoundsChange', buildViewport(STOP_COORDINATES, 15).bounds);

    expect(getMapProps().masks).toHaveLength(1);
    expect(screen.getByText('No street map for this area')).toBeOnTheScreen();
  });

  it('zooms in on the centre of what is visible', () => {
    renderMap(<OrderMap order={order} />);
    sendMapEvent('visibleBoundsChange', { west: 104, south: 10, east: 108, north: 14 });

    fireEvent.press(screen.getByLabelText('Zoom in'));

    expect(getMapProps().cameraBounds).toEqual({ west: 105, south: 11, east: 107, north: 13 });
  });

  it('mounts the map again on Retry', () => {
    renderMap(<OrderMap order={order} />);
    sendMapEvent('error', new Error('No space left on device'));

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(screen.getByTestId('map-view')).toBeOnTheScreen();
  });
});

describe('OrderMapPreview', () => {
  it('shows the country for a draft without stops', () => {
    renderMap(
      <OrderMapPreview order={buildOrder({ status: 'draft', legs: [] })} onPress={jest.fn()} />,
    );

    expect([STOP_COORDINATES, HANOI_COORDINATES].map(isInCamera)).toEqual([true, true]);
  });
});

describe('CoordinatePicker', () => {
  it('reports a tap with six decimals', () => {
    const onChange = jest.fn();
    renderMap(<CoordinatePicker value={null} radiusM={200} onChange={onChange} />);

    sendMapEvent('press', { lat: 10.77691234, lng: 106.70098765 });

    expect(onChange).toHaveBeenCalledWith({ lat: 10.776912, lng: 106.700988 });
  });

  it('draws the radius around the value', () => {
    renderMap(<CoordinatePicker value={STOP_COORDINATES} radiusM={350} onChange={jest.fn()} />);

    expect(getMapProps().circles).toMatchObject([{ center: STOP_COORDINATES, radiusM: 350 }]);
  });

  it('opens around the nearby coordinates while there is no value', () => {
    renderMap(
      <CoordinatePicker
        value={null}
        nearbyCoordinates={HANOI_COORDINATES}
        radiusM={200}
        onChange={jest.fn()}
      />,
    );

    expect([HANOI_COORDINATES, STOP_COORDINATES].map(isInCamera)).toEqual([true, false]);
  });

  it('warns where only the overview covers the value', () => {
    renderMap(<CoordinatePicker value={STOP_COORDINATES} radiusM={200} onChange={jest.fn()} />);

    expect(screen.getByText('Overview map only: a tap is approximate')).toBeOnTheScreen();
  });

  it('gives no warning inside a street tileset', () => {
    renderMap(<CoordinatePicker value={HANOI_COORDINATES} radiusM={200} onChange={jest.fn()} />);

    expect(screen.queryByText('Overview map only: a tap is approximate')).toBeNull();
  });
});
