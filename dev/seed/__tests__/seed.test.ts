import { EXPENSE_STATUSES, listStops, ORDER_STATUSES } from '@kilopost/domain';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../tests/support/test-server';
import { fetchExpensePage, fetchOrderPage, signIn } from '../../api-client';
import { seedDatabase } from '../seed-database';
import {
  DISABLED_LOGIN,
  DISPATCHER_LOGIN,
  DRIVER_LOGIN,
  TEMPORARY_PASSWORD_LOGIN,
} from '../test-logins';

const api = await startTestServer();
afterAll(api.stop);
await seedDatabase(api.context);
const dispatcher = await signIn(api, DISPATCHER_LOGIN);
const { orders } = await fetchOrderPage(dispatcher);
const { expenses } = await fetchExpensePage(dispatcher);

it('has an order in every status', () => {
  expect(new Set(orders.map(order => order.status))).toEqual(new Set(ORDER_STATUSES));
});

it('has an expense in every status', () => {
  expect(new Set(expenses.map(expense => expense.status))).toEqual(new Set(EXPENSE_STATUSES));
});

it('has one pair of possible duplicates', () => {
  expect(expenses.filter(expense => expense.possibleDuplicate)).toHaveLength(2);
});

it('has one out-of-range check-in', () => {
  expect(orders.flatMap(listStops).filter(stop => stop.checkIn?.inRange === false)).toHaveLength(1);
});

it('dates no action in the future', () => {
  expect(orders.filter(order => new Date(order.updatedAt) > new Date())).toEqual([]);
});

it('gives the first driver a new two-leg order', async () => {
  const page = await fetchOrderPage(await signIn(api, DRIVER_LOGIN));

  expect(page.orders.map(order => [order.status, order.legs.length])).toContainEqual([
    'assigned',
    2,
  ]);
});

it.each([
  ['account_disabled', DISABLED_LOGIN],
  ['password_change_required', TEMPORARY_PASSWORD_LOGIN],
])('has a login that gives %s', async (code, login) => {
  await expect(signIn(api, login)).rejects.toMatchObject({ code });
});
