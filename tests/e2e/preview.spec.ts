import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from './support/fixtures';
import { listControlViolations } from './support/page-scripts';

test('a tab keeps its own session across a restart', async ({ phone, openPhone, t }) => {
  await phone.signIn(DRIVER_LOGIN);
  const dispatcherPhone = await openPhone();
  await dispatcherPhone.signIn(DISPATCHER_LOGIN);

  await phone.restartApp();
  await phone.openTab(t('profile.title'));

  await expect(phone.getByText(DRIVER_LOGIN.fullName)).toBeVisible();
});

test('airplane mode on the desktop page disconnects the framed phone', async ({ page, t }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const screen = page.frameLocator('iframe');
  await screen.getByRole('textbox', { name: t('auth.username') }).fill(DRIVER_LOGIN.username);
  await screen.getByRole('textbox', { name: t('auth.password') }).fill(DRIVER_LOGIN.password);

  await page.getByLabel('Airplane mode').check();
  await screen.getByRole('button', { name: t('auth.signIn') }).click();

  await expect(screen.getByText(t('errors.network_unreachable'))).toBeVisible();
});

test.describe('the control check of captureScreenshot', () => {
  test('reports a control below 48 by 48', async ({ page }) => {
    await page.setContent('<button style="width: 90px; height: 47px">Save</button>');

    expect(await page.evaluate(listControlViolations)).toEqual(['"Save" is only 90x47']);
  });

  test('reports a control whose only text is an icon glyph', async ({ page }) => {
    await page.setContent('<button style="width: 48px; height: 48px">\uea01</button>');

    expect(await page.evaluate(listControlViolations)).toEqual([
      expect.stringContaining('has no accessible name'),
    ]);
  });
});
