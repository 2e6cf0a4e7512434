import { randomUUID } from 'node:crypto';
import { expenseResponseSchema, HOUR_MS, type Expense } from '@kilopost/domain';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  approveExpense,
  cancelOrder,
  createAcceptedOrder,
  createExpense,
  createPendingExpense,
  createTestUsers,
  deleteExpense,
  fetchExpensePage,
  fetchOrder,
  fetchResource,
  rejectExpense,
  startTestServer,
  TEST_JPEG,
  updateExpense,
  uploadPhoto,
  type TestUsers,
} from '../../../__tests__/support';

const api = await startTestServer();
afterAll(api.stop);

let users: TestUsers;
beforeEach(async () => {
  users = await createTestUsers(api);
});

async function fetchReviewExpense({ id }: Expense) {
  return (await fetchResource(users.dispatcher, `/expenses/${id}`, expenseResponseSchema)).expense;
}

function fetchDriverExpenses(query: Record<string, string>) {
  return fetchExpensePage(users.dispatcher, { driverId: users.driver.user.id, ...query });
}

describe('validation', () => {
  it.each([1, 100_000_000])('accepts the amount %d', async amount => {
    expect(await createPendingExpense(users, { amount })).toMatchObject({
      amount,
      status: 'pending',
    });
  });

  it.each([0, 100_000_001, 150.5])('refuses the amount %d', async amount => {
    const request = createPendingExpense(users, { amount });

    await expect(request).rejects.toMatchObject({ status: 400, fieldErrors: [{ path: 'amount' }] });
  });

  it('accepts the same ids again after refusing a spentAt that is 3 hours ahead', async () => {
    const { driver, order } = await createAcceptedOrder(users);
    const ids = { id: randomUUID(), receiptPhotoId: randomUUID() };
    const spentAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
    const refusedRequest = createExpense(driver, order.id, { ...ids, spentAt });
    await expect(refusedRequest).rejects.toMatchObject({ code: 'spent_at_out_of_range' });

    const response = await createExpense(driver, order.id, ids);

    expect(response.order.expenses).toMatchObject([ids]);
  });

  it('requires a reason to reject', async () => {
    const request = rejectExpense(users.dispatcher, await createPendingExpense(users), ' ');

    await expect(request).rejects.toMatchObject({ status: 400, fieldErrors: [{ path: 'reason' }] });
  });
});

describe.each([
  ['approved', (expense: Expense) => approveExpense(users.dispatcher, expense)],
  ['rejected', (expense: Expense) => rejectExpense(users.dispatcher, expense, 'No receipt')],
])('an expense that is %s', (status, reviewExpense) => {
  const lockCode = `expense_already_${status}`;

  it.each<[string, string, (expense: Expense) => Promise<unknown>]>([
    ['an update', lockCode, expense => updateExpense(users.driver, expense, { amount: 1 })],
    ['a delete', lockCode, ({ id }) => deleteExpense(users.driver, id)],
    ['another review', lockCode, expense => approveExpense(users.dispatcher, expense)],
    [
      'another receipt',
      'receipt_mismatch',
      ({ id }) => uploadPhoto(users.driver, TEST_JPEG, { expenseId: id }),
    ],
  ])('refuses %s with %s', async (_name, code, sendChange) => {
    const { order } = await reviewExpense(await createPendingExpense(users));

    await expect(sendChange(order.expenses[0])).rejects.toMatchObject({ status: 409, code });
  });

  it('still receives its own receipt, on a cancelled order too', async () => {
    const id = randomUUID();
    const expense = await createPendingExpense(users, { receiptPhotoId: id });
    await cancelOrder(users.dispatcher, expense.orderId);
    await reviewExpense(expense);

    await uploadPhoto(users.driver, TEST_JPEG, { id, expenseId: expense.id });

    expect(await fetchReviewExpense(expense)).toMatchObject({ status, receipt: { id } });
  });
});

