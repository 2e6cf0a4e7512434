import { screen, waitFor } from '@testing-library/react-native';
import { fetchOrder } from '../../dev/api-client';
import { createAssignedOrder, createTestUsers } from '../support/api-orders';
import { openMonitor } from '../support/dispatch-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { fillField, pressButton } from '../support/render-app';
import { openOrder } from '../support/trip-steps';

const api = setUpRealApi();

async function submitRejection(reason: string) {
  const testOrder = await createAssignedOrder(await createTestUsers(api));
  await openPhone(testOrder.driver);
  await openOrder(testOrder.order);
  await pressButton('Reject');
  await fillField('Reason', reason);
  await pressButton('Reject order');
  return testOrder;
}

describe('Driver rejects an order', () => {
  it('blocks a rejection with an empty reason', async () => {
    const { dispatcher, order } = await submitRejection('');

    expect(await screen.findByText('Enter a reason')).toBeOnTheScreen();
    expect(await fetchOrder(dispatcher, order.id)).toMatchObject({ status: 'assigned' });
  });

  it('shows the dispatcher the rejected status and the reason', async () => {
    const { dispatcher, order } = await submitRejection('Truck is in the garage');
    await waitFor(async () =>
      expect(await fetchOrder(dispatcher, order.id)).toMatchObject({ status: 'rejected' }),
    );

    await openMonitor(dispatcher, order);

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('Truck is in the garage')).toBeOnTheScreen();
  });
});
