import { randomUUID } from 'node:crypto';
import path from 'node:path';
import readXlsxFile from 'read-excel-file/node';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  approveExpense,
  createDispatcher,
  createDriver,
  createExpenseWithReceipt,
  createPendingExpense,
  startTestServer,
  type TestServer,
  type TestUsers,
} from '../../__tests__/support';
import { exportExpenses } from '../expense-export';

const spentAt = '2026-01-08T05:30:00+07:00';

let api: TestServer;
let users: TestUsers;

beforeEach(async () => {
  api = await startTestServer();
  const driver = await createDriver(api, {
    username: 'hung',
    fullName: 'Hùng',
    vehiclePlate: '51C',
  });
  users = { driver, dispatcher: await createDispatcher(api, { fullName: 'Lan' }) };
});
afterEach(() => api.stop());

/** Exports 8 January 2026, and returns the rows of each sheet as objects keyed by heading. */
async function exportDay(options: Partial<Parameters<typeof exportExpenses>[1]> = {}) {
  const outputFile = path.join(api.mediaDirectory, 'expenses.xlsx');
  const range = { startDate: '2026-01-08', endDate: '2026-01-08' };
  await exportExpenses(api.context.database, { ...range, outputFile, ...options });
  const [expenses, totals] = (await readXlsxFile(outputFile)).map(({ data: [headings, ...rows] }) =>
    rows.map(row => Object.fromEntries(row.map((cell, index) => [headings[index], cell]))),
  );
  return { expenses, totals, amounts: expenses.map(row => row['Amount (VND)']) };
}

/** Creates 100 and 20 pending and 3 approved for hung, and 4000 pending for tuan. */
async function createMixedExpenses() {
  await createPendingExpense(users, { spentAt, amount: 100 });
  await createPendingExpense(users, { spentAt, amount: 20 });
  await approveExpense(users.dispatcher, await createPendingExpense(users, { spentAt, amount: 3 }));
  const driver = await createDriver(api, { username: 'tuan' });
  await createPendingExpense({ ...users, driver }, { spentAt, amount: 4000 });
}

it('writes the amount as a number and Vietnam time as a date', async () => {
  const expense = await createExpenseWithReceipt(users, { spentAt, type: 'fuel', note: 'Dầu' });
  const { order } = await approveExpense(users.dispatcher, expense);

  expect((await exportDay()).expenses).toEqual([
    {
      'Order code': order.code,
      Driver: 'Hùng',
      Username: 'hung',
      Plate: '51C',
      Type: 'fuel',
      'Amount (VND)': 150_000,
      'Spent at (Vietnam time)': new Date('2026-01-08T05:30:00Z'),
      Note: 'Dầu',
      Status: 'approved',
      Reviewer: 'Lan',
      Receipt: true,
    },
  ]);
});

it.each(['=SUM(F1:F9)', '<b>&amp;</b>'])('keeps the note %s as text', async note => {
  await createPendingExpense(users, { spentAt, note });

  expect((await exportDay()).expenses).toMatchObject([{ Note: note }]);
});

it('does not count a receipt that has not arrived', async () => {
  await createPendingExpense(users, { spentAt, receiptPhotoId: randomUUID() });

  expect((await exportDay()).expenses).toMatchObject([{ Receipt: false }]);
});

it('selects whole days in Vietnam time', async () => {
  await createPendingExpense(users, { amount: 1, spentAt: '2026-01-07T23:59:59.999+07:00' });
  await createPendingExpense(users, { amount: 2, spentAt: '2026-01-08T00:00:00.000+07:00' });
  await createPendingExpense(users, { amount: 3, spentAt: '2026-01-08T23:59:59.999+07:00' });
  await createPendingExpense(users, { amount: 4, spentAt: '2026-01-09T00:00:00.000+07:00' });

  expect((await exportDay()).amounts).toEqual([2, 3]);
});

it('totals per driver and status', async () => {
  await createMixedExpenses();

  expect((await exportDay()).totals).toMatchObject([
    { Username: 'hung', Status: 'approved', Expenses: 1, 'Total (VND)': 3 },
    { Username: 'hung', Status: 'pending', Expenses: 2, 'Total (VND)': 120 },
    { Username: 'tuan', Status: 'pending', Expenses: 1, 'Total (VND)': 4000 },
  ]);
});

it.each([
  [{ status: 'approved' }, [3]],
  [{ username: 'tuan' }, [4000]],
] as const)('filters by %j', async (options, amounts) => {
  await createMixedExpenses();

  expect((await exportDay(options)).amounts).toEqual(amounts);
});
