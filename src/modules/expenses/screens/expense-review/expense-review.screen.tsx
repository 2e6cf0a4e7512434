import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { Button } from '../../../../shared/components/button.component';
import { Header } from '../../../../shared/components/header.component';
import { Screen } from '../../../../shared/components/screen.component';
import { EmptyState } from '../../../../shared/components/states.component';
import { useRefreshControl } from '../../../../shared/hooks/use-refresh-control';
import { QueryFallback, StaleDataNotice } from '../../../../shared/query/query-states.component';
import { DecisionControls } from '../../components/decision-controls.component';
import { useExpenseReviewViewModel } from './expense-review.view-model';
import { ReviewContent } from './review-content.component';

export function ExpenseReviewScreen(props: ScreenProps<'ExpenseReview'>): ReactElement {
  const { t } = useTranslation();
  const { expenseQuery, isDeleted, queuePosition, hasNextExpense, openNextExpense } =
    useExpenseReviewViewModel(props);
  const refreshControl = useRefreshControl(expenseQuery.refetch);
  const expense = expenseQuery.data;

  function renderContent(): ReactElement {
    if (isDeleted) {
      return (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('expenses.review.deletedTitle')}
          message={t('expenses.review.deletedMessage')}
        />
      );
    }
    if (!expense) return <QueryFallback query={expenseQuery} />;
    return (
      <>
        <StaleDataNotice query={expenseQuery} />
        <ReviewContent expense={expense} />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!isDeleted && expense?.status === 'pending')
      return <DecisionControls expense={expense} onDecided={openNextExpense} />;
    if (expenseQuery.isPending || !hasNextExpense) return null;
    return (
      <Button
        label={t('expenses.review.next')}
        trailingIcon="arrow-forward"
        onPress={openNextExpense}
      />
    );
  }

  const subtitle = queuePosition
    ? t('expenses.review.position', queuePosition)
    : expense?.orderCode;
  return (
    <Screen
      header={<Header title={t('expenses.review.title')} subtitle={subtitle} />}
      footer={renderFooter()}
      refreshControl={refreshControl}
    >
      {renderContent()}
    </Screen>
  );
}
