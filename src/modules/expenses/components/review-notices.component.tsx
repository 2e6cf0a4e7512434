import type { Expense } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';
import { useFormatters } from '../../../shared/formatters';

/** Renders nothing unless the expense was rejected. */
export function RejectionReasonNotice({ expense }: { expense: Expense }): ReactElement | null {
  if (expense.status !== 'rejected') return null;
  return <Notice tone="danger" icon="chatbox-outline" message={expense.reviewNote} />;
}

/** Says when the expense was reviewed and that the review is final. Renders nothing while pending. */
export function LockNotice({ expense }: { expense: Expense }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  const { status, reviewedAt } = expense;
  if (status === 'pending' || reviewedAt === null) return null;
  return (
    <Notice
      tone={status === 'approved' ? 'success' : 'danger'}
      icon="lock-closed"
      title={t(`expenses.reviewedAt.${status}`, { time: formatTimePhrase(reviewedAt) })}
      message={t('expenses.locked')}
    />
  );
}

/** Points out an edit that arrived after the dispatcher first saw the expense. */
export function DriverEditNotice({ expense }: { expense: Expense }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [initialExpense] = useState(expense);
  if (expense.status !== 'pending' || expense.version === initialExpense.version) return null;

  const message =
    expense.amount === initialExpense.amount
      ? t('expenses.review.detailsChangedMessage')
      : t('expenses.review.amountChangedMessage', {
          previousAmount: formatMoney(initialExpense.amount),
          amount: formatMoney(expense.amount),
        });
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      title={t('expenses.review.changedTitle')}
      message={message}
    />
  );
}
