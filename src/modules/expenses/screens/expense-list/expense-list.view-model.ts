import {
  canLogExpenses,
  isExpenseLimitReached,
  toVietnamDate,
  type Expense,
  type Order,
} from '@kilopost/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  selectRefusedExpenses,
  useAppSelector,
  useDriverSync,
  type RefusedExpense,
} from '../../../outbox';

type LoggingRestriction = 'cancelled' | 'notAccepted' | 'limitReached';

interface ExpenseDay {
  date: string;
  expenses: Expense[];
}

interface ExpenseListViewModel {
  days: ExpenseDay[];
  refusedExpenses: RefusedExpense[];
  /** Why no expense can be added, or undefined when one can. */
  restriction: LoggingRestriction | undefined;
  syncNow: () => Promise<void>;
}

/** Groups by the date in Vietnam, latest first. */
function groupExpensesByDay(expenses: Expense[]): ExpenseDay[] {
  const latestFirst = [...expenses].sort((a, b) => Date.parse(b.spentAt) - Date.parse(a.spentAt));
  const days: ExpenseDay[] = [];
  for (const expense of latestFirst) {
    const date = toVietnamDate(expense.spentAt);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.expenses.push(expense);
    else days.push({ date, expenses: [expense] });
  }
  return days;
}

function findLoggingRestriction(order: Order): LoggingRestriction | undefined {
  if (!canLogExpenses(order)) return order.status === 'cancelled' ? 'cancelled' : 'notAccepted';
  return isExpenseLimitReached(order) ? 'limitReached' : undefined;
}

export function useExpenseListViewModel(order: Order): ExpenseListViewModel {
  const { refreshOrders, syncNow } = useDriverSync();
  useFocusEffect(useCallback(() => void refreshOrders(), [refreshOrders]));

  return {
    days: groupExpensesByDay(order.expenses),
    refusedExpenses: useAppSelector(state => selectRefusedExpenses(state, order.id)),
    restriction: findLoggingRestriction(order),
    syncNow,
  };
}
