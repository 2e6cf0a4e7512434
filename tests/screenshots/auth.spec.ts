import { DISABLED_LOGIN, DRIVER_LOGIN, TEMPORARY_PASSWORD_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';

test.describe('sign-in', () => {
  test('empty form', async ({ phone, t }) => {
    await expect(phone.getByText(t('auth.tagline'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in');
  });

  test('missing credentials', async ({ phone, t }) => {
    await phone.pressButton(t('auth.signIn'));

    await expect(phone.getByText(t('auth.required.password'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in-required');
  });

  test('wrong password', async ({ phone, t }) => {
    await phone.submitCredentials({ ...DRIVER_LOGIN, password: 'wrong-password' });

    await expect(phone.getByText(t('errors.invalid_credentials'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in-wrong-password');
  });

  test('disabled account', async ({ phone, t }) => {
    await phone.submitCredentials(DISABLED_LOGIN);

    await expect(phone.getByText(t('errors.account_disabled'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in-disabled');
  });

  test('offline', async ({ phone, t }) => {
    await phone.updateSettings({ isAirplaneModeOn: true });
    await phone.submitCredentials(DRIVER_LOGIN);

    await expect(phone.getButton(t('common.retry'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in-offline');
  });

  test('server error', async ({ phone, t }) => {
    await phone.failResponses('/auth/login');
    await phone.submitCredentials(DRIVER_LOGIN);

    await expect(phone.getByText(t('errors.internal_error'))).toBeVisible();
    await phone.captureScreenshot('auth-sign-in-server-error');
  });

  test('request in progress', async ({ phone, t }) => {
    await phone.holdResponses('/auth/login');
    await phone.submitCredentials(DRIVER_LOGIN);

    await expect(phone.getButton(t('auth.signIn'))).toBeDisabled();
    await phone.captureScreenshot('auth-sign-in-loading');
  });
});

test.describe('password reset', () => {
  test.beforeEach(async ({ phone, t }) => {
    await phone.fillField(t('auth.username'), DRIVER_LOGIN.username);
    await phone.pressButton(t('auth.forgotPassword'));
  });

  test('code request', async ({ phone, t }) => {
    await expect(phone.getByText(t('auth.forgotMessage'))).toBeVisible();
    await phone.captureScreenshot('auth-forgot-password');
  });

  test('code entry', async ({ phone, t }) => {
    await phone.pressButton(t('auth.sendCode'));

    await expect(phone.getField(t('auth.code'))).toBeVisible();
    await phone.captureScreenshot('auth-reset-password');
  });

  test('code and password that are too short', async ({ phone, t }) => {
    await phone.pressButton(t('auth.sendCode'));
    await phone.fillField(t('auth.code'), '123');
    await phone.fillField(t('auth.newPassword'), 'short');
    await phone.pressButton(t('auth.savePassword'));

    await expect(phone.getByText(t('common.lengthLimit.too_small', { limit: 8 }))).toBeVisible();
    await phone.captureScreenshot('auth-reset-password-errors');
  });
});

test.describe('forced password change', () => {
  test.beforeEach(({ phone }) => phone.submitCredentials(TEMPORARY_PASSWORD_LOGIN));

  test('empty form', async ({ phone, t }) => {
    await expect(phone.getByText(t('auth.changeMessage'))).toBeVisible();
    await phone.captureScreenshot('auth-change-password');
  });

  test('unchanged password', async ({ phone, t }) => {
    await phone.fillField(t('auth.newPassword'), TEMPORARY_PASSWORD_LOGIN.password);
    await phone.pressButton(t('auth.savePassword'));

    await expect(phone.getByText(t('auth.passwordUnchanged'))).toBeVisible();
    await phone.captureScreenshot('auth-change-password-unchanged');
  });
});
