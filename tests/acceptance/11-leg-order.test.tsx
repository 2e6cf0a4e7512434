import { screen } from '@testing-library/react-native';
import { createAcceptedOrder, createTestUsers, DELIVERY, PICKUP } from '../support/api-orders';
import { openPhone, setUpRealApi } from '../support/real-api';
import { openOrder } from '../support/trip-steps';

const api = setUpRealApi();

describe('Leg order', () => {
  it('disables the start of leg 2 while leg 1 is pending', async () => {
    const { driver, order } = await createAcceptedOrder(await createTestUsers(api), {
      legs: [{ stops: [PICKUP] }, { stops: [DELIVERY] }],
    });
    await openPhone(driver);

    await openOrder(order);

    expect(screen.getByRole('button', { name: 'Start leg 1' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Start leg 2' })).toBeDisabled();
  });
});
