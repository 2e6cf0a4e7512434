import { randomUUID } from 'node:crypto';
import type { DriverActionOf, Expense } from '@kilopost/domain';
import { createExpense, uploadPhoto } from '../../../../dev/api-client';
import { TEST_JPEG } from '../../../../tests/support/api-images';
import { createAcceptedOrder, type TestUsers } from '../../../../tests/support/api-orders';

type ExpenseFields = Partial<DriverActionOf<'createExpense'>>;

/** Creates an expense on an order of its own, which accepts any `spentAt` since 2026 began. */
export async function createPendingExpense(
  users: TestUsers,
  fields?: ExpenseFields,
): Promise<Expense> {
  const accepted = await createAcceptedOrder(users, { plannedDate: '2026-01-01' });
  const { order } = await createExpense(users.driver, accepted.order.id, fields);
  return order.expenses[0];
}

export async function createExpenseWithReceipt(
  users: TestUsers,
  fields?: ExpenseFields,
): Promise<Expense> {
  const id = randomUUID();
  const expense = await createPendingExpense(users, { ...fields, receiptPhotoId: id });
  const { order } = await uploadPhoto(users.driver, TEST_JPEG, { id, expenseId: expense.id });
  return order.expenses[0];
}
