import { listStops } from '@kilopost/domain';
import { SITES } from '../../dev/seed/sites';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { addEarlierStop, chooseDriver } from './support/dispatch-steps';
import { expect, test } from './support/fixtures';
import { fetchSeededOrder, TripSteps } from './support/trip-steps';

const CUSTOMER_NAME = 'Xi măng Hà Long';

test('an order goes from the editor, through its driver, to the evidence on the monitor', async ({
  api,
  phone: dispatcherPhone,
  openPhone,
  t,
}) => {
  test.slow();
  await dispatcherPhone.signIn(DISPATCHER_LOGIN);
  await dispatcherPhone.pressButton(t('dispatch.newOrder'));
  await dispatcherPhone.fillField(t('dispatch.editor.customer'), CUSTOMER_NAME);
  await chooseDriver(dispatcherPhone, t, DRIVER_LOGIN.fullName);
  await addEarlierStop(dispatcherPhone, t, SITES.victPort.name);
  await addEarlierStop(dispatcherPhone, t, SITES.bienHoaWarehouse.name);
  await dispatcherPhone.pressButton(t('dispatch.editor.assign'));
  const boardCard = dispatcherPhone.getButton(new RegExp(CUSTOMER_NAME));
  await expect(boardCard).toContainText(t('common.orderStatus.assigned'));

  const order = await fetchSeededOrder(api, CUSTOMER_NAME);
  const [pickup, delivery] = listStops(order);
  const driverPhone = await openPhone();
  const trip = new TripSteps(driverPhone, t);
  await driverPhone.signIn(DRIVER_LOGIN);
  await driverPhone.openTab('New');
  await trip.openOrder(order);
  await trip.acceptOrder();
  await trip.startLeg(1);
  await trip.completeStop(pickup);
  await trip.openNextStop();
  await trip.completeStop(delivery);

  // The board's polling brings the new status.
  await expect(boardCard).toContainText(t('common.orderStatus.completed'), { timeout: 60_000 });
  await boardCard.click();
  await expect(dispatcherPhone.getByText(/^Checked in .+ · received /)).toHaveCount(2);
  await expect(dispatcherPhone.getByText('Signed by Trần Thị Bích')).toBeVisible();
  await expect(dispatcherPhone.getByText('Delivered quantity: 22')).toBeVisible();
  const loadedPictures = dispatcherPhone.page
    .getByRole('img', { name: /^(Cargo|Signature)$/ })
    .locator('img');
  await expect(loadedPictures).toHaveCount(pickup.minPhotos + delivery.minPhotos + 1);
});
