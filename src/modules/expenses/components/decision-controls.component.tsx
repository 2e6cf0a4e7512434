import type { Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/button.component';
import { Row } from '../../../shared/components/layout.component';
import { ReasonSheet } from '../../../shared/components/sheets/reason-sheet.component';
import { ErrorNotice } from '../../../shared/components/states.component';
import { useFormatters } from '../../../shared/formatters';
import { describeExpense } from '../describe-expense';
import { useExpenseDecision } from '../use-expense-decision';

interface DecisionControlsProps {
  /** A pending expense. */
  expense: Expense;
  /** For one of several expenses on a screen: the buttons are smaller and name their expense. */
  isCompact?: boolean;
  onDecided?: () => void;
}

export function DecisionControls({
  expense,
  isCompact = false,
  onDecided,
}: DecisionControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { approval, expenseToReject, openRejection, closeRejection, submitRejection } =
    useExpenseDecision(expense, onDecided);
  const labelSuffix = isCompact ? ` ${describeExpense(t, expense)}` : '';

  return (
    <>
      <ErrorNotice error={approval.error} />
      <Row gap="md">
        <Button
          label={t('expenses.review.reject')}
          accessibilityLabel={t('expenses.review.reject') + labelSuffix}
          variant="dangerOutline"
          isCompact={isCompact}
          isDisabled={approval.isRunning}
          onPress={openRejection}
          style={styles.reject}
        />
        <Button
          label={t('expenses.review.approve')}
          accessibilityLabel={t('expenses.review.approve') + labelSuffix}
          icon="checkmark"
          isCompact={isCompact}
          isLoading={approval.isRunning}
          onPress={approval.runTask}
          style={styles.approve}
        />
      </Row>
      <ReasonSheet
        isOpen={expenseToReject !== null}
        title={t('expenses.review.rejectTitle', {
          amount: formatMoney((expenseToReject ?? expense).amount),
        })}
        hint={t('expenses.review.rejectHint')}
        submitLabel={t('expenses.review.rejectConfirm')}
        onSubmit={submitRejection}
        onClose={closeRejection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reject: { flex: 2 },
  approve: { flex: 3 },
});
