import { act, screen } from '@testing-library/react-native';
import { buildStop } from '../../../../tests/builders/order.builders';
import { pressButton } from '../../../../tests/support/render-app';
import { renderCurrentStop } from '../../../../tests/support/trip-steps';
import type { LocationAccess } from '../../../core/services/permissions';

async function openCheckIn(access: LocationAccess, accessAfterPrompt?: LocationAccess) {
  const stop = buildStop();
  const { device } = await renderCurrentStop(stop);
  device.setPosition(stop);
  device.setLocationAccess(access, accessAfterPrompt);
  await pressButton('Check in');
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['denied', 'Location access is off', 'app'],
  ['services_off', 'Location is turned off on this phone', 'location'],
  ['approximate', 'Precise location is off', 'app'],
] as const)('with location access %s', (access, expectedTitle, expectedSettingsPage) => {
  it('explains the cause and reads no position', async () => {
    const device = await openCheckIn(access);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(device.getPositionReadCount()).toBe(0);
  });

  it(`opens the ${expectedSettingsPage} settings`, async () => {
    const device = await openCheckIn(access);

    await pressButton('Open settings');

    expect(device.openedSettings).toEqual([expectedSettingsPage]);
  });

  it('checks in by itself when the driver returns with access granted', async () => {
    const device = await openCheckIn(access);
    act(() => device.setForeground(false));
    device.setLocationAccess('granted');

    await act(async () => device.setForeground(true));

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
  });
});

describe('the first request', () => {
  it('states how location is used before the system prompt', async () => {
    const device = await openCheckIn('requestable');

    expect(await screen.findByText(/never reads it in the background/)).toBeOnTheScreen();
    expect(await device.services.permissions.checkLocationAccess()).toBe('requestable');
  });

  it('checks in once the driver continues and allows access', async () => {
    await openCheckIn('requestable', 'granted');

    await pressButton('Continue');

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
  });

  it('can be repeated after "Not now"', async () => {
    await openCheckIn('requestable', 'granted');
    await pressButton('Not now');

    await pressButton('Allow location');
    await pressButton('Continue');

    expect(await screen.findByText(/^Checked in at/)).toBeOnTheScreen();
  });

  it('stays refused when Android then reports the permission as requestable', async () => {
    const device = await openCheckIn('requestable', 'denied');
    await pressButton('Continue');
    device.setLocationAccess('requestable', 'denied');

    await act(async () => device.setForeground(true));

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
