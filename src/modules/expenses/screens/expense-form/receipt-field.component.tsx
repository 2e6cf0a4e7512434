import type { Photo } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { IconButton } from '../../../../shared/components/button.component';
import { Field, inputBoxStyles } from '../../../../shared/components/form/field.component';
import { IconCircle } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import { MediaThumbnail } from '../../../../shared/components/media/media-thumbnail.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { colors, spacing } from '../../../../shared/theme';
import type { ExpenseFormControl } from './expense-form.schema';

function TakeReceiptButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('expenses.receipt.take')}
      onPress={onPress}
      style={[inputBoxStyles.box, styles.box, styles.takeButton]}
    >
      <IconCircle name="camera-outline" />
      <Column isFlexible>
        <AppText variant="rowTitle" color="primary">
          {t('expenses.receipt.take')}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('expenses.receipt.takeHint')}
        </AppText>
      </Column>
    </Touchable>
  );
}

interface ReceiptFieldProps {
  control: ExpenseFormControl;
  /** Null with a `receiptPhotoId` when that photo's upload failed. */
  receipt: Photo | null;
  onOpenCamera: () => void;
}

export function ReceiptField({ control, receipt, onOpenCamera }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'receiptPhotoId' });

  return (
    <Field label={t('expenses.receipt.label')}>
      {field.value === null ? (
        <TakeReceiptButton onPress={onOpenCamera} />
      ) : (
        <Row style={[inputBoxStyles.box, styles.box, styles.attached]}>
          {receipt ? (
            <MediaThumbnail media={receipt} />
          ) : (
            <IconCircle name="cloud-offline-outline" tone="warning" />
          )}
          <Column isFlexible>
            <AppText variant="bodyStrong">
              {t(receipt ? 'expenses.receipt.attached' : 'expenses.receipt.notReceived')}
            </AppText>
          </Column>
          <Row gap="xs">
            <IconButton
              icon="camera-outline"
              color="primary"
              accessibilityLabel={t('expenses.receipt.retake')}
              onPress={onOpenCamera}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              accessibilityLabel={t('expenses.receipt.remove')}
              onPress={() => field.onChange(null)}
            />
          </Row>
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.md, minHeight: 74, paddingVertical: spacing.sm },
  takeButton: { borderColor: colors.primary, borderStyle: 'dashed', borderWidth: 2 },
  attached: { paddingHorizontal: spacing.sm },
});
