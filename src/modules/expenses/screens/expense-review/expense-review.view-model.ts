import type { ReviewExpense } from '@kilopost/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { getErrorCode } from '../../../../core/api-error';
import type { ScreenProps } from '../../../../core/route-params';
import { useExpensePagesQuery, useExpenseQuery } from '../../expenses.repository';

interface ExpenseReviewViewModel {
  expenseQuery: UseQueryResult<ReviewExpense>;
  isDeleted: boolean;
  /** Undefined unless the expense was opened from the pending queue and is still in it. */
  queuePosition: { position: number; totalCount: number } | undefined;
  hasNextExpense: boolean;
  /** Goes back when there is no next expense. */
  openNextExpense: () => void;
}

export function useExpenseReviewViewModel({
  navigation,
  route,
}: ScreenProps<'ExpenseReview'>): ExpenseReviewViewModel {
  const { expenseId, queueFilter } = route.params;
  const expenseQuery = useExpenseQuery(expenseId);
  const pendingQuery = useExpensePagesQuery({
    status: 'pending',
    driverId: queueFilter?.driverId ?? null,
  });

  const queuePages = (queueFilter && pendingQuery.data?.pages) ?? [];
  const queuedIds = queuePages.flatMap(page => page.expenses).map(expense => expense.id);
  const totalCount = queuePages[0]?.totalCount ?? 0;
  const index = queuedIds.indexOf(expenseId);
  // After the last expense, the queue wraps around to those that the dispatcher skipped.
  const nextExpenseId = queuedIds[index + 1] ?? queuedIds.find(id => id !== expenseId);

  function openNextExpense(): void {
    // The dispatcher may have left this screen while the request was in flight.
    if (!navigation.isFocused()) return;
    if (nextExpenseId === undefined) navigation.goBack();
    else navigation.replace('ExpenseReview', { expenseId: nextExpenseId, queueFilter });
  }

  return {
    expenseQuery,
    isDeleted: getErrorCode(expenseQuery.error) === 'not_found',
    queuePosition: index === -1 ? undefined : { position: index + 1, totalCount },
    hasNextExpense: nextExpenseId !== undefined,
    openNextExpense,
  };
}
