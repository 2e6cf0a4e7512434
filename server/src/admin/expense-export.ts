import path from 'node:path';
import {
  addDays,
  getVietnamDayStart,
  toVietnamWallClock,
  type ExpenseStatus,
} from '@kilopost/domain';
import writeXlsxFile, { type Cell, type Row, type Sheet } from 'write-excel-file/node';
import type { Database } from '../database/connection';
import { getAccount } from './account-commands';
import { listExportedExpenses, type ExportedExpense } from './expense-export.repository';

/** Each heading, and the width of its column in characters. */
const DRIVER_COLUMNS = { Driver: 26, Username: 16, Plate: 14 };
const EXPENSE_COLUMNS = {
  'Order code': 16,
  ...DRIVER_COLUMNS,
  Type: 10,
  'Amount (VND)': 16,
  'Spent at (Vietnam time)': 24,
  Note: 40,
  Status: 10,
  Reviewer: 26,
  Receipt: 10,
};
const TOTAL_COLUMNS = { ...DRIVER_COLUMNS, Status: 10, Expenses: 10, 'Total (VND)': 18 };

interface ExportOptions {
  /** Both dates are inclusive, in Vietnam time. */
  startDate: string;
  endDate: string;
  outputFile: string;
  status?: ExpenseStatus;
  username?: string;
}

interface DriverTotal extends Pick<
  ExportedExpense,
  'driverName' | 'username' | 'vehiclePlate' | 'status'
> {
  expenseCount: number;
  totalAmount: number;
}

function toAmountCell(amount: number): Cell {
  return { value: amount, format: '#,##0' };
}

/** Strings become text cells, so a note that begins with "=" is not a formula. */
function toExpenseRow(expense: ExportedExpense): Row {
  return [
    expense.orderCode,
    expense.driverName,
    expense.username,
    expense.vehiclePlate,
    expense.type,
    toAmountCell(expense.amount),
    // A spreadsheet date has no time zone.
    { value: toVietnamWallClock(expense.spentAt), format: 'dd/mm/yyyy hh:mm' },
    expense.note,
    expense.status,
    expense.reviewerName,
    expense.hasReceipt,
  ];
}

function toTotalRow(total: DriverTotal): Row {
  const { driverName, username, vehiclePlate, status, expenseCount, totalAmount } = total;
  return [driverName, username, vehiclePlate, status, expenseCount, toAmountCell(totalAmount)];
}

function computeDriverTotals(expenses: ExportedExpense[]): DriverTotal[] {
  const totals = new Map<string, DriverTotal>();
  for (const expense of expenses) {
    const key = `${expense.status} ${expense.username}`;
    const total = totals.get(key) ?? { ...expense, expenseCount: 0, totalAmount: 0 };
    total.expenseCount += 1;
    total.totalAmount += expense.amount;
    totals.set(key, total);
  }
  return [...totals.values()].sort(
    (first, second) =>
      first.username.localeCompare(second.username) || first.status.localeCompare(second.status),
  );
}

function createSheet(name: string, columns: Record<string, number>, rows: Row[]): Sheet<Buffer> {
  const headingRow: Row = Object.keys(columns).map(value => ({ value, fontWeight: 'bold' }));
  return {
    sheet: name,
    columns: Object.values(columns).map(width => ({ width })),
    stickyRowsCount: 1,
    data: [headingRow, ...rows],
  };
}

export async function exportExpenses(
  database: Database,
  { startDate, endDate, outputFile, status, username }: ExportOptions,
): Promise<string> {
  if (startDate > endDate)
    throw new Error(`--start-date ${startDate} must not be after --end-date ${endDate}`);

  const driver = username ? await getAccount(database, username) : undefined;
  const expenses = await listExportedExpenses(database, {
    startTime: getVietnamDayStart(startDate),
    endTime: getVietnamDayStart(addDays(endDate, 1)),
    status,
    driverId: driver?.id,
  });
  await writeXlsxFile([
    createSheet('Expenses', EXPENSE_COLUMNS, expenses.map(toExpenseRow)),
    createSheet('Totals', TOTAL_COLUMNS, computeDriverTotals(expenses).map(toTotalRow)),
  ]).toFile(outputFile);
  return `Wrote ${path.resolve(outputFile)}. Expenses: ${expenses.length}`;
}
