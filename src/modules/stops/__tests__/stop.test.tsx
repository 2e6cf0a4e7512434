import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildDeliveryStop,
  buildLeg,
  buildOrder,
  buildOrderInProgress,
  buildPhoto,
  buildStop,
} from '../../../../tests/builders/order.builders';
import { pressButton, renderDriverApp } from '../../../../tests/support/render-app';
import {
  confirmStopCompletion,
  openOrder,
  openStop,
  renderCurrentStop,
  takePhotos,
} from '../../../../tests/support/trip-steps';

function buildReadyStop() {
  return buildStop({ status: 'arrived', checkIn: buildCheckIn(), photos: [buildPhoto()] });
}

function listEditingControls() {
  return screen.queryAllByRole('button', { name: /^(Check in|Photos|Signature|Complete stop)$/ });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the current stop', () => {
  it('shows the address and the contact role', async () => {
    await renderCurrentStop(buildStop({ address: 'Lô C4, Tân Uyên', contactRole: 'Cổng kho' }));

    expect(screen.getByText('Lô C4, Tân Uyên')).toBeOnTheScreen();
    expect(screen.getByText('Cổng kho')).toBeOnTheScreen();
  });

  it('hands its coordinates to the navigation app', async () => {
    const { device } = await renderCurrentStop(buildStop({ lat: 10.76, lng: 106.795 }));

    await pressButton('Navigate');

    expect(device.openedUrls).toEqual([expect.stringContaining('10.760000,106.795000')]);
  });

  it('offers check-in, photos, signature and completion at a delivery', async () => {
    await renderCurrentStop(buildDeliveryStop());

    expect(listEditingControls()).toHaveLength(4);
  });

  it('offers no signature at a pickup', async () => {
    await renderCurrentStop(buildStop({ type: 'pickup' }));

    expect(screen.queryByText('Signature')).not.toBeOnTheScreen();
  });

  it.each([
    [{ minPhotos: 2, signatureRequired: true }, '1 of 3 done'],
    [{ minPhotos: 1, signatureRequired: true }, '2 of 3 done'],
    [{ minPhotos: 0, signatureRequired: false }, '1 of 1 done'],
  ])('with a check-in, one photo and %j shows "%s"', async (requirements, expectedProgress) => {
    await renderCurrentStop(
      buildDeliveryStop({ ...requirements, checkIn: buildCheckIn(), photos: [buildPhoto()] }),
    );

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  it('marks evidence that is only on the phone as not synced', async () => {
    const { device } = await renderCurrentStop(buildStop());
    act(() => device.setAirplaneMode(true));

    await takePhotos(1);

    expect(screen.getByRole('button', { name: 'Photos' })).toHaveTextContent(/Not synced/);
  });
});

describe('Complete stop', () => {
  it('lists everything that is missing', async () => {
    await renderCurrentStop(buildDeliveryStop({ minPhotos: 2 }));

    await pressButton('Complete stop');

    expect(
      screen.getByText('Check-in needed\n2 more photos needed\nSignature needed'),
    ).toBeOnTheScreen();
  });

  it('removes a requirement from that list once it is met', async () => {
    await renderCurrentStop(buildDeliveryStop({ minPhotos: 1 }));
    await pressButton('Complete stop');

    await takePhotos(1);

    expect(screen.getByText('Check-in needed\nSignature needed')).toBeOnTheScreen();
  });

  it('opens the first missing task from that list', async () => {
    await renderCurrentStop(buildDeliveryStop({ checkIn: buildCheckIn(), minPhotos: 1 }));
    await pressButton('Complete stop');

    await pressButton('1 more photo needed\nSignature needed');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('leaves the stop open when the confirmation is declined', async () => {
    const { getServerStop } = await renderCurrentStop(buildReadyStop());

    await pressButton('Complete stop');
    await pressButton('Not yet');

    expect(screen.getByRole('button', { name: 'Complete stop' })).toBeEnabled();
    expect(getServerStop().status).toBe('arrived');
  });

  it('completes the stop on the server after the confirmation', async () => {
    const { getServerStop } = await renderCurrentStop(buildReadyStop(), [buildDeliveryStop()]);

    await confirmStopCompletion();

    await waitFor(() => expect(getServerStop().status).toBe('completed'));
  });

  it("returns to the order, which offers the next leg, after a leg's last stop", async () => {
    const legs = [buildLeg({ status: 'in_progress', stops: [buildReadyStop()] }), buildLeg()];
    const order = buildOrder({ status: 'in_progress', legs });
    await renderDriverApp([order]);
    await openOrder(order);
    await pressButton('Continue at this stop');

    await confirmStopCompletion();

    expect(await screen.findByRole('button', { name: 'Start leg 2' })).toBeEnabled();
    expect(screen.getByText('Leg 1 completed')).toBeOnTheScreen();
  });

  it('leaves the stop open when the storage write fails', async () => {
    const { device } = await renderCurrentStop(buildReadyStop(), [buildDeliveryStop()]);
    device.storage.setWritesFailing(true);

    await confirmStopCompletion();

    expect(await screen.findByText(/^Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete stop' })).toBeEnabled();
    expect(screen.queryByText('Stop completed')).not.toBeOnTheScreen();
  });
});

describe('a stop is read-only', () => {
  it('once it is completed', async () => {
    const stop = buildStop({ status: 'completed', completedAt: '2020-03-05T00:42:00.000Z' });
    const order = buildOrderInProgress([stop, buildDeliveryStop()]);
    await renderDriverApp([order]);
    await openOrder(order);

    await openStop(stop);

    expect(screen.getByText('Completed on 5 Mar 2020 at 07:42')).toBeOnTheScreen();
    expect(listEditingControls()).toHaveLength(0);
  });

  it.each([
    ['assigned', 'pending', 'Accept the order to work at this stop.'],
    ['accepted', 'pending', 'Start leg 1 first.'],
    ['in_progress', 'in_progress', 'Finish Depot first.'],
  ] as const)('before its turn in an order that is %s', async (status, legStatus, expectedText) => {
    const stops = [buildStop({ name: 'Depot' }), buildDeliveryStop()];
    const order = buildOrder({ status, legs: [buildLeg({ status: legStatus, stops })] });
    await renderDriverApp([order]);
    await openOrder(order);

    await openStop(stops[1]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(listEditingControls()).toHaveLength(0);
  });

  it('as soon as a cancellation reaches the phone', async () => {
    const { server, device, order } = await renderCurrentStop(buildStop());
    server.cancelOrder(order.id);

    await act(async () => device.setForeground(true));

    expect(await screen.findByText('Order was cancelled')).toBeOnTheScreen();
    expect(listEditingControls()).toHaveLength(0);
  });
});
