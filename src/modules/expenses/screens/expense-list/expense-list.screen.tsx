import { MAX_EXPENSES_PER_ORDER, type Order } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { Button } from '../../../../shared/components/button.component';
import { ListCard } from '../../../../shared/components/card.component';
import { Header } from '../../../../shared/components/header.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { Screen } from '../../../../shared/components/screen.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { useFormatters } from '../../../../shared/formatters';
import { useRefreshControl } from '../../../../shared/hooks/use-refresh-control';
import { OrderFailureNotice, selectOrder, useAppSelector } from '../../../outbox';
import { OrderTotalCard } from '../../components/order-total-card.component';
import { DriverExpenseRow } from './driver-expense-row.component';
import { useExpenseListViewModel } from './expense-list.view-model';
import { RefusedExpenseCard } from './refused-expense-card.component';

function ExpenseList({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const { days, refusedExpenses, restriction, syncNow } = useExpenseListViewModel(order);
  const refreshControl = useRefreshControl(syncNow);
  const hasRefusedExpenses = refusedExpenses.length > 0;

  const footer = restriction ? (
    <Notice
      tone="neutral"
      message={t(`expenses.list.restriction.${restriction}`, { limit: MAX_EXPENSES_PER_ORDER })}
    />
  ) : (
    <Button
      label={t('expenses.add')}
      icon="add"
      onPress={() => navigation.navigate('ExpenseForm', { orderId: order.id })}
    />
  );

  return (
    <Screen
      header={<Header title={t('expenses.title')} subtitle={order.code} />}
      footer={footer}
      refreshControl={refreshControl}
    >
      {days.length > 0 || hasRefusedExpenses ? (
        <OrderTotalCard expenses={order.expenses} />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('expenses.emptyTitle')}
          message={t('expenses.list.emptyMessage')}
        />
      )}
      {hasRefusedExpenses ? (
        <SectionLabel
          label={t('outbox.failedSection')}
          detail={t('expenses.refused.sectionDetail')}
        />
      ) : (
        // A receipt can fail on its own, after the server has accepted its expense.
        <OrderFailureNotice orderId={order.id} />
      )}
      {refusedExpenses.map(refusedExpense => (
        <RefusedExpenseCard
          key={refusedExpense.expenseId}
          orderId={order.id}
          refusedExpense={refusedExpense}
        />
      ))}
      {days.map(({ date, expenses }) => (
        <Fragment key={date}>
          <SectionLabel label={formatDay(date)} />
          <ListCard>
            {expenses.map(expense => (
              <DriverExpenseRow key={expense.id} expense={expense} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

export function ExpenseListScreen({ route }: ScreenProps<'ExpenseList'>): ReactElement {
  const order = useAppSelector(state => selectOrder(state, route.params.orderId));
  return order ? <ExpenseList order={order} /> : <OrderMissingScreen />;
}
