import { findStop } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { fetchOrder } from '../../dev/api-client';
import { createStartedOrder, createTestUsers } from '../support/api-orders';
import { openPhone, setUpRealApi } from '../support/real-api';
import { pressButton } from '../support/render-app';
import { openOrder, openStop } from '../support/trip-steps';

const api = setUpRealApi();

describe('Location permission denied', () => {
  it('explains, offers "Open settings" and saves no check-in', async () => {
    const { driver, order, pickup } = await createStartedOrder(await createTestUsers(api));
    const device = await openPhone(driver);
    device.setPosition(pickup);
    device.setLocationAccess('denied');
    await openOrder(order);
    await openStop(pickup);

    await pressButton('Check in');

    expect(await screen.findByText(/^Check-in needs your position/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
    expect(device.getPositionReadCount()).toBe(0);
    screen.unmount();
    expect(findStop(await fetchOrder(driver, order.id), pickup.id).checkIn).toBeNull();
  });
});
