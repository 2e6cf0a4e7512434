import { findStop } from '@kilopost/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { fetchOrder } from '../../dev/api-client';
import { offsetNorth } from '../builders/order.builders';
import { createStartedOrder, createTestUsers, DELIVERY, PICKUP } from '../support/api-orders';
import { openPhone, setUpRealApi } from '../support/real-api';
import { pressButton } from '../support/render-app';
import { openOrder, openStop } from '../support/trip-steps';

const api = setUpRealApi();

describe('In-range check-in', () => {
  it('shows 120 m and saves inRange true, 120 m from a stop with a radius of 200 m', async () => {
    const { driver, order, pickup } = await createStartedOrder(await createTestUsers(api), {
      legs: [{ stops: [{ ...PICKUP, radiusM: 200 }, DELIVERY] }],
    });
    const device = await openPhone(driver);
    device.setPosition({ ...offsetNorth(pickup, 120), accuracyM: 10, isMocked: true });
    await openOrder(order);
    await openStop(pickup);

    await pressButton('Check in');

    expect(await screen.findByText('120 m')).toBeOnTheScreen();
    await waitFor(async () => {
      const { checkIn } = findStop(await fetchOrder(driver, order.id), pickup.id);
      expect(checkIn).toMatchObject({ inRange: true, distanceM: expect.closeTo(120, 0) });
    });
  });
});
