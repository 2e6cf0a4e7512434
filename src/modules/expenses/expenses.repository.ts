import {
  actionResponseSchema,
  expensePageSchema,
  expenseResponseSchema,
  type Expense,
  type ExpensePage,
  type ExpenseStatus,
  type ReviewExpense,
} from '@kilopost/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../core/session.context';
import { usePagedQuery, type PagedQuery } from '../../shared/query/use-paged-query';
import { usePollingOptions } from '../../shared/query/use-polling-options';
import { useSendWrite } from '../../shared/query/use-send-write';

interface ExpenseFilters {
  status: ExpenseStatus;
  /** Null means all drivers. */
  driverId: string | null;
}

/** The server refuses both unless `expense.version` is still the current version. */
interface ReviewRequests {
  approveExpense: (expense: Expense) => Promise<unknown>;
  rejectExpense: (expense: Expense, reason: string) => Promise<unknown>;
}

export function useExpensePagesQuery(filters: ExpenseFilters): PagedQuery<ExpensePage> {
  return usePagedQuery('/expenses', filters, expensePageSchema);
}

export function usePendingExpenseCount(): number {
  const { data } = useExpensePagesQuery({ status: 'pending', driverId: null });
  return data?.pages[0]?.totalCount ?? 0;
}

export function useExpenseQuery(expenseId: string): UseQueryResult<ReviewExpense> {
  const { sendRequest } = useApiClient();
  const path = `/expenses/${expenseId}`;
  return useQuery({
    queryKey: [path],
    queryFn: ({ signal }) =>
      sendRequest({ method: 'GET', path, schema: expenseResponseSchema, signal }),
    select: response => response.expense,
    ...usePollingOptions(),
  });
}

export function useReviewRequests(): ReviewRequests {
  const sendWrite = useSendWrite();
  return {
    approveExpense: ({ id, version }) =>
      sendWrite({
        method: 'POST',
        path: `/expenses/${id}/approve`,
        body: { expectedVersion: version },
        schema: actionResponseSchema,
      }),
    rejectExpense: ({ id, version }, reason) =>
      sendWrite({
        method: 'POST',
        path: `/expenses/${id}/reject`,
        body: { expectedVersion: version, reason },
        schema: actionResponseSchema,
      }),
  };
}
