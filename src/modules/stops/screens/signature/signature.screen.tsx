import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ScreenProps } from '../../../../core/route-params';
import type { SignaturePadHandle } from '../../../../core/services/views';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { TextField } from '../../../../shared/components/form/text-field.component';
import { Header } from '../../../../shared/components/header.component';
import { Row } from '../../../../shared/components/layout.component';
import { OrderMissingScreen } from '../../../../shared/components/orders/order-missing.component';
import { Screen } from '../../../../shared/components/screen.component';
import { ErrorNotice } from '../../../../shared/components/states.component';
import { useOrderStop, type OrderStop } from '../../use-order-stop';
import { SignatureBox } from './signature-box.component';
import { styles } from './signature.style';
import { useSignatureViewModel } from './signature.view-model';

function SignatureForm(orderStop: OrderStop): ReactElement {
  const { t } = useTranslation();
  const padRef = useRef<SignaturePadHandle>(null);
  const { control, submission, ...viewModel } = useSignatureViewModel(orderStop, padRef);
  const { stop } = orderStop;

  return (
    <Screen
      isScrollable={false}
      // Above the keyboard, the footer would cover the quantity field on a small phone.
      isFooterSticky={false}
      header={<Header title={t('stops.signature.title')} subtitle={stop.name} leading="close" />}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('stops.signature.save')}
            isLoading={submission.isRunning}
            onPress={submission.runTask}
          />
        </>
      }
    >
      <View style={styles.content}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.fields}
          contentContainerStyle={styles.fieldsContent}
        >
          <TextField
            control={control}
            name="recipientName"
            label={t('stops.signature.recipientName')}
            hint={t('stops.signature.recipientNameHint')}
            autoCapitalize="words"
            autoComplete="off"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={viewModel.focusQuantity}
          />
          <TextField
            control={control}
            name="quantity"
            label={t('stops.signature.quantity')}
            hint={t('stops.signature.quantityHint')}
            keyboardType="decimal-pad"
            returnKeyType="done"
            inputAccessoryViewButtonLabel={t('common.done')}
          />
        </ScrollView>
        <Row justify="space-between">
          <AppText variant="detailStrong" color="secondary">
            {t(viewModel.isReplacement ? 'stops.signature.signAgain' : 'stops.signature.signBelow')}
          </AppText>
          <Button
            label={t('stops.signature.clear')}
            icon="refresh"
            variant="dangerText"
            isCompact
            onPress={() => padRef.current?.clearSignature()}
          />
        </Row>
        <SignatureBox
          ref={padRef}
          errorMessage={viewModel.isDrawingMissing ? t('stops.signature.required') : undefined}
          onDrawingChange={viewModel.handleDrawingChange}
        />
      </View>
    </Screen>
  );
}

export function SignatureScreen({ route }: ScreenProps<'Signature'>): ReactElement {
  const orderStop = useOrderStop(route.params);
  return orderStop ? <SignatureForm {...orderStop} /> : <OrderMissingScreen />;
}
