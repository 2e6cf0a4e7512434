import { EXPENSE_STATUSES, type ExpensePage, type ExpenseStatus } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../shared/components/app-text.component';
import { Card } from '../../../../shared/components/card.component';
import { Chip, ChipRow } from '../../../../shared/components/chip.component';
import { Header } from '../../../../shared/components/header.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { Screen } from '../../../../shared/components/screen.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { DriverFilterChip } from '../../../../shared/query/driver-filter-chip.component';
import { PagedList } from '../../../../shared/query/paged-list.component';
import { ExpenseAmount } from '../../components/expense-amount.component';
import { useExpensePagesQuery } from '../../expenses.repository';
import { QueueCard } from './queue-card.component';

interface QueueTotalCardProps {
  status: ExpenseStatus;
  /** Its totals cover all pages. */
  page: ExpensePage;
}

function QueueTotalCard({ status, page }: QueueTotalCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (page.totalCount === 0) return null;
  return (
    <Card>
      <Column accessible role="summary">
        <Row justify="space-between">
          <AppText variant="sectionLabel" color="muted">
            {t(`expenses.queue.total.${status}`)}
          </AppText>
          <AppText variant="detail" color="muted">
            {t('expenses.queue.count', { count: page.totalCount })}
          </AppText>
        </Row>
        <ExpenseAmount amount={page.totalAmount} variant="keyFigure" />
      </Column>
    </Card>
  );
}

export function ExpenseQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ExpenseStatus>('pending');
  const [driverId, setDriverId] = useState<string | null>(null);
  const query = useExpensePagesQuery({ status, driverId });
  const firstPage = query.data?.pages[0];

  function openReview(expenseId: string): void {
    const queueFilter = status === 'pending' ? { driverId } : undefined;
    navigation.navigate('ExpenseReview', { expenseId, queueFilter });
  }

  return (
    <Screen
      header={<Header title={t('expenses.title')} leading="none" />}
      isScrollable={false}
      isTab
    >
      <PagedList
        query={query}
        getItems={page => page.expenses}
        renderItem={expense => (
          <QueueCard expense={expense} onPress={() => openReview(expense.id)} />
        )}
        header={
          <>
            <Column>
              <ChipRow>
                {EXPENSE_STATUSES.map(option => (
                  <Chip
                    key={option}
                    label={t(`expenses.status.${option}`)}
                    isSelected={option === status}
                    onPress={() => setStatus(option)}
                  />
                ))}
              </ChipRow>
              <Row>
                <DriverFilterChip driverId={driverId} onChange={setDriverId} />
              </Row>
            </Column>
            {firstPage && <QueueTotalCard status={status} page={firstPage} />}
          </>
        }
        emptyState={
          <EmptyState
            icon={status === 'pending' ? 'checkmark-done-outline' : 'receipt-outline'}
            title={t(`expenses.queue.emptyTitle.${status}`)}
            message={t(`expenses.queue.emptyMessage.${status}`)}
          />
        }
      />
    </Screen>
  );
}
