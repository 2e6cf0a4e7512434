import type { TFunction } from 'i18next';
import { cancelOrder, signIn } from '../../dev/api-client';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { fillNewExpense, takeReceiptPhoto } from '../e2e/support/expense-steps';
import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';
import { fetchSeededOrder, TripSteps } from '../e2e/support/trip-steps';

const CUSTOMER_NAME = 'Gỗ Sông Xanh';

async function openProfile(phone: Phone, t: TFunction): Promise<void> {
  await phone.restartApp();
  await phone.openTab(t('profile.title'));
}

async function openQueue(phone: Phone, t: TFunction): Promise<void> {
  await phone.pressButton(new RegExp(t('outbox.lastSynced', { time: '' })));
}

test.beforeEach(({ phone }) => phone.signIn(DRIVER_LOGIN));

test('empty queue', async ({ phone, t }) => {
  await openProfile(phone, t);
  await openQueue(phone, t);

  await expect(phone.getByText(t('outbox.emptyMessage'))).toBeVisible();
  await phone.captureScreenshot('outbox-empty');
});

test('unreadable storage', async ({ phone, t, api }) => {
  const { user } = await signIn(api, DRIVER_LOGIN);
  // The crash report is expected here, and the preview would raise it as an uncaught error.
  await phone.page.addInitScript('window.reportError = () => {}');
  await phone.page.evaluate(key => sessionStorage.setItem(key, '{'), `persist:${user.id}:outbox`);
  await phone.restartApp();

  await expect(phone.getByText(t('outbox.storageErrorTitle'))).toBeVisible();
  await phone.captureScreenshot('outbox-storage-error');
});

test.describe('an expense and a delivery saved offline', () => {
  test.beforeEach(async ({ phone, t, api }) => {
    const trip = new TripSteps(phone, t);
    await trip.openOrder(await fetchSeededOrder(api, CUSTOMER_NAME));
    await phone.updateSettings({ isAirplaneModeOn: true });
    await phone.pressButton(new RegExp(`^${t('orders.expenses')}`));
    await fillNewExpense(phone, t, 'toll', '150000');
    await takeReceiptPhoto(phone, t);
    await phone.pressButton(t('expenses.form.save'));
    await phone.pressButton(t('common.back'));
    await trip.openNextStop();
    await trip.completeStop({ minPhotos: 2, signatureRequired: true });
    await openProfile(phone, t);
  });

  test('waiting, then sending', async ({ phone, t }) => {
    await expect(phone.getByText(t('outbox.pendingCount', { count: 6 }))).toBeVisible();
    await phone.captureScreenshot('outbox-profile-waiting');

    await openQueue(phone, t);
    await phone.captureScreenshot('outbox-waiting');

    await phone.holdResponses('/media');
    await phone.updateSettings({ isAirplaneModeOn: false });
    await expect(phone.getByText(t('outbox.item.createExpense'))).toBeHidden();
    await phone.captureScreenshot('outbox-sending');
  });

  test('refused by a cancellation', async ({ phone, t, api }) => {
    const order = await fetchSeededOrder(api, CUSTOMER_NAME);
    await cancelOrder(await signIn(api, DISPATCHER_LOGIN), order.id);
    await phone.updateSettings({ isAirplaneModeOn: false });
    await expect(phone.getByText(t('outbox.failedCount', { count: 6 }))).toBeVisible();
    await phone.captureScreenshot('outbox-profile-failed');

    await openQueue(phone, t);
    await phone.captureScreenshot('outbox-cancelled');

    await phone.pressButton(t('outbox.discardAll'));
    await expect(phone.getByText(t('outbox.discardMessage'))).toBeVisible();
    await phone.captureScreenshot('outbox-discard-confirmation');
  });

  test('a refused photo', async ({ phone, t }) => {
    const json = { code: 'invalid_media', message: 'injected refusal' };
    await phone.page.route('**/api/media', route => route.fulfill({ status: 400, json }), {
      times: 2,
    });
    await phone.updateSettings({ isAirplaneModeOn: false });
    await expect(phone.getByText(t('outbox.nothingWaiting'))).toBeVisible();

    await openQueue(phone, t);
    await phone.captureScreenshot('outbox-retryable');
  });

  test('five server errors', async ({ phone, t }) => {
    await phone.failResponses('/expenses');
    await phone.updateSettings({ isAirplaneModeOn: false });
    for (let attemptCount = 0; attemptCount < 5; attemptCount++)
      await phone.pressButton(t('outbox.syncNow'));
    await openProfile(phone, t);
    await openQueue(phone, t);
    await expect(phone.getButton(t('outbox.skipItem'))).toBeVisible();
    await phone.captureScreenshot('outbox-skippable');

    await phone.updateSettings({ isAirplaneModeOn: true });
    await phone.pressButton(t('outbox.skipItem'));
    await phone.pressButton(t('outbox.skip'));
    await expect(phone.getByText(t('errors.skipped_by_driver'))).toBeVisible();
    await phone.captureScreenshot('outbox-skipped');
  });
});
