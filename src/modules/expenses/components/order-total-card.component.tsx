import { computeExpenseTotals, type Expense } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { Card } from '../../../shared/components/card.component';
import { Column, Divider, Row } from '../../../shared/components/layout.component';
import { useFormatters } from '../../../shared/formatters';
import { ExpenseAmount } from './expense-amount.component';

const SUBTOTAL_STATUSES = ['approved', 'pending', 'rejected'] as const;

export function OrderTotalCard({ expenses }: { expenses: Expense[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const totals = computeExpenseTotals(expenses);

  return (
    <Card>
      <Column accessible aria-label={`${t('expenses.orderTotal')}, ${formatMoney(totals.total)}`}>
        <AppText variant="sectionLabel" color="muted">
          {t('expenses.orderTotal')}
        </AppText>
        <ExpenseAmount amount={totals.total} variant="keyFigure" />
      </Column>
      <Divider />
      <Row isWrapping>
        {SUBTOTAL_STATUSES.map(status => (
          <Column
            key={status}
            accessible
            aria-label={`${t(`expenses.status.${status}`)}, ${formatMoney(totals[status])}`}
            style={styles.subtotal}
          >
            <AppText variant="detail" color="muted">
              {t(`expenses.status.${status}`)}
            </AppText>
            <ExpenseAmount
              amount={totals[status]}
              variant="rowTitle"
              color={status === 'approved' ? 'success' : 'text'}
              isRejected={status === 'rejected' && totals.rejected > 0}
            />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  subtotal: { flexGrow: 1, minWidth: '25%' },
});
