import type { Stop } from '@kilopost/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildDeliveryStop,
  buildOrderInProgress,
  buildStop,
  offsetNorth,
  STOP_COORDINATES,
} from '../../../../tests/builders/order.builders';
import { HANOI_COORDINATES } from '../../../../tests/builders/map.builders';
import { flushUpdates, pressButton, renderDriverApp } from '../../../../tests/support/render-app';
import { checkInAtStop, openOrder, renderCurrentStop } from '../../../../tests/support/trip-steps';
import { POSITION_TIMEOUT_MS } from '../../../shared/location/read-fresh-position';
import { getMapProps, isInCamera } from './map-queries';

const COMPLETED_PICKUP = buildStop({
  name: 'Cảng Cát Lái',
  status: 'completed',
  checkIn: buildCheckIn(),
});
const DELIVERY = buildDeliveryStop({ name: 'Kho Hà Nội', ...HANOI_COORDINATES, radiusM: 300 });

async function renderMapScreen(stops: Stop[] = [COMPLETED_PICKUP, DELIVERY]) {
  const order = buildOrderInProgress(stops);
  const phone = await renderDriverApp([order]);
  await openOrder(order);
  await pressButton(/^Map/);
  return phone;
}

afterEach(() => jest.useRealTimers());

describe('Map screen', () => {
  it('numbers the pins and names their status', async () => {
    await renderMapScreen([COMPLETED_PICKUP, DELIVERY, buildDeliveryStop({ name: 'Kho Vinh' })]);

    expect(screen.getByLabelText('Stop 1, Cảng Cát Lái, Completed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop 2, Kho Hà Nội, Current')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop 3, Kho Vinh, Not started')).toBeOnTheScreen();
  });

  it('opens with every stop in view', async () => {
    await renderMapScreen();

    expect([COMPLETED_PICKUP, DELIVERY].map(isInCamera)).toEqual([true, true]);
  });

  it('opens with the first unfinished stop selected', async () => {
    await renderMapScreen();

    expect(screen.getByText('Stop 2 of 2 · Current')).toBeOnTheScreen();
  });

  it("draws a stop's check-in radius", async () => {
    await renderMapScreen([DELIVERY]);

    expect(getMapProps().circles).toMatchObject([{ center: HANOI_COORDINATES, radiusM: 300 }]);
  });

  it('draws two stops at one site apart', async () => {
    await renderMapScreen([buildStop(STOP_COORDINATES), buildDeliveryStop(STOP_COORDINATES)]);

    const [firstPin, secondPin] = getMapProps().markers;

    expect(firstPin.coordinates.lng).toBeLessThan(secondPin.coordinates.lng);
  });

  it('selects the stop whose pin is tapped', async () => {
    await renderMapScreen();

    await pressButton('Stop 1, Cảng Cát Lái, Completed');

    expect(screen.getByText('Stop 1 of 2 · Completed')).toBeOnTheScreen();
  });

  it('follows the selection from radius to radius', async () => {
    await renderMapScreen();
    await pressButton('Show radius');

    await pressButton('Previous stop');

    expect([COMPLETED_PICKUP, DELIVERY].map(isInCamera)).toEqual([true, false]);
  });

  it('opens the selected stop', async () => {
    await renderMapScreen();

    await pressButton('Open stop');

    expect(screen.getByText(DELIVERY.address)).toBeOnTheScreen();
  });

  it('passes the selected stop to a navigation app', async () => {
    const { device } = await renderMapScreen();

    await pressButton('Navigate');

    expect(device.openedUrls).toEqual([expect.stringContaining('21.030000,105.860000')]);
  });

  it('says when the phone has no navigation app', async () => {
    const { device } = await renderMapScreen();
    jest.spyOn(device.services.externalLinks, 'openUrl').mockRejectedValue(new Error('no app'));

    await pressButton('Navigate');

    expect(screen.getByText('No navigation app was found on this phone')).toBeOnTheScreen();
  });

  it('keeps Navigate when the tiles cannot be loaded', async () => {
    await renderMapScreen();

    fireEvent(screen.getByTestId('map-view'), 'error', new Error('No space left on device'));

    expect(screen.getByText("Couldn't open the map")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeEnabled();
  });
});

describe("the driver's position", () => {
  it('is not read when the map opens', async () => {
    const { device } = await renderMapScreen();

    expect(device.getPositionReadCount()).toBe(0);
  });

  it('starts as the position of the last check-in', async () => {
    const { device } = await renderCurrentStop(buildStop());
    device.setPosition(offsetNorth(STOP_COORDINATES, 120));
    await checkInAtStop();
    await pressButton('Back');

    await pressButton(/^Map/);

    expect(screen.getByText('Pickup · 120 m away')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Your position at /)).toBeOnTheScreen();
  });

  it('is read once by "My position"', async () => {
    const { device } = await renderMapScreen();
    device.setPosition(offsetNorth(DELIVERY, 11_800));

    await pressButton('My position');

    expect(screen.getByText('Delivery · 11.8 km away')).toBeOnTheScreen();
    expect(device.getPositionReadCount()).toBe(1);
  });

  it('is forgotten when the map closes', async () => {
    const { device } = await renderMapScreen();
    device.setPosition(HANOI_COORDINATES);
    await pressButton('My position');

    await pressButton('Back');
    await pressButton(/^Map/);

    expect(screen.getByText("Your position hasn't been read yet")).toBeOnTheScreen();
  });

  it.each([
    ['denied', /can't use your location/, 'app'],
    ['services_off', /Location is turned off/, 'location'],
  ] as const)('leads to the settings when access is %s', async (access, message, settings) => {
    const { device } = await renderMapScreen();
    device.setLocationAccess(access);
    await pressButton('My position');

    await pressButton(message);

    expect(device.openedSettings).toEqual([settings]);
  });

  it('is reported as not found after the timeout', async () => {
    const { device } = await renderMapScreen();
    device.setPosition(null);
    jest.useFakeTimers();
    fireEvent.press(screen.getByLabelText('My position'));
    await flushUpdates();

    await act(() => jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS));

    expect(screen.getByText(/Couldn't find your position/)).toBeOnTheScreen();
  });
});
