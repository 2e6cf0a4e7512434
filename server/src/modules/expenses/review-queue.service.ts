import {
  findPossibleDuplicate,
  type DuplicateCandidate,
  type ExpensePage,
  type ReviewExpense,
} from '@kilopost/domain';
import type { Database } from '../../database/connection';
import { throwNotFound } from '../../http/api-error';
import { toPage } from '../../http/paging';
import {
  findReviewRow,
  listNearbyExpenses,
  listReviewRows,
  sumExpenses,
  type ExpenseQuery,
  type ReviewRow,
} from './review-queue.repository';

const PAGE_SIZE = 25;

function toReviewExpense(
  { expense, orderCode, driver }: ReviewRow,
  nearbyExpenses: DuplicateCandidate[],
): ReviewExpense {
  const duplicate = findPossibleDuplicate(expense, nearbyExpenses);
  const possibleDuplicate = duplicate ? { id: duplicate.id, spentAt: duplicate.spentAt } : null;
  return { ...expense, orderCode, driver, possibleDuplicate };
}

export async function getReviewExpense(database: Database, id: string): Promise<ReviewExpense> {
  const row = (await findReviewRow(database, id)) ?? throwNotFound('expense', id);
  return toReviewExpense(row, await listNearbyExpenses(database, [id]));
}

/** The queue is worked from its oldest expense; reviewed expenses are a history, newest first. */
export async function getExpensePage(
  database: Database,
  query: ExpenseQuery,
): Promise<ExpensePage> {
  const direction = query.status === 'approved' || query.status === 'rejected' ? 'desc' : 'asc';
  const [reviewRows, totals] = await Promise.all([
    listReviewRows(database, query, { direction, limit: PAGE_SIZE + 1 }),
    sumExpenses(database, query),
  ]);
  const { rows, nextCursor } = toPage(reviewRows, PAGE_SIZE, ({ expense }) => [
    expense.spentAt,
    expense.id,
  ]);
  const expenseIds = rows.map(row => row.expense.id);
  const nearbyExpenses = await listNearbyExpenses(database, expenseIds);
  return { expenses: rows.map(row => toReviewExpense(row, nearbyExpenses)), ...totals, nextCursor };
}
