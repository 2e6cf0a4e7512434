import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../../shared/components/badge.component';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { Row } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { showToast } from '../../../../shared/components/toast.component';
import { useFormatters } from '../../../../shared/formatters';
import { useAsyncTask } from '../../../../shared/hooks/use-async-task';
import { useDriverSync, type RefusedExpense } from '../../../outbox';
import { ExpenseRow } from '../../components/expense-row.component';
import { ReceiptAndNote } from '../../components/receipt-and-note.component';
import { describeExpense } from '../../describe-expense';

interface RefusedExpenseCardProps {
  orderId: string;
  refusedExpense: RefusedExpense;
}

/** Shows everything that the driver entered, because the server has no copy of it. */
export function RefusedExpenseCard({
  orderId,
  refusedExpense: { expenseId, kind, values, receipt, failureCode, canCorrect },
}: RefusedExpenseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormatters();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { discardRefusedExpense } = useDriverSync();
  const description = describeExpense(t, values);

  const discard = useAsyncTask(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`expenses.refused.discardTitle.${kind}`),
      message:
        kind === 'createExpense'
          ? t('expenses.refused.discardExpenseMessage', { expense: description })
          : t('expenses.refused.discardChangeMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardRefusedExpense(expenseId);
    showToast(t('expenses.refused.discarded'));
  });

  return (
    <Card>
      <ExpenseRow
        expense={values}
        subtitle={formatShortTime(values.spentAt)}
        badge={<Badge label={t('expenses.refused.badge')} tone="danger" icon="alert-circle" />}
      />
      <ReceiptAndNote receipt={receipt} note={values.note} />
      <Notice
        tone="danger"
        title={t(`expenses.refused.title.${kind}`)}
        message={t(`errors.${failureCode}`)}
      />
      <ErrorNotice error={discard.error} />
      <Row gap="md" isWrapping>
        <Button
          label={t('common.discard')}
          accessibilityLabel={`${t('common.discard')} ${description}`}
          variant="dangerOutline"
          isCompact
          style={styles.button}
          onPress={discard.runTask}
        />
        {canCorrect && (
          <Button
            label={t('expenses.refused.correct')}
            accessibilityLabel={`${t('expenses.refused.correct')} ${description}`}
            isCompact
            style={styles.button}
            onPress={() => navigation.navigate('ExpenseForm', { orderId, expenseId })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
