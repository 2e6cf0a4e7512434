import {
  canLogExpenses,
  findExpense,
  findExpenseLockViolation,
  type Expense,
  type Order,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../../shared/components/sheets/confirmation.component';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { selectIsRecordUnsynced, useAppSelector, useSaveActions } from '../../../outbox';
import { describeExpense } from '../../describe-expense';

interface ExpenseDetailViewModel {
  expense: Expense | undefined;
  isEditable: boolean;
  isUnsynced: boolean;
  openEditor: () => void;
  deletion: AsyncTask<[Expense]>;
}

export function useExpenseDetailViewModel(order: Order, expenseId: string): ExpenseDetailViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { saveActions } = useSaveActions();
  // Keeps the content in place while the screen closes after a deletion.
  const [deletedExpense, setDeletedExpense] = useState<Expense>();

  async function deleteExpense(expense: Expense): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('expenses.detail.deleteTitle'),
      message: t('expenses.detail.deleteMessage', { expense: describeExpense(t, expense) }),
      confirmLabel: t('expenses.detail.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedExpense(expense);
    await saveActions(order.id, [{ kind: 'deleteExpense', expenseId }]);
    showToast(t('expenses.detail.deleted'));
    navigation.goBack();
  }

  return {
    expense: findExpense(order, expenseId) ?? deletedExpense,
    isEditable: canLogExpenses(order) && findExpenseLockViolation(order, expenseId) === undefined,
    isUnsynced: useAppSelector(state => selectIsRecordUnsynced(state, expenseId)),
    openEditor: () => navigation.navigate('ExpenseForm', { orderId: order.id, expenseId }),
    deletion: useAsyncTask(deleteExpense),
  };
}
