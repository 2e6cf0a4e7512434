import type { Expense, ExpenseStatus } from '@kilopost/domain';
import { sql } from 'kysely';
import type { Database } from '../database/connection';

interface ExportFilter {
  startTime: Date;
  /** Exclusive. */
  endTime: Date;
  status?: ExpenseStatus;
  driverId?: string;
}

export interface ExportedExpense extends Pick<
  Expense,
  'type' | 'amount' | 'spentAt' | 'note' | 'status' | 'reviewerName'
> {
  orderCode: string;
  username: string;
  driverName: string;
  vehiclePlate: string | null;
  hasReceipt: boolean;
}

export function listExportedExpenses(
  database: Database,
  { startTime, endTime, status, driverId }: ExportFilter,
): Promise<ExportedExpense[]> {
  let query = database
    .selectFrom('expenses')
    .innerJoin('orders', 'orders.id', 'expenses.orderId')
    .innerJoin('users as driver', 'driver.id', 'expenses.driverId')
    .leftJoin('users as reviewer', 'reviewer.id', 'expenses.reviewedBy')
    .leftJoin('photos', 'photos.expenseId', 'expenses.id')
    .select(['type', 'amount', 'spentAt', 'note', 'expenses.status', 'orders.code as orderCode'])
    .select(['driver.username', 'driver.fullName as driverName', 'driver.vehiclePlate'])
    .select('reviewer.fullName as reviewerName')
    .select(sql<boolean>`photos.id is not null`.as('hasReceipt'))
    .where('spentAt', '>=', startTime.toISOString())
    .where('spentAt', '<', endTime.toISOString());
  if (status) query = query.where('expenses.status', '=', status);
  if (driverId) query = query.where('expenses.driverId', '=', driverId);
  return query.orderBy('spentAt').orderBy('expenses.id').execute();
}
