import type { Expense } from '@kilopost/domain';
import type { Database } from '../../database/connection';

export async function insertExpense(
  transaction: Database,
  { receipt, reviewerName, ...columns }: Expense,
): Promise<void> {
  await transaction.insertInto('expenses').values(columns).execute();
}

export async function updateExpenseContent(
  transaction: Database,
  { id, type, amount, note, spentAt, receiptPhotoId, version }: Expense,
): Promise<void> {
  await transaction
    .updateTable('expenses')
    .set({ type, amount, note, spentAt, receiptPhotoId, version })
    .where('id', '=', id)
    .execute();
}

export async function updateExpenseReview(
  transaction: Database,
  { id, status, reviewNote, reviewedAt, version }: Expense,
  reviewedBy: string,
): Promise<void> {
  await transaction
    .updateTable('expenses')
    .set({ status, reviewNote, reviewedAt, reviewedBy, version })
    .where('id', '=', id)
    .execute();
}

export async function deleteExpense(transaction: Database, expenseId: string): Promise<void> {
  await transaction.deleteFrom('expenses').where('id', '=', expenseId).execute();
}
