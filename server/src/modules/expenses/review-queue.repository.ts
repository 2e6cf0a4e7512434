import type {
  DriverSummary,
  DuplicateCandidate,
  Expense,
  ExpensePage,
  ExpenseStatus,
} from '@kilopost/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { expenseJson, orderDriverJson } from '../orders/order-json';

export interface ExpenseQuery {
  status?: ExpenseStatus;
  driverId?: string;
  cursor?: [spentAt: string, id: string];
}

export interface ReviewRow {
  expense: Expense;
  orderCode: string;
  driver: DriverSummary;
}

function selectReviewRows(
  database: Database,
): SelectQueryBuilder<Tables, 'expenses' | 'orders', ReviewRow> {
  return database
    .selectFrom('expenses')
    .innerJoin('orders', 'orders.id', 'expenses.orderId')
    .select([expenseJson.as('expense'), 'orders.code as orderCode', orderDriverJson.as('driver')]);
}

export function findReviewRow(database: Database, id: string): Promise<ReviewRow | undefined> {
  return selectReviewRows(database).where('expenses.id', '=', id).executeTakeFirst();
}

export function listReviewRows(
  database: Database,
  { status, driverId, cursor }: ExpenseQuery,
  { direction, limit }: { direction: 'asc' | 'desc'; limit: number },
): Promise<ReviewRow[]> {
  let query = selectReviewRows(database);
  if (status) query = query.where('expenses.status', '=', status);
  if (driverId) query = query.where('expenses.driverId', '=', driverId);
  if (cursor) {
    const operator = direction === 'asc' ? '>' : '<';
    query = query.where(sql`(spent_at, expenses.id)`, operator, sql`(${sql.join(cursor)})`);
  }
  return query
    .orderBy('spentAt', direction)
    .orderBy('expenses.id', direction)
    .limit(limit)
    .execute();
}

export function sumExpenses(
  database: Database,
  { status, driverId }: ExpenseQuery,
): Promise<Pick<ExpensePage, 'totalCount' | 'totalAmount'>> {
  let query = database.selectFrom('expenseTotals');
  if (status) query = query.where('status', '=', status);
  if (driverId) query = query.where('driverId', '=', driverId);
  return query
    .select([
      sql<number>`coalesce(sum(expense_count), 0)`.as('totalCount'),
      sql<number>`coalesce(sum(amount), 0)::bigint`.as('totalAmount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns what the same drivers spent within a day of the given expenses, oldest first. */
export function listNearbyExpenses(
  database: Database,
  expenseIds: string[],
): Promise<DuplicateCandidate[]> {
  return database
    .selectFrom('expenses as given')
    .innerJoin('expenses as nearby', 'nearby.driverId', 'given.driverId')
    .select(['nearby.id', 'nearby.driverId', 'nearby.type'])
    .select(['nearby.amount', 'nearby.spentAt', 'nearby.status'])
    .distinct()
    .where('given.id', '=', sql<string>`any(${expenseIds})`)
    .where('nearby.spentAt', '>', sql<string>`given.spent_at - interval '24 hours'`)
    .where('nearby.spentAt', '<', sql<string>`given.spent_at + interval '24 hours'`)
    .orderBy('nearby.spentAt')
    .orderBy('nearby.id')
    .execute();
}
