import type { Expense } from '@kilopost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type AppErrorCode } from '../../core/api-error';
import { useConfirmation } from '../../shared/components/sheets/confirmation.component';
import { showToast } from '../../shared/components/toast.component';
import { useFormatters } from '../../shared/formatters';
import { useAsyncTask, type AsyncTask } from '../../shared/hooks/use-async-task';
import { useReviewRequests } from './expenses.repository';

/** The driver or another dispatcher changed the expense first, so a retry cannot succeed. */
const CONFLICT_CODES: readonly AppErrorCode[] = [
  'version_conflict',
  'expense_already_approved',
  'expense_already_rejected',
  'not_found',
];

interface ExpenseDecision {
  approval: AsyncTask;
  /** The expense as it was when the reason sheet opened, or null while the sheet is closed. */
  expenseToReject: Expense | null;
  openRejection: () => void;
  closeRejection: () => void;
  submitRejection: (reason: string) => Promise<void>;
}

/**
 * Polling can replace `expense` while a sheet is open. Each decision therefore names the version
 * whose amount its sheet shows, never the latest one.
 */
export function useExpenseDecision(expense: Expense, onDecided?: () => void): ExpenseDecision {
  const { t } = useTranslation();
  const { formatMoney, formatTimePhrase } = useFormatters();
  const requestConfirmation = useConfirmation();
  const { approveExpense, rejectExpense } = useReviewRequests();
  const [expenseToReject, setExpenseToReject] = useState<Expense | null>(null);

  async function reportOutcome(request: Promise<unknown>, successMessage: string): Promise<void> {
    try {
      await request;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!CONFLICT_CODES.includes(errorCode)) throw error;
      // The refusal refetched the expense, so the screen already shows its current state.
      showToast(t(`errors.${errorCode}`), 'error');
      return;
    }
    showToast(successMessage);
    onDecided?.();
  }

  async function confirmApproval(): Promise<void> {
    const amount = formatMoney(expense.amount);
    const isConfirmed = await requestConfirmation({
      title: t('expenses.review.approveTitle', { amount }),
      message: t('expenses.review.approveMessage', {
        type: t(`common.expenseType.${expense.type}`),
        time: formatTimePhrase(expense.spentAt),
      }),
      confirmLabel: t('expenses.review.approveConfirm', { amount }),
    });
    if (!isConfirmed) return;
    await reportOutcome(approveExpense(expense), t('expenses.review.approved', { amount }));
  }

  async function submitRejection(reason: string): Promise<void> {
    if (!expenseToReject) return;
    await reportOutcome(
      rejectExpense(expenseToReject, reason),
      t('expenses.review.rejected', { amount: formatMoney(expenseToReject.amount) }),
    );
  }

  return {
    approval: useAsyncTask(confirmApproval),
    expenseToReject,
    openRejection: () => setExpenseToReject(expense),
    closeRejection: () => setExpenseToReject(null),
    submitRejection,
  };
}
