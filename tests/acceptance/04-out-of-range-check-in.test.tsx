import { findStop } from '@kilopost/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fetchOrder } from '../../dev/api-client';
import { offsetNorth } from '../builders/order.builders';
import { createStartedOrder, createTestUsers } from '../support/api-orders';
import { openMonitor } from '../support/dispatch-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { fillField, pressButton } from '../support/render-app';
import { openOrder, openStop } from '../support/trip-steps';

const api = setUpRealApi();

async function submitCheckIn({ distanceM, note }: { distanceM: number; note: string }) {
  const { dispatcher, driver, order, pickup } = await createStartedOrder(
    await createTestUsers(api),
  );
  const device = await openPhone(driver);
  device.setPosition(offsetNorth(pickup, distanceM));
  await openOrder(order);
  await openStop(pickup);
  await pressButton('Check in');
  await fillField('Why are you checking in from here?', note);
  await pressButton('Save as out of range');
  const fetchCheckIn = async () =>
    findStop(await fetchOrder(dispatcher, order.id), pickup.id)?.checkIn;
  return { dispatcher, order, fetchCheckIn };
}

describe('Out-of-range check-in', () => {
  it('requires a note 800 m from the stop', async () => {
    const { fetchCheckIn } = await submitCheckIn({ distanceM: 800, note: '' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/note/);
    expect(await fetchCheckIn()).toBeNull();
  });

  it('saves inRange false and flags the check-in on the Order monitor', async () => {
    const note = 'Trucks must wait at the outer gate';
    const { dispatcher, order, fetchCheckIn } = await submitCheckIn({ distanceM: 800, note });
    await waitFor(async () => expect(await fetchCheckIn()).toMatchObject({ inRange: false }));

    await openMonitor(dispatcher, order);

    expect(screen.getByText('Out of range: 800 m away')).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
  });
});
