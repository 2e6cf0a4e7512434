import type { Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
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
