import { listStops } from '@kilopost/domain';
import { createCheckIn, fetchOrderPage, signIn } from '../../dev/api-client';
import { SITES } from '../../dev/seed/sites';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';

const IN_PROGRESS_ORDER = /-0005/;

test.beforeEach(({ phone }) => phone.signIn(DISPATCHER_LOGIN));

test('order in progress', async ({ phone, t }) => {
  await phone.pressButton(IN_PROGRESS_ORDER);
  await expect(phone.getButton(t('map.openMap'))).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor');

  await phone.pressButton(t('dispatch.monitor.showOnMap', { name: SITES.catLaiPort.name }));
  await expect(phone.getByText(t('map.checkedOutOfRange'))).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor-map');
  await phone.pressButton(t('common.back'));

  await phone.page
    .getByRole('radio', { name: t('dispatch.monitor.expenses', { expenseCount: 3 }) })
    .click();
  await phone.captureScreenshot('dispatch-monitor-expenses');

  await phone.pressButton(t('dispatch.monitor.menu'));
  await phone.captureScreenshot('dispatch-monitor-menu');

  await phone.pressButton(t('dispatch.monitor.cancel'));
  await expect(phone.getByText(t('dispatch.monitor.cancelMessage'))).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor-cancel');
});

test('flagged check-in', async ({ api, phone, t }) => {
  const driver = await signIn(api, DRIVER_LOGIN);
  const dispatcher = await signIn(api, DISPATCHER_LOGIN);
  const { orders } = await fetchOrderPage(dispatcher, { status: 'in_progress' });
  await createCheckIn(driver, listStops(orders[0])[1], { accuracyM: 160, isMocked: true });
  await phone.pressButton(IN_PROGRESS_ORDER);

  await phone
    .getByText(t('dispatch.monitor.mockedMessage'))
    .evaluate(flag => flag.scrollIntoView({ block: 'center' }));
  await phone.captureScreenshot('dispatch-monitor-flags');
});

test('completed order', async ({ phone, t }) => {
  await phone.pressButton(/-0003/);

  await phone.getButton(t('media.open', { title: t('media.signature') })).scrollIntoViewIfNeeded();
  await phone.captureScreenshot('dispatch-monitor-completed');
});

test('rejected order', async ({ phone, t }) => {
  await phone.pressButton(/-0002/);
  await expect(phone.getButton(t('map.openMap'))).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor-rejected');

  await phone.pressButton(t('dispatch.monitor.duplicate'));
  await expect(phone.getField(t('dispatch.editor.customer'))).toBeVisible();
  await phone.captureScreenshot('dispatch-editor-duplicate');
});

test('loading', async ({ phone }) => {
  await phone.holdResponses('/orders/*');
  await phone.pressButton(IN_PROGRESS_ORDER);

  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor-loading');
});

test('offline', async ({ phone, t }) => {
  await expect(phone.getButton(IN_PROGRESS_ORDER)).toBeVisible();
  await phone.updateSettings({ isAirplaneModeOn: true });
  await phone.pressButton(IN_PROGRESS_ORDER);

  await expect(phone.getByText(t('common.connectionNeeded'))).toBeVisible();
  await phone.captureScreenshot('dispatch-monitor-offline');
});
