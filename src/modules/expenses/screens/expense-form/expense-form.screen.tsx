import type { Order } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../../core/route-params';
import { CameraCapture } from '../../../../shared/camera/camera-capture.component';
import type { CapturedPhoto } from '../../../../shared/camera/camera-capture.view-model';
import { Button } from '../../../../shared/components/button.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Header } from '../../../../shared/components/header.component';
import { Column } from '../../../../shared/components/layout.component';
import { Notice } from '../../../../shared/components/notice.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { selectOrder, useAppSelector, useDriverSync } from '../../../outbox';
import { AmountField } from './amount-field.component';
import { useExpenseFormViewModel } from './expense-form.view-model';
import { ReceiptField } from './receipt-field.component';
import { SpentAtField } from './spent-at-field.component';
import { TypeField } from './type-field.component';

function ExpenseForm({ order, expenseId }: { order: Order; expenseId?: string }): ReactElement {
  const { t } = useTranslation();
  const { recordPosition } = useDriverSync();
  const { mode, failureCode, control, receipt, submission, focusEmptyAmount, attachReceipt } =
    useExpenseFormViewModel(order, expenseId);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  function savePhoto(photo: CapturedPhoto): boolean {
    attachReceipt(photo);
    setIsCameraOpen(false);
    return true;
  }

  const header = (
    <Header title={t(`expenses.form.title.${mode}`)} subtitle={order.code} leading="close" />
  );
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={t(mode === 'correct' ? 'expenses.form.resend' : 'expenses.form.save')}
        isLoading={submission.isRunning}
        onPress={submission.runTask}
      />
    </>
  );

  // The form stays mounted under the camera, so that it keeps its scroll position too.
  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isCameraOpen}>
        <Screen header={header} footer={footer}>
          {failureCode && <Notice tone="danger" message={t(`errors.${failureCode}`)} />}
          <TypeField control={control} onSelect={focusEmptyAmount} />
          <AmountField control={control} />
          <SpentAtField control={control} plannedDate={order.plannedDate} />
          <TextField
            control={control}
            name="note"
            label={t('expenses.form.note')}
            placeholder={t('expenses.form.notePlaceholder')}
            enterKeyHint="done"
          />
          <ReceiptField control={control} receipt={receipt} onOpenCamera={openCamera} />
        </Screen>
      </Column>
      {isCameraOpen && (
        <View style={StyleSheet.absoluteFill}>
          <CameraCapture
            title={t('expenses.receipt.label')}
            subject="receipt"
            onSave={savePhoto}
            onPositionRead={recordPosition}
            onClose={() => setIsCameraOpen(false)}
          />
        </View>
      )}
    </>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactElement {
  const { orderId, expenseId } = route.params;
  const order = useAppSelector(state => selectOrder(state, orderId));
  if (!order) return <OrderMissingScreen />;
  return <ExpenseForm order={order} expenseId={expenseId} />;
}
