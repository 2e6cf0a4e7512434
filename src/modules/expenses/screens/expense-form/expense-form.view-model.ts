import { findExpense, type Order, type Photo } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { AppErrorCode } from '../../../../core/api-error';
import type { CapturedPhoto } from '../../../../shared/camera/camera-capture.view-model';
import { showToast } from '../../../../shared/components/toast.component';
import { useAsyncTask, type AsyncTask } from '../../../../shared/hooks/use-async-task';
import { useDiscardGuard } from '../../../../shared/hooks/use-discard-guard';
import { useValidatedForm } from '../../../../shared/hooks/use-validated-form';
import {
  selectIsOffline,
  selectRefusedExpenses,
  useAppSelector,
  useSaveActions,
  type DriverActionDraft,
  type ExpenseValues,
  type RefusedExpense,
} from '../../../outbox';
import { createExpenseFormSchema, type ExpenseFormControl } from './expense-form.schema';

/** What the form opened on. */
interface FormSource {
  mode: 'create' | 'edit' | 'correct';
  expenseId: string;
  values?: ExpenseValues;
  receipt?: Photo | null;
  /** Why the server refused the expense that is being corrected. */
  failureCode?: AppErrorCode;
}

interface ExpenseFormViewModel extends Pick<FormSource, 'mode' | 'failureCode'> {
  control: ExpenseFormControl;
  receipt: Photo | null;
  submission: AsyncTask;
  focusEmptyAmount: () => void;
  attachReceipt: (photo: CapturedPhoto) => void;
}

function getFormSource(
  order: Order,
  refusedExpenses: RefusedExpense[],
  expenseId: string = createUuid(),
): FormSource {
  const refusedExpense = refusedExpenses.find(refused => refused.expenseId === expenseId);
  if (refusedExpense?.canCorrect) return { ...refusedExpense, mode: 'correct' };
  const expense = findExpense(order, expenseId);
  if (expense) return { mode: 'edit', expenseId, values: expense, receipt: expense.receipt };
  return { mode: 'create', expenseId };
}

export function useExpenseFormViewModel(
  order: Order,
  existingExpenseId: string | undefined,
): ExpenseFormViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveActions, correctExpense } = useSaveActions();
  const isOffline = useAppSelector(selectIsOffline);
  const refusedExpenses = useAppSelector(state => selectRefusedExpenses(state, order.id));
  // Read once: a sync must not change the form under the driver, and a second tap reuses the id.
  const [source] = useState(() => getFormSource(order, refusedExpenses, existingExpenseId));
  const [capturedReceipt, setCapturedReceipt] = useState<Photo>();
  const { mode, expenseId } = source;
  const orderId = order.id;

  const [defaultValues] = useState(() => ({
    type: source.values?.type,
    amount: source.values?.amount.toString() ?? '',
    spentAt: source.values?.spentAt ?? new Date().toISOString(),
    note: source.values?.note ?? '',
    receiptPhotoId: source.values?.receiptPhotoId ?? null,
  }));
  const form = useValidatedForm(createExpenseFormSchema(t, order.plannedDate), defaultValues, {
    type: t('expenses.form.typeRequired'),
  });
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const receiptPhotoId = useWatch({ control: form.control, name: 'receiptPhotoId' });

  function enqueueExpense(values: ExpenseValues): Promise<boolean> {
    const newReceipt =
      capturedReceipt?.id === values.receiptPhotoId
        ? ({ ...capturedReceipt, kind: 'addPhoto' } as const)
        : undefined;
    if (mode === 'correct') return correctExpense({ orderId, expenseId, values, newReceipt });

    const expenseDraft: DriverActionDraft =
      mode === 'create'
        ? { ...values, kind: 'createExpense', id: expenseId, orderId }
        : { ...values, kind: 'updateExpense', expenseId };
    return saveActions(orderId, newReceipt ? [expenseDraft, newReceipt] : [expenseDraft]);
  }

  async function saveExpense(values: ExpenseValues): Promise<void> {
    // An edit that changes nothing would still raise the version, and so refuse an open review.
    if (mode === 'edit' && !isDirty) return navigation.goBack();
    if (!(await enqueueExpense(values))) return;
    showToast(t(isOffline ? 'expenses.savedOffline' : 'expenses.form.saved'));
    disableDiscardGuard();
    navigation.goBack();
  }

  function attachReceipt(photo: CapturedPhoto): void {
    setCapturedReceipt({
      ...photo,
      expenseId,
      stopId: null,
      category: 'receipt',
      caption: null,
      remoteUrl: null,
    });
    form.setValue('receiptPhotoId', photo.id, { shouldDirty: true });
  }

  function focusEmptyAmount(): void {
    if (form.getValues('amount') === '') form.setFocus('amount');
  }

  const submission = useAsyncTask(
    form.handleSubmit(saveExpense, errors => {
      // These fields take no focus, so the keyboard could hide their messages.
      if (errors.type || errors.spentAt) Keyboard.dismiss();
    }),
  );

  return {
    mode,
    failureCode: source.failureCode,
    control: form.control,
    receipt: [capturedReceipt, source.receipt].find(photo => photo?.id === receiptPhotoId) ?? null,
    submission,
    focusEmptyAmount,
    attachReceipt,
  };
}
