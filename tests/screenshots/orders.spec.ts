import { cancelOrder, signIn } from '../../dev/api-client';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';
import { fetchSeededOrder, TripSteps } from '../e2e/support/trip-steps';
import { createUser } from '../support/api-accounts';
import { createStartedOrder, DELIVERY, PICKUP } from '../support/api-orders';

test.describe('order list', () => {
  test('each tab', async ({ phone, t }) => {
    await phone.signIn(DRIVER_LOGIN);
    await expect(phone.getByText(t('common.orderStatus.in_progress'))).toBeVisible();
    await phone.captureScreenshot('orders-list-active');

    await phone.openTab(t('orders.tab.new'));
    await phone.captureScreenshot('orders-list-new');

    await phone.openTab(t('orders.tab.done'));
    await phone.captureScreenshot('orders-list-done');
  });

  test('loading', async ({ phone }) => {
    await phone.holdResponses('/orders*');
    await phone.signIn(DRIVER_LOGIN);

    await expect(phone.page.getByRole('progressbar')).toBeVisible();
    await phone.captureScreenshot('orders-list-loading');
  });

  test('error', async ({ phone, t }) => {
    await phone.failResponses('/orders*');
    await phone.signIn(DRIVER_LOGIN);

    await expect(phone.getByText(t('orders.loadFailed'))).toBeVisible();
    await phone.captureScreenshot('orders-list-error');
  });

  test('empty', async ({ phone, t, api }) => {
    const { username, password } = await createUser(api, { role: 'driver' });
    await phone.signIn({ ...DRIVER_LOGIN, username, password });

    await expect(phone.getByText(t('orders.emptyTitle.new'))).toBeVisible();
    await phone.captureScreenshot('orders-list-empty');
  });
});

test.describe('order detail', () => {
  test.beforeEach(({ phone }) => phone.signIn(DRIVER_LOGIN));

  test('assigned, then accepted', async ({ phone, t, api }) => {
    const trip = new TripSteps(phone, t);
    await phone.openTab(t('orders.tab.new'));
    await trip.openOrder(await fetchSeededOrder(api, 'Điện máy Sao Mai'));
    await phone.captureScreenshot('orders-detail-assigned');

    await trip.acceptOrder();
    await expect(phone.getButton(t('orders.startLeg', { legNumber: 1 }))).toBeEnabled();
    await phone.captureScreenshot('orders-detail-accepted');
  });

  test('rejection without a reason', async ({ phone, t, api }) => {
    await phone.openTab(t('orders.tab.new'));
    await new TripSteps(phone, t).openOrder(await fetchSeededOrder(api, 'Điện máy Sao Mai'));
    await phone.pressButton(t('orders.reject'));
    await phone.pressButton(t('orders.rejectOrder'));

    await expect(phone.getByText(t('common.reasonRequired'))).toBeVisible();
    await phone.captureScreenshot('orders-detail-reject-sheet');
  });

  for (const { name, tab, customerName } of [
    { name: 'in-progress', tab: 'active', customerName: 'Gỗ Sông Xanh' },
    { name: 'completed', tab: 'done', customerName: 'Dệt may An Khang' },
    { name: 'rejected', tab: 'done', customerName: 'Thép Đông Phong' },
  ] as const) {
    test(name, async ({ phone, t, api }) => {
      await phone.openTab(t(`orders.tab.${tab}`));
      await new TripSteps(phone, t).openOrder(await fetchSeededOrder(api, customerName));

      await expect(phone.getByText(customerName)).toBeVisible();
      await phone.captureScreenshot(`orders-detail-${name}`);
    });
  }
});

test('an order that is cancelled while the driver works offline', async ({ phone, t, api }) => {
  const trip = new TripSteps(phone, t);
  const order = await fetchSeededOrder(api, 'Gỗ Sông Xanh');
  await phone.signIn(DRIVER_LOGIN);
  await trip.openOrder(order);
  await phone.updateSettings({ isAirplaneModeOn: true });
  await trip.openNextStop();
  await trip.checkInAtStop();
  await phone.restartApp();
  await expect(phone.getByText(t('outbox.offline'))).toBeVisible();
  await phone.captureScreenshot('orders-list-offline');

  await cancelOrder(await signIn(api, DISPATCHER_LOGIN), order.id);
  await phone.updateSettings({ isAirplaneModeOn: false });
  await phone.openTab(t('orders.tab.done'));
  await expect(phone.getByText(t('outbox.failedCount', { count: 1 }))).toHaveCount(2);
  await phone.captureScreenshot('orders-list-cancellation');

  await trip.openOrder(order);
  await phone.captureScreenshot('orders-detail-cancelled');
});

test('long names', async ({ phone, t, api }) => {
  const trip = new TripSteps(phone, t);
  const name = 'Kho ngoại quan số 3 Công ty Cổ phần Tiếp vận và Cảng Quốc tế Tân Cảng Long Bình';
  const driver = await signIn(api, DRIVER_LOGIN);
  const dispatcher = await signIn(api, DISPATCHER_LOGIN);
  const { order } = await createStartedOrder(
    { driver, dispatcher },
    { customerName: name, legs: [{ stops: [{ ...PICKUP, name, contactRole: name }, DELIVERY] }] },
  );
  await phone.signIn(DRIVER_LOGIN);

  await trip.openOrder(order);
  await expect(phone.getByText(name)).toHaveCount(2);
  await phone.captureScreenshot('orders-detail-long-names');

  await trip.openNextStop();
  await phone.captureScreenshot('stops-stop-long-names');
});
