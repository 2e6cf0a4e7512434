import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';
import { fetchSeededOrder, TripSteps } from '../e2e/support/trip-steps';

test.describe('driver profile', () => {
  test.beforeEach(async ({ phone, t }) => {
    await phone.signIn(DRIVER_LOGIN);
    await phone.openTab(t('profile.title'));
  });

  test('synced', async ({ phone }) => {
    await expect(phone.getByText(DRIVER_LOGIN.fullName)).toBeVisible();
    await phone.captureScreenshot('profile-driver');
  });

  test('language sheet', async ({ phone, t }) => {
    await phone.pressButton(new RegExp(t('profile.language')));

    await expect(phone.page.getByRole('radio', { name: 'English' })).toBeVisible();
    await phone.captureScreenshot('profile-language');
  });

  test('location statement', async ({ phone, t }) => {
    await phone.pressButton(t('common.locationUseTitle'));

    await expect(phone.getByText(t('common.locationUseStatement'))).toBeVisible();
    await phone.captureScreenshot('profile-location-use');
  });

  test('sign-out confirmation', async ({ phone, t }) => {
    await phone.pressButton(t('profile.signOut'));

    await expect(phone.getByText(t('profile.signOutMessage'))).toBeVisible();
    await phone.captureScreenshot('profile-sign-out');
  });
});

test('driver profile with an unsynced item', async ({ phone, t, api }) => {
  const trip = new TripSteps(phone, t);
  await phone.signIn(DRIVER_LOGIN);
  await phone.openTab(t('orders.tab.new'));
  await trip.openOrder(await fetchSeededOrder(api, 'Điện máy Sao Mai'));
  await phone.updateSettings({ isAirplaneModeOn: true });
  await trip.acceptOrder();
  await expect(phone.getButton(t('orders.startLeg', { legNumber: 1 }))).toBeVisible();
  await phone.restartApp();
  await phone.openTab(t('profile.title'));
  await phone.captureScreenshot('profile-unsynced');

  await phone.pressButton(t('profile.signOut'));
  await expect(phone.getByText(t('profile.unsyncedWarning', { count: 1 }))).toBeVisible();
  await phone.captureScreenshot('profile-unsynced-sign-out');
});

test('dispatcher profile', async ({ phone, t }) => {
  await phone.signIn(DISPATCHER_LOGIN);
  await phone.openTab(t('profile.title'));

  await expect(phone.getByText(DISPATCHER_LOGIN.fullName)).toBeVisible();
  await phone.captureScreenshot('profile-dispatcher');
});
