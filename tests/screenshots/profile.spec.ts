import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';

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

test('dispatcher profile', async ({ phone, t }) => {
  await phone.signIn(DISPATCHER_LOGIN);
  await phone.openTab(t('profile.title'));

  await expect(phone.getByText(DISPATCHER_LOGIN.fullName)).toBeVisible();
  await phone.captureScreenshot('profile-dispatcher');
});
