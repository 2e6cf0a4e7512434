import { DISPATCHER_LOGIN, SECOND_DRIVER_LOGIN } from '../../dev/seed/test-logins';
import {
  fetchActiveOrder,
  fillNewExpense,
  openExpense,
  openExpenseList,
  takeReceiptPhoto,
} from './support/expense-steps';
import { expect, test } from './support/fixtures';

test('a toll takes three taps and its digits', async ({ api, phone, t }) => {
  const { order } = await fetchActiveOrder(api, SECOND_DRIVER_LOGIN);
  await phone.signIn(SECOND_DRIVER_LOGIN);
  await openExpenseList(phone, t, order);

  await phone.pressButton('Add expense');
  await phone.page.getByRole('radio', { name: 'Toll' }).click();
  await expect(phone.getField('Amount')).toBeFocused();
  await phone.page.keyboard.type('150000');
  await phone.pressButton('Save expense');

  await expect(phone.getButton(/^Toll.*150,000.*Pending/)).toBeVisible();
});

test('an offline expense with a receipt is approved and then locked', async ({
  api,
  phone: driverPhone,
  openPhone,
  t,
}) => {
  const { order } = await fetchActiveOrder(api, SECOND_DRIVER_LOGIN);

  await test.step('the driver logs a toll without signal', async () => {
    await driverPhone.signIn(SECOND_DRIVER_LOGIN);
    await openExpenseList(driverPhone, t, order);
    await driverPhone.updateSettings({ isAirplaneModeOn: true });
    await fillNewExpense(driverPhone, t, 'toll', '150000');
    await takeReceiptPhoto(driverPhone, t);
    await driverPhone.pressButton('Save expense');
    await expect(driverPhone.getByText('Not synced')).toBeVisible();
  });

  await test.step('it survives a restart and is sent on reconnect', async () => {
    await driverPhone.restartApp();
    await openExpenseList(driverPhone, t, order);
    await expect(driverPhone.getByText('Not synced')).toBeVisible();
    await driverPhone.updateSettings({ isAirplaneModeOn: false });
    await expect(driverPhone.getByText('Not synced')).toBeHidden();
  });

  await test.step('the dispatcher sees the receipt and approves', async () => {
    const dispatcherPhone = await openPhone();
    await dispatcherPhone.signIn(DISPATCHER_LOGIN);
    await dispatcherPhone.openTab('Expenses');
    const receiptResponse = dispatcherPhone.page.waitForResponse('**/api/media/*');
    await dispatcherPhone.pressButton(new RegExp(`^Toll.*${order.code}`));
    expect((await receiptResponse).headers()['content-type']).toBe('image/jpeg');
    await dispatcherPhone.pressButton('Approve');
    await dispatcherPhone.pressButton('Approve 150,000 ₫');
    await expect(dispatcherPhone.getByText('Approved 150,000 ₫')).toBeVisible();
  });

  await test.step('the driver finds it read-only', async () => {
    await driverPhone.restartApp();
    await openExpenseList(driverPhone, t, order);
    await openExpense(driverPhone, t, 'toll');
    await expect(driverPhone.getByText('This expense can no longer be changed.')).toBeVisible();
    await expect(driverPhone.getByText(DISPATCHER_LOGIN.fullName)).toBeVisible();
    await expect(driverPhone.getButton('View picture: Receipt')).toBeVisible();
    await expect(driverPhone.getButton(/^(Edit|Delete)$/)).toHaveCount(0);
  });
});
