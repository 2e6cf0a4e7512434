import type { ReviewExpense } from '@kilopost/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../shared/components/card.component';
import { DetailRow } from '../../../../shared/components/list-row.component';
import { Notice } from '../../../../shared/components/notice.component';
import { useFormatters } from '../../../../shared/formatters';
import { ExpenseDetailsCard } from '../../components/expense-details-card.component';
import { ExpenseRow } from '../../components/expense-row.component';
import { LargeReceipt } from '../../components/large-receipt.component';
import { DriverEditNotice, LockNotice } from '../../components/review-notices.component';
import { getMissingReceiptReason } from '../../describe-expense';

function MissingReceiptNotice({ expense }: { expense: ReviewExpense }): ReactElement {
  const { t } = useTranslation();
  const reason = getMissingReceiptReason(expense);
  return (
    <Notice
      tone="warning"
      icon={reason === 'none' ? 'receipt-outline' : 'cloud-upload-outline'}
      title={t(`expenses.receipt.${reason}`)}
      message={t(`expenses.review.receiptMessage.${reason}`)}
    />
  );
}

export function ReviewContent({ expense }: { expense: ReviewExpense }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatTimePhrase } = useFormatters();
  const navigation = useNavigation();
  const { receipt, possibleDuplicate, driver, orderId } = expense;

  return (
    <>
      <LockNotice expense={expense} />
      <DriverEditNotice expense={expense} />
      {receipt && <LargeReceipt receipt={receipt} />}
      <Card>
        <ExpenseRow
          expense={expense}
          subtitle={formatDayAndTime(expense.spentAt)}
          amountVariant="title"
        />
      </Card>
      {!receipt && <MissingReceiptNotice expense={expense} />}
      {possibleDuplicate && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title={t('expenses.review.duplicate')}
          message={t('expenses.review.duplicateMessage', {
            time: formatTimePhrase(possibleDuplicate.spentAt),
          })}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('ExpenseReview', { expenseId: possibleDuplicate.id }),
            )
          }
        />
      )}
      <ExpenseDetailsCard expense={expense}>
        <DetailRow
          label={t('expenses.review.driver')}
          value={[driver.fullName, driver.vehiclePlate].filter(Boolean).join(' · ')}
        />
        <DetailRow
          label={t('expenses.review.order')}
          value={expense.orderCode}
          onPress={() => navigation.navigate('OrderMonitor', { orderId })}
        />
      </ExpenseDetailsCard>
    </>
  );
}
