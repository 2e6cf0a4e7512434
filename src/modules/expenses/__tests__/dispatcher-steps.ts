import { MINUTE_MS, type DriverActionOf } from '@kilopost/domain';
import { createExpense } from '../../../../dev/api-client';
import type { TestOrder } from '../../../../tests/support/api-orders';
import { openPhone } from '../../../../tests/support/real-api';
import { openTab } from '../../../../tests/support/render-app';

type ExpenseFields = Partial<DriverActionOf<'createExpense'>> & { minutesAgo?: number };

/** Creates an expense as the order's driver. The default is a toll of 150,000 ₫. */
export async function addExpense(
  { driver, order }: TestOrder,
  { minutesAgo = 0, ...fields }: ExpenseFields = {},
) {
  const spentAt = new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
  const response = await createExpense(driver, order.id, { spentAt, ...fields });
  const { expenses } = response.order;
  return expenses[expenses.length - 1];
}

export async function openExpenseQueue({ dispatcher }: TestOrder) {
  const device = await openPhone(dispatcher);
  await openTab('Expenses');
  return device;
}
