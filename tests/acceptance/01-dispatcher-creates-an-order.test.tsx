import { screen } from '@testing-library/react-native';
import { createTestUsers, DELIVERY, PICKUP } from '../support/api-orders';
import {
  addNewStop,
  chooseDriver,
  pullToRefresh,
  startNewOrder,
  submitOrder,
} from '../support/dispatch-steps';
import { openPhone, setUpRealApi } from '../support/real-api';
import { openTab } from '../support/render-app';

const api = setUpRealApi();

describe('Dispatcher creates an order', () => {
  it('shows the driver, under New, an order with one pickup and one delivery', async () => {
    const { dispatcher, driver } = await createTestUsers(api);
    await startNewOrder(dispatcher);
    await addNewStop(PICKUP);
    await addNewStop(DELIVERY);
    await chooseDriver(driver.user.fullName);
    const [order] = await submitOrder(dispatcher, 'Assign');

    await openPhone(driver);
    await openTab('New');
    await pullToRefresh('order-list');

    const card = await screen.findByRole('button', { name: order.code });
    expect(card).toHaveTextContent(new RegExp(`Assigned.*${PICKUP.name}.*${DELIVERY.name}`));
  });
});
