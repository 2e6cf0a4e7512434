import type { Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';
import { Row } from '../../../shared/components/layout.component';
import { getMissingReceiptReason } from '../describe-expense';

interface ReviewFlagsProps {
  expense: Expense;
  isPossibleDuplicate: boolean;
}

/** What a dispatcher should check before deciding. Renders nothing when there is no flag. */
export function ReviewFlags({
  expense,
  isPossibleDuplicate,
}: ReviewFlagsProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isPossibleDuplicate && expense.receipt) return null;
  return (
    <Row isWrapping>
      {isPossibleDuplicate && (
        <Badge label={t('expenses.review.duplicate')} tone="warning" icon="copy-outline" />
      )}
      {!expense.receipt && (
        <Badge
          label={t(`expenses.receipt.${getMissingReceiptReason(expense)}`)}
          tone="neutral"
          icon="receipt-outline"
        />
      )}
    </Row>
  );
}
