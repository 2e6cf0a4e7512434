import { findPossibleDuplicate, type Expense, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/card.component';
import { Column } from '../../../shared/components/layout.component';
import { EmptyState } from '../../../shared/components/states.component';
import { Touchable } from '../../../shared/components/touchable.component';
import { useFormatters } from '../../../shared/formatters';
import { useExpensePagesQuery } from '../expenses.repository';
import { DecisionControls } from './decision-controls.component';
import { ExpenseRow } from './expense-row.component';
import { ExpenseStatusBadge } from './expense-status-badge.component';
import { OrderTotalCard } from './order-total-card.component';
import { ReceiptAndNote } from './receipt-and-note.component';
import { ReviewFlags } from './review-flags.component';
import { DriverEditNotice, RejectionReasonNotice } from './review-notices.component';

interface OrderExpenseCardProps {
  expense: Expense;
  isPossibleDuplicate: boolean;
}

function OrderExpenseCard({ expense, isPossibleDuplicate }: OrderExpenseCardProps): ReactElement {
  const { formatShortTime } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ExpenseReview', { expenseId: expense.id })}>
        <ExpenseRow
          expense={expense}
          subtitle={formatShortTime(expense.spentAt)}
          badge={<ExpenseStatusBadge status={expense.status} />}
        />
      </Touchable>
      <ReceiptAndNote receipt={expense.receipt} note={expense.note} />
      <ReviewFlags expense={expense} isPossibleDuplicate={isPossibleDuplicate} />
      <RejectionReasonNotice expense={expense} />
      <DriverEditNotice expense={expense} />
      {expense.status === 'pending' && <DecisionControls expense={expense} isCompact />}
    </Card>
  );
}

/** An order's expenses with their total, for a dispatcher. */
export function OrderExpenseReview({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  // Only the server can see a duplicate that is on another order.
  const { data } = useExpensePagesQuery({ status: 'pending', driverId: order.driverId });
  const pendingExpenses = data?.pages.flatMap(page => page.expenses) ?? [];

  function isPossibleDuplicate(expense: Expense): boolean {
    return (
      findPossibleDuplicate(expense, order.expenses) !== undefined ||
      pendingExpenses.some(({ id, possibleDuplicate }) => id === expense.id && possibleDuplicate)
    );
  }

  if (order.expenses.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('expenses.emptyTitle')}
        message={t('expenses.queue.emptyMessage.pending')}
      />
    );
  }
  return (
    <Column gap="md">
      <OrderTotalCard expenses={order.expenses} />
      {order.expenses.map(expense => (
        <OrderExpenseCard
          key={expense.id}
          expense={expense}
          isPossibleDuplicate={isPossibleDuplicate(expense)}
        />
      ))}
    </Column>
  );
}
