import { act, screen, waitFor } from '@testing-library/react-native';
import { buildStop, offsetNorth } from '../../../../tests/builders/order.builders';
import { fillField, pressButton } from '../../../../tests/support/render-app';
import { renderCurrentStop } from '../../../../tests/support/trip-steps';

const HOUR_MS = 3_600_000;
const NOTE_LABEL = 'Why are you checking in from here?';
const SUCCESS_TEXT = /^Checked in at/;
const STOP = buildStop({ radiusM: 200, minPhotos: 1 });

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openCheckIn({ distanceM = 0, ...positionFields }) {
  const phone = await renderCurrentStop(STOP);
  phone.device.setPosition({ ...offsetNorth(STOP, distanceM), ...positionFields });
  await pressButton('Check in');
  return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('in range', () => {
  it('saves without another tap', async () => {
    const { getServerStop } = await openCheckIn({ distanceM: 120 });

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
    await waitFor(() => expect(getServerStop().status).toBe('arrived'));
  });

  it('accepts a mocked position and flags it', async () => {
    const { getServerStop } = await openCheckIn({ isMocked: true });

    await waitFor(() => expect(getServerStop().checkIn).toMatchObject({ isMocked: true }));
  });

  it('leads straight to the camera while photos are missing', async () => {
    await openCheckIn({ distanceM: 120 });

    await pressButton('Take photos');

    expect(await screen.findByRole('heading', { name: '0 of 1 photo' })).toBeOnTheScreen();
  });

  it('withdraws the success when the server answers that the order was cancelled', async () => {
    const { server, device, order } = await renderCurrentStop(STOP);
    device.setPosition(STOP);
    server.cancelOrder(order.id);

    await pressButton('Check in');

    expect(await screen.findByText('Order was cancelled')).toBeOnTheScreen();
    expect(screen.queryByText(SUCCESS_TEXT)).not.toBeOnTheScreen();
  });

  it('can be saved again after a failed storage write', async () => {
    const { device } = await renderCurrentStop(STOP);
    device.setPosition(STOP);
    device.storage.setWritesFailing(true);
    await pressButton('Check in');
    await screen.findByText(/^Couldn't save on this phone/);
    device.storage.setWritesFailing(false);

    await pressButton('Save check-in');

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });
});

describe('out of range', () => {
  it('refuses a blank note', async () => {
    const { getServerStop } = await openCheckIn({ distanceM: 800 });

    await fillField(NOTE_LABEL, '  ');
    await pressButton('Save as out of range');

    expect(await screen.findByText(/^Enter a note/)).toBeOnTheScreen();
    expect(getServerStop().checkIn).toBeNull();
  });

  it('saves with the note', async () => {
    const { getServerStop } = await openCheckIn({ distanceM: 800 });

    await fillField(NOTE_LABEL, 'Chờ ở cổng ngoài');
    await pressButton('Save as out of range');

    await waitFor(() =>
      expect(getServerStop().checkIn).toMatchObject({ inRange: false, note: 'Chờ ở cổng ngoài' }),
    );
  });

  it('saves in range after the driver moves closer and reads again', async () => {
    const { device, getServerStop } = await openCheckIn({ distanceM: 800 });
    device.setPosition(offsetNorth(STOP, 50));

    await pressButton('Read position again');

    await waitFor(() => expect(getServerStop().checkIn).toMatchObject({ inRange: true }));
  });

  it('keeps the note and shows no success when the storage write fails', async () => {
    const { device } = await openCheckIn({ distanceM: 800 });
    await fillField(NOTE_LABEL, 'Chờ ở cổng ngoài');
    device.storage.setWritesFailing(true);

    await pressButton('Save as out of range');

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Chờ ở cổng ngoài');
    expect(screen.queryByText(SUCCESS_TEXT)).not.toBeOnTheScreen();
  });

  it('asks before a typed note is discarded', async () => {
    await openCheckIn({ distanceM: 800 });
    await fillField(NOTE_LABEL, 'Chờ ở cổng ngoài');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('weak or wrong fixes', () => {
  it('saves an accuracy of 150 m with a warning after the 20 s wait', async () => {
    await openCheckIn({ accuracyM: 150 });
    await screen.findByText('Finding your position');

    await advanceTime(20_000);

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/Your position may be off by 150 m/)).toBeOnTheScreen();
  });

  it("does not check in with this morning's position", async () => {
    const { getServerStop } = await openCheckIn({ timestampMs: Date.now() - 5 * HOUR_MS });

    await advanceTime(20_000);

    expect(screen.getByText("Couldn't find your position")).toBeOnTheScreen();
    expect(getServerStop().checkIn).toBeNull();
  });

  it("checks in although the phone's clock is 3 hours ahead of GPS time", async () => {
    const gpsTimeMs = Date.now() - 3 * HOUR_MS;
    const { device } = await openCheckIn({ timestampMs: gpsTimeMs });

    device.setPosition({ ...STOP, timestampMs: gpsTimeMs + 1000 });

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });

  it('checks in on Retry after an attempt without a fix', async () => {
    const { device } = await renderCurrentStop(STOP);
    await pressButton('Check in');
    await advanceTime(20_000);
    device.setPosition(STOP);

    await pressButton('Retry');

    expect(await screen.findByText(SUCCESS_TEXT)).toBeOnTheScreen();
  });

  it('reads no position while the app is in the background', async () => {
    const { device } = await openCheckIn({ accuracyM: 150 });
    act(() => device.setForeground(false));
    const readCount = device.getPositionReadCount();

    await advanceTime(20_000);

    expect(device.getPositionReadCount()).toBe(readCount);
  });
});
