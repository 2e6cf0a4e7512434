import {
  assignOrder,
  fetchOrderPage,
  sendDelete,
  sendWrite,
  signIn,
  type ApiCaller,
} from '../../dev/api-client';
import { SITES } from '../../dev/seed/sites';
import { DISPATCHER_LOGIN, DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { addEarlierStop, chooseDriver } from '../e2e/support/dispatch-steps';
import { expect, test } from '../e2e/support/fixtures';

test.beforeEach(({ phone }) => phone.signIn(DISPATCHER_LOGIN));

test('new order', async ({ phone, t }) => {
  await phone.pressButton(t('dispatch.newOrder'));
  await phone.captureScreenshot('dispatch-editor-empty');

  await phone.fillField(t('dispatch.editor.customer'), 'Gỗ Sông Xanh');
  await phone.fillField(t('dispatch.editor.cargoNote'), '1 × 40HC, 22 pallet bàn ghế');
  await chooseDriver(phone, t, DRIVER_LOGIN.fullName);
  await addEarlierStop(phone, t, SITES.phuHuuPort.name);
  await addEarlierStop(phone, t, SITES.bienHoaWarehouse.name);
  await phone.captureScreenshot('dispatch-editor');

  await phone.updateSettings({ isAirplaneModeOn: true });
  await phone.pressButton(t('dispatch.editor.assign'));
  await expect(phone.getByText(t('dispatch.editor.inputKept'))).toBeVisible();
  await phone.captureScreenshot('dispatch-editor-offline');

  await phone.pressButton(t('dispatch.editor.stopMenu', { stopNumber: 2 }));
  await phone.captureScreenshot('dispatch-editor-stop-menu');
});

test('incomplete order', async ({ phone, t }) => {
  await phone.pressButton(t('dispatch.newOrder'));
  await phone.pressButton(t('dispatch.editor.assign'));

  await expect(phone.getByText(t('dispatch.editor.customerRequired'))).toBeVisible();
  await phone.captureScreenshot('dispatch-editor-errors');
});

test('new stop', async ({ phone, t }) => {
  await phone.pressButton(t('dispatch.newOrder'));
  await addEarlierStop(phone, t, SITES.phuHuuPort.name);
  await phone.pressButton(t('dispatch.editor.addStopToLeg', { legNumber: 1 }));
  await expect(phone.getByText(SITES.catLaiPort.name)).toBeVisible();
  await phone.captureScreenshot('dispatch-sites');

  await phone.fillField(t('dispatch.sites.searchLabel'), 'Kho Thủ Đức');
  await expect(phone.getByText(t('dispatch.sites.emptyTitle'))).toBeVisible();
  await phone.captureScreenshot('dispatch-sites-empty');

  await phone.pressButton(t('dispatch.sites.newAddress'));
  await phone.captureScreenshot('dispatch-stop-form');

  await phone.fillField(t('dispatch.stop.coordinates'), '106.7717, 10.8494');
  await phone.fillField(t('dispatch.stop.radius'), '20');
  await phone.pressButton(t('dispatch.stop.save'));
  await expect(phone.getByText(t('dispatch.stop.addressRequired'))).toBeVisible();
  await phone.captureScreenshot('dispatch-stop-form-errors');

  await phone.pressButton(t('dispatch.stop.pickOnMap'));
  await phone.page.getByTestId('map-view').click({ position: { x: 170, y: 110 } });
  await expect(phone.getButton(t('map.showRadius'))).toBeVisible();
  await phone.captureScreenshot('dispatch-stop-position');
});

test.describe('draft', () => {
  async function fetchSeedDraft(api: ApiCaller) {
    const dispatcher = await signIn(api, DISPATCHER_LOGIN);
    const { orders } = await fetchOrderPage(dispatcher, { status: 'draft' });
    return { dispatcher, draft: orders[0] };
  }

  test.beforeEach(async ({ phone, t }) => {
    await phone.pressButton(/-0010/);
    await expect(phone.getField(t('dispatch.editor.customer'))).toBeVisible();
  });

  test('editing and deleting', async ({ phone, t }) => {
    await phone.captureScreenshot('dispatch-draft');

    await phone.pressButton(t('dispatch.editor.deleteDraft'));
    await expect(phone.getByText(t('dispatch.editor.deleteMessage'))).toBeVisible();
    await phone.captureScreenshot('dispatch-draft-delete');
  });

  test('changed by another dispatcher', async ({ api, phone, t }) => {
    const { dispatcher, draft } = await fetchSeedDraft(api);
    const changes = { cargoNote: 'Booking SGN2701845', expectedVersion: draft.version };
    await sendWrite(dispatcher, 'PUT', `/orders/${draft.id}`, { ...draft, ...changes });
    await phone.pressButton(t('dispatch.editor.saveDraft'));

    await expect(phone.getByText(t('dispatch.conflict.changedTitle'))).toBeVisible();
    await phone.captureScreenshot('dispatch-draft-changed');
  });

  test('assigned by another dispatcher', async ({ api, phone, t }) => {
    const { dispatcher, draft } = await fetchSeedDraft(api);
    const driver = await signIn(api, DRIVER_LOGIN);
    await assignOrder(dispatcher, draft.id, driver.user.id);
    await phone.pressButton(t('dispatch.editor.saveDraft'));

    await expect(phone.getButton(t('dispatch.conflict.openOrder'))).toBeVisible();
    await phone.captureScreenshot('dispatch-draft-assigned');
  });

  test('deleted by another dispatcher', async ({ api, phone, t }) => {
    const { dispatcher, draft } = await fetchSeedDraft(api);
    await sendDelete(dispatcher, `/orders/${draft.id}`);
    await phone.pressButton(t('dispatch.editor.saveDraft'));

    await expect(phone.getByText(t('dispatch.conflict.deletedTitle'))).toBeVisible();
    await phone.captureScreenshot('dispatch-draft-deleted');
  });
});
