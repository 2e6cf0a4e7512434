import type { Expense } from '@kilopost/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { IconCircle } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/layout.component';
import { EXPENSE_TYPE_ICONS } from '../expense-type-icons';
import { ExpenseAmount } from './expense-amount.component';

interface ExpenseRowProps {
  /** An expense that the server refused has no `status`. */
  expense: Pick<Expense, 'type' | 'amount'> & Partial<Pick<Expense, 'status'>>;
  subtitle: string;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Shown below the amount. */
  badge?: ReactNode;
  amountVariant?: 'rowTitle' | 'title';
}

export function ExpenseRow({
  expense: { type, amount, status },
  subtitle,
  children,
  badge,
  amountVariant = 'rowTitle',
}: ExpenseRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconCircle name={`${EXPENSE_TYPE_ICONS[type]}-outline`} />
      <Column isFlexible>
        <AppText variant="rowTitle">{t(`common.expenseType.${type}`)}</AppText>
        <AppText variant="detail" color="muted" numberOfLines={2}>
          {subtitle}
        </AppText>
        {children}
      </Column>
      <Column gap="xs" style={styles.trailing}>
        <ExpenseAmount amount={amount} variant={amountVariant} isRejected={status === 'rejected'} />
        {badge}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', maxWidth: '55%' },
});
