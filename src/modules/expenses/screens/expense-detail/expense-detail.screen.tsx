import type { Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Header } from '../../../../shared/components/header.component';
import { IconCircle } from '../../../../shared/components/icon.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { Screen } from '../../../../shared/components/screen.component';
import { SectionLabel } from '../../../../shared/components/section-label.component';
import { EmptyState, ErrorNotice } from '../../../../shared/components/states.component';
import { selectOrder, useAppSelector } from '../../../outbox';
import { ExpenseDetailsCard } from '../../components/expense-details-card.component';
import { ExpenseStatusBadge } from '../../components/expense-status-badge.component';
import { LargeReceipt } from '../../components/large-receipt.component';
import { LockNotice } from '../../components/review-notices.component';
import { getMissingReceiptReason } from '../../describe-expense';
import { useExpenseDetailViewModel } from './expense-detail.view-model';
import { ExpenseSummaryCard } from './expense-summary-card.component';

interface PendingNoticeProps {
  isEditable: boolean;
  isUnsynced: boolean;
}

function PendingNotice({ isEditable, isUnsynced }: PendingNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (isUnsynced) {
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        title={t('common.notSynced')}
        message={t('expenses.savedOffline')}
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon="time-outline"
      title={t('expenses.detail.awaitingReview')}
      message={t(isEditable ? 'expenses.detail.editable' : 'expenses.list.restriction.cancelled')}
    />
  );
}

/** Replaces an expense that the server refused while it was open. */
function ExpenseMissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('expenses.title')} />}>
      <EmptyState
        icon="receipt-outline"
        tone="neutral"
        title={t('expenses.detail.missingTitle')}
        message={t('expenses.detail.missingMessage')}
      />
    </Screen>
  );
}

function ExpenseDetail({ order, expenseId }: { order: Order; expenseId: string }): ReactElement {
  const { t } = useTranslation();
  const viewModel = useExpenseDetailViewModel(order, expenseId);
  const { expense, isEditable, isUnsynced, deletion } = viewModel;
  if (!expense) return <ExpenseMissingScreen />;

  const footer = isEditable && (
    <>
      <ErrorNotice error={deletion.error} />
      <Row gap="md">
        <Button
          label={t('expenses.detail.delete')}
          icon="trash-outline"
          variant="dangerOutline"
          isFlexible
          onPress={() => deletion.runTask(expense)}
        />
        <Button
          label={t('expenses.detail.edit')}
          icon="create-outline"
          isFlexible
          onPress={viewModel.openEditor}
        />
      </Row>
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t(`common.expenseType.${expense.type}`)}
          subtitle={order.code}
          badge={<ExpenseStatusBadge status={expense.status} />}
        />
      }
      footer={footer}
    >
      <ExpenseSummaryCard expense={expense} />
      {expense.status === 'pending' ? (
        <PendingNotice isEditable={isEditable} isUnsynced={isUnsynced} />
      ) : (
        <LockNotice expense={expense} />
      )}
      <ExpenseDetailsCard expense={expense} />
      <SectionLabel label={t('expenses.receipt.label')} />
      {expense.receipt ? (
        <LargeReceipt receipt={expense.receipt} />
      ) : (
        <Card>
          <Row gap="md">
            <IconCircle name="receipt-outline" tone="neutral" />
            <AppText variant="input" color="secondary">
              {t(`expenses.receipt.${getMissingReceiptReason(expense)}`)}
            </AppText>
          </Row>
        </Card>
      )}
    </Screen>
  );
}

export function ExpenseDetailScreen({ route }: ScreenProps<'ExpenseDetail'>): ReactElement {
  const { orderId, expenseId } = route.params;
  const order = useAppSelector(state => selectOrder(state, orderId));
  if (!order) return <OrderMissingScreen />;
  return <ExpenseDetail order={order} expenseId={expenseId} />;
}
