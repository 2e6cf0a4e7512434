import { addDays, MAX_EXPENSE_AMOUNT } from '@kilopost/domain';
import {
  approveExpense,
  cancelOrder,
  createExpense,
  rejectExpense,
  signIn,
} from '../../dev/api-client';
import { DISPATCHER_LOGIN, DRIVER_LOGIN, SECOND_DRIVER_LOGIN } from '../../dev/seed/test-logins';
import {
  fetchActiveOrder,
  fillNewExpense,
  LONG_NOTE,
  openExpense,
  openExpenseList,
  takeReceiptPhoto,
} from '../e2e/support/expense-steps';
import { expect, test } from '../e2e/support/fixtures';

test('empty list', async ({ api, phone, t }) => {
  const { order } = await fetchActiveOrder(api, SECOND_DRIVER_LOGIN);
  await phone.signIn(SECOND_DRIVER_LOGIN);
  await openExpenseList(phone, t, order);

  await expect(phone.getByText(t('expenses.list.emptyMessage'))).toBeVisible();
  await phone.captureScreenshot('expenses-list-empty');
});

test('largest amounts and long notes', async ({ api, phone, t }) => {
  const { driver, order } = await fetchActiveOrder(api, SECOND_DRIVER_LOGIN);
  const dispatcher = await signIn(api, DISPATCHER_LOGIN);
  const fields = { amount: MAX_EXPENSE_AMOUNT, note: LONG_NOTE };
  await createExpense(driver, order.id, { ...fields, type: 'fuel' });
  await createExpense(driver, order.id, { ...fields, type: 'repair' });
  const response = await createExpense(driver, order.id, { ...fields, type: 'toll' });
  const [fuel, repair] = response.order.expenses;
  await approveExpense(dispatcher, fuel);
  await rejectExpense(dispatcher, repair, LONG_NOTE);
  await phone.signIn(SECOND_DRIVER_LOGIN);

  await openExpenseList(phone, t, order);
  await phone.captureScreenshot('expenses-list-long');

  await openExpense(phone, t, 'repair');
  await phone.captureScreenshot('expenses-detail-long');
});

test.describe('an order with expenses', () => {
  test.beforeEach(async ({ api, phone, t }) => {
    const { order } = await fetchActiveOrder(api, DRIVER_LOGIN);
    await phone.signIn(DRIVER_LOGIN);
    await openExpenseList(phone, t, order);
  });

  test('list and reviewed expenses', async ({ phone, t }) => {
    await phone.captureScreenshot('expenses-list');

    await openExpense(phone, t, 'parking');
    await phone.captureScreenshot('expenses-detail-rejected');

    await phone.pressButton(t('common.back'));
    await openExpense(phone, t, 'fuel');
    await phone.captureScreenshot('expenses-detail-approved');

    await phone.pressButton(t('media.open', { title: t('common.photoCategory.receipt') }));
    await phone.captureScreenshot('expenses-receipt-viewer');
  });

  test('pending expense', async ({ phone, t }) => {
    await openExpense(phone, t, 'toll');
    await phone.captureScreenshot('expenses-detail-pending');

    await phone.pressButton(t('expenses.detail.delete'));
    await expect(phone.getButton(t('expenses.detail.deleteConfirm'))).toBeInViewport();
    await phone.captureScreenshot('expenses-detail-delete');
  });

  test('form', async ({ phone, t }) => {
    await fillNewExpense(phone, t, 'toll', '150');
    await phone.captureScreenshot('expenses-form-small-amount');

    await phone.pressButton(t('expenses.form.addZeros'));
    await phone.fillField(t('expenses.form.note'), 'Trạm Phú Mỹ');
    await phone.getField(t('expenses.form.amount')).focus();
    await phone.captureScreenshot('expenses-form');

    await phone.pressButton(t('expenses.receipt.take'));
    await phone.pressButton(t('camera.takePhoto'));
    await expect(phone.getButton(t('camera.save'))).toBeVisible();
    await phone.captureScreenshot('expenses-form-camera');

    await phone.pressButton(t('camera.save'));
    await phone.captureScreenshot('expenses-form-receipt');
  });

  test('form with errors', async ({ api, phone, t }) => {
    const { order } = await fetchActiveOrder(api, DRIVER_LOGIN);
    await phone.pressButton(t('expenses.add'));
    await phone.fillField(t('expenses.form.amount'), '100000001');
    await phone.pressButton(new RegExp(`^${t('expenses.form.spentAt')}`));
    await phone.pickDateTime(`${addDays(order.plannedDate, -3)}T08:00`);
    await phone.pressButton(t('expenses.form.save'));

    await expect(phone.page.getByRole('alert')).toHaveCount(3);
    await phone.captureScreenshot('expenses-form-errors');
  });

  test('saved offline', async ({ phone, t }) => {
    await phone.updateSettings({ isAirplaneModeOn: true });
    await fillNewExpense(phone, t, 'meal', '60000');
    await phone.pressButton(t('expenses.form.save'));
    await expect(phone.getByText(t('common.notSynced'))).toBeVisible();
    await phone.captureScreenshot('expenses-list-offline');

    await openExpense(phone, t, 'meal');
    await phone.captureScreenshot('expenses-detail-offline');
  });

  test('refused and correctable', async ({ phone, t }) => {
    const json = { code: 'spent_at_out_of_range', message: 'injected by the test' };
    await phone.page.route('**/api/expenses', route => route.fulfill({ status: 400, json }));
    await fillNewExpense(phone, t, 'toll', '150000');
    await takeReceiptPhoto(phone, t);
    await phone.pressButton(t('expenses.form.save'));
    await expect(phone.getByText(t('expenses.refused.correct'))).toBeVisible();
    await phone.captureScreenshot('expenses-list-refused');

    await phone.getByText(t('expenses.refused.correct')).click();
    await phone.captureScreenshot('expenses-form-correction');
  });

  test('refused on a cancelled order', async ({ api, phone, t }) => {
    const { order } = await fetchActiveOrder(api, DRIVER_LOGIN);
    await phone.updateSettings({ isAirplaneModeOn: true });
    await fillNewExpense(phone, t, 'repair', '450000');
    await phone.pressButton(t('expenses.form.save'));
    await cancelOrder(await signIn(api, DISPATCHER_LOGIN), order.id);
    await phone.updateSettings({ isAirplaneModeOn: false });

    await expect(phone.getByText(t('errors.order_cancelled'))).toBeVisible();
    await phone.captureScreenshot('expenses-list-cancelled');
  });
});
