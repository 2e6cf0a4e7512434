import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { expect, test } from '../e2e/support/fixtures';

test('orders and filters', async ({ phone, t }) => {
  await phone.signIn(DISPATCHER_LOGIN);
  await expect(phone.getButton(/-0010/)).toBeVisible();
  await phone.captureScreenshot('dispatch-board');

  await phone.getButton(/-0005/).evaluate(card => card.scrollIntoView());
  await phone.captureScreenshot('dispatch-board-attention');

  await phone.page.getByTestId('paged-list').evaluate(list => (list.scrollTop = list.scrollHeight));
  await phone.captureScreenshot('dispatch-board-end');

  await phone.page.getByRole('radio', { name: t('common.orderStatus.rejected') }).click();
  await expect(phone.getButton(/-0002/)).toBeInViewport();
  await phone.captureScreenshot('dispatch-board-rejected');

  await phone.pressButton(t('query.allDrivers'));
  await phone.captureScreenshot('dispatch-board-driver-filter');
  await phone.page.getByRole('radio', { name: DRIVER_LOGIN.fullName }).click();

  await phone.pressButton(t('dispatch.board.anyDate'));
  await phone.captureScreenshot('dispatch-board-date-filter');
});

test('search', async ({ phone, t }) => {
  await phone.signIn(DISPATCHER_LOGIN);
  await phone.pressButton(t('dispatch.board.search'));

  await phone.fillField(t('dispatch.board.searchLabel'), 'det may');
  await expect(phone.getButton(/-0001/)).toBeInViewport();
  await phone.captureScreenshot('dispatch-board-search');

  await phone.fillField(t('dispatch.board.searchLabel'), 'xi mang');
  await expect(phone.getByText(t('dispatch.board.noMatchTitle'))).toBeVisible();
  await phone.captureScreenshot('dispatch-board-no-match');
});

test('loading', async ({ phone }) => {
  await phone.holdResponses('/orders*');
  await phone.signIn(DISPATCHER_LOGIN);

  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreenshot('dispatch-board-loading');
});

test('no orders', async ({ phone, t }) => {
  const json = { orders: [], nextCursor: null };
  await phone.page.route('**/api/orders*', route => route.fulfill({ json }));
  await phone.signIn(DISPATCHER_LOGIN);

  await expect(phone.getByText(t('dispatch.board.emptyTitle'))).toBeVisible();
  await phone.captureScreenshot('dispatch-board-empty');
});

test('server error', async ({ phone, t }) => {
  await phone.failResponses('/orders*');
  await phone.signIn(DISPATCHER_LOGIN);

  await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
  await phone.captureScreenshot('dispatch-board-error');
});

test('offline', async ({ phone, t }) => {
  await phone.signIn(DISPATCHER_LOGIN);
  await expect(phone.getButton(/-0010/)).toBeVisible();
  await phone.updateSettings({ isAirplaneModeOn: true });

  await phone.openTab(t('profile.title'));
  await phone.openTab(t('dispatch.board.tab'));
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await phone.captureScreenshot('dispatch-board-stale');

  await phone.restartApp();
  await expect(phone.getByText(t('common.connectionNeeded'))).toBeVisible();
  await phone.captureScreenshot('dispatch-board-offline');
});
