import { randomUUID } from 'node:crypto';
import { MAX_EXPENSE_AMOUNT } from '@kilopost/domain';
import type { TFunction } from 'i18next';
import {
  approveExpense,
  createExpense,
  deleteExpense,
  signIn,
  updateExpense,
  type ApiCaller,
} from '../../dev/api-client';
import { DISPATCHER_LOGIN, SECOND_DRIVER_LOGIN } from '../../dev/seed/test-logins';
import { fetchActiveOrder, LONG_NOTE, openExpense } from '../e2e/support/expense-steps';
import { expect, test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';

async function openQueue(phone: Phone, t: TFunction) {
  await phone.signIn(DISPATCHER_LOGIN);
  await phone.openTab(t('expenses.title'));
}

async function createRepair(api: ApiCaller, fields: Parameters<typeof createExpense>[2]) {
  const { driver, order } = await fetchActiveOrder(api, SECOND_DRIVER_LOGIN);
  const response = await createExpense(driver, order.id, { type: 'repair', ...fields });
  return { driver, expense: response.order.expenses[0] };
}

function getConfirmButton(phone: Phone, t: TFunction) {
  return phone.getButton(new RegExp(`^${t('expenses.review.approve')} \\d`));
}

test('queue and its filters', async ({ phone, t }) => {
  await openQueue(phone, t);
  await expect(phone.getByText(t('expenses.queue.total.pending'))).toBeVisible();
  await phone.captureScreenshot('expenses-queue');

  await phone.page.getByRole('radio', { name: t('expenses.status.rejected') }).click();
  await expect(phone.getByText(t('expenses.queue.total.rejected'))).toBeVisible();
  await phone.captureScreenshot('expenses-queue-rejected');

  await phone.pressButton(t('query.allDrivers'));
  await phone.page.getByRole('radio', { name: SECOND_DRIVER_LOGIN.fullName }).click();
  await expect(phone.getByText(t('expenses.queue.emptyTitle.rejected'))).toBeVisible();
  await phone.captureScreenshot('expenses-queue-empty');
});

test('queue while loading', async ({ phone, t }) => {
  await phone.holdResponses('/expenses*');
  await openQueue(phone, t);

  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreenshot('expenses-queue-loading');
});

test('queue without a connection', async ({ phone, t }) => {
  await openQueue(phone, t);
  await phone.updateSettings({ isAirplaneModeOn: true });
  await phone.page.getByRole('radio', { name: t('expenses.status.approved') }).click();

  await expect(phone.getByText(t('common.connectionNeeded'))).toBeVisible();
  await phone.captureScreenshot('expenses-queue-offline');
});

test('review and its sheets', async ({ phone, t }) => {
  await openQueue(phone, t);
  await openExpense(phone, t, 'toll');
  await expect(phone.getButton(t('expenses.review.approve'))).toBeVisible();
  await phone.captureScreenshot('expenses-review');

  await phone.pressButton(t('expenses.review.approve'));
  await expect(getConfirmButton(phone, t)).toBeInViewport();
  await phone.captureScreenshot('expenses-review-approve');

  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('expenses.review.reject'));
  await phone.pressButton(t('expenses.review.rejectConfirm'));
  await expect(phone.getByText(t('common.reasonRequired'))).toBeVisible();
  await phone.captureScreenshot('expenses-review-reject');
});

test('review of the largest amount, whose receipt is not received', async ({ api, phone, t }) => {
  await createRepair(api, {
    amount: MAX_EXPENSE_AMOUNT,
    note: LONG_NOTE,
    receiptPhotoId: randomUUID(),
  });
  await openQueue(phone, t);
  await openExpense(phone, t, 'repair');

  await expect(phone.getByText(LONG_NOTE)).toBeVisible();
  await phone.captureScreenshot('expenses-review-long');
});

test.describe('a change behind the confirmation', () => {
  let repair: Awaited<ReturnType<typeof createRepair>>;

  test.beforeEach(async ({ api, phone, t }) => {
    repair = await createRepair(api, { amount: 150_000 });
    await openQueue(phone, t);
    await openExpense(phone, t, 'repair');
    await phone.pressButton(t('expenses.review.approve'));
  });

  test('edited by the driver', async ({ phone, t }) => {
    await updateExpense(repair.driver, repair.expense, { amount: 1_500_000 });
    await getConfirmButton(phone, t).click();

    await expect(phone.getByText(t('expenses.review.changedTitle'))).toBeVisible();
    await phone.captureScreenshot('expenses-review-changed');
  });

  test('approved elsewhere', async ({ api, phone, t }) => {
    await approveExpense(await signIn(api, DISPATCHER_LOGIN), repair.expense);
    await getConfirmButton(phone, t).click();

    await expect(phone.getButton(t('expenses.review.next'))).toBeVisible();
    await phone.captureScreenshot('expenses-review-decided');
  });

  test('deleted by the driver', async ({ phone, t }) => {
    await deleteExpense(repair.driver, repair.expense.id);
    await getConfirmButton(phone, t).click();

    await expect(phone.getByText(t('expenses.review.deletedTitle'))).toBeVisible();
    await phone.captureScreenshot('expenses-review-deleted');
  });
});