describe('the review queue', () => {
  it('adds the order code and the driver', async () => {
    const expense = await createPendingExpense(users);
    const { code, driver } = await fetchOrder(users.dispatcher, expense.orderId);

    const { expenses } = await fetchDriverExpenses({});

    expect(expenses).toEqual([{ ...expense, orderCode: code, driver, possibleDuplicate: null }]);
  });

  it('counts and totals only the expenses of the filter', async () => {
    await createPendingExpense(users, { amount: 100 });
    await createPendingExpense(users, { amount: 20 });
    await approveExpense(users.dispatcher, await createPendingExpense(users, { amount: 3 }));
    await createPendingExpense(await createTestUsers(api), { amount: 4000 });

    const page = await fetchDriverExpenses({ status: 'pending' });

    expect(page).toMatchObject({ totalCount: 2, totalAmount: 120 });
  });

  it('totals the new amount of an edited expense', async () => {
    const expense = await createPendingExpense(users, { amount: 100 });
    await updateExpense(users.driver, expense, { amount: 70 });

    const page = await fetchDriverExpenses({ status: 'pending' });

    expect(page).toMatchObject({ totalCount: 1, totalAmount: 70 });
  });

  it('removes a deleted expense from the totals', async () => {
    await createPendingExpense(users, { amount: 100 });
    const expense = await createPendingExpense(users, { amount: 20 });
    await deleteExpense(users.driver, expense.id);

    const page = await fetchDriverExpenses({ status: 'pending' });

    expect(page).toMatchObject({ totalCount: 1, totalAmount: 100 });
  });

  it('totals every one of several concurrent approvals', async () => {
    const expenses = await Promise.all(
      [100, 20, 3].map(amount => createPendingExpense(users, { amount })),
    );
    await Promise.all(expenses.map(expense => approveExpense(users.dispatcher, expense)));

    const page = await fetchDriverExpenses({ status: 'approved' });

    expect(page).toMatchObject({ totalCount: 3, totalAmount: 123 });
  });

  it('has zero totals when it is empty', async () => {
    const page = await fetchDriverExpenses({ status: 'pending' });

    expect(page).toEqual({ expenses: [], totalCount: 0, totalAmount: 0, nextCursor: null });
  });
});

describe('27 expenses of the largest amount', () => {
  /** Returns the expenses oldest first, having created them newest first. */
  async function createExpenses() {
    const { driver, order } = await createAcceptedOrder(users, { plannedDate: '2026-01-01' });
    for (let day = 27; day >= 1; day--) {
      const spentAt = new Date(Date.UTC(2026, 0, day)).toISOString();
      await createExpense(driver, order.id, { amount: 100_000_000, spentAt });
    }
    return (await fetchOrder(driver, order.id)).expenses.reverse();
  }

  async function fetchBothPages(status: string) {
    const firstPage = await fetchDriverExpenses({ status });
    const secondPage = await fetchDriverExpenses({ status, cursor: String(firstPage.nextCursor) });
    return [...firstPage.expenses, ...secondPage.expenses].map(expense => expense.id);
  }

  it('have a total beyond the page and beyond 32 bits', async () => {
    await createExpenses();

    expect(await fetchDriverExpenses({})).toMatchObject({ totalAmount: 2_700_000_000 });
  });

  it('are paged oldest first while pending', async () => {
    const expenses = await createExpenses();

    expect(await fetchBothPages('pending')).toEqual(expenses.map(({ id }) => id));
  });

  it('are paged newest first once approved', async () => {
    const expenses = await createExpenses();
    for (const expense of expenses) await approveExpense(users.dispatcher, expense);

    expect(await fetchBothPages('approved')).toEqual(expenses.map(({ id }) => id).reverse());
  });
});

describe('possibleDuplicate', () => {
  it('names an equal expense on another order at the other end of the day', async () => {
    const first = await createPendingExpense(users, { spentAt: '2026-01-08T00:00:00+07:00' });
    const last = await createPendingExpense(users, { spentAt: '2026-01-08T23:59:59.999+07:00' });
    await approveExpense(users.dispatcher, first);

    const { expenses } = await fetchDriverExpenses({ status: 'pending' });

    expect(expenses).toMatchObject([
      { id: last.id, possibleDuplicate: { id: first.id, spentAt: first.spentAt } },
    ]);
  });

  it('does not pair 05:30 with the previous evening, the same day in UTC', async () => {
    await createPendingExpense(users, { spentAt: '2026-01-07T20:00:00+07:00' });
    const expense = await createPendingExpense(users, { spentAt: '2026-01-08T05:30:00+07:00' });

    expect((await fetchReviewExpense(expense)).possibleDuplicate).toBeNull();
  });
});
