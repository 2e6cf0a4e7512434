import type { Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Card } from '../../../../shared/components/card.component';
import { IconCircle } from '../../../../shared/components/icon.component';
import { useFormatters } from '../../../../shared/formatters';
import { spacing } from '../../../../shared/theme';
import { ExpenseAmount } from '../../components/expense-amount.component';
import { EXPENSE_TYPE_ICONS } from '../../expense-type-icons';

export function ExpenseSummaryCard({ expense }: { expense: Expense }): ReactElement {
  const { formatDayAndTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <IconCircle name={`${EXPENSE_TYPE_ICONS[expense.type]}-outline`} size={56} />
      <ExpenseAmount
        amount={expense.amount}
        variant="keyFigure"
        isRejected={expense.status === 'rejected'}
      />
      <AppText color="secondary">{formatDayAndTime(expense.spentAt)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
