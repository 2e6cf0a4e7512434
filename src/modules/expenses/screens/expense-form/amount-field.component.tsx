import { parseVndAmount, type AmountErrorReason } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Button } from '../../../../shared/components/button.component';
import { Field } from '../../../../shared/components/form/field.component';
import { TextBox } from '../../../../shared/components/form/text-box.component';
import { Row } from '../../../../shared/components/layout.component';
import { useFormatters } from '../../../../shared/formatters';
import { radii, spacing, typography } from '../../../../shared/theme';
import { getAmountErrorMessage, type ExpenseFormControl } from './expense-form.schema';

const THOUSAND = 1000;

/** These can be the start of a valid amount ("150.0"), so their messages wait for Save. */
const INCOMPLETE_INPUT_REASONS: readonly AmountErrorReason[] = [
  'empty',
  'fraction',
  'invalid_grouping',
];

/** People say "150" for 150,000 ₫. The hint offers that amount; it is never assumed. */
function AmountPreview({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Row isWrapping>
      <AppText variant="bodyStrong" color="secondary">
        {formatMoney(amount)}
      </AppText>
      {amount < THOUSAND && (
        <AppText color="warning">
          {t('expenses.form.smallAmountHint', { amount: formatMoney(amount * THOUSAND) })}
        </AppText>
      )}
    </Row>
  );
}

export function AmountField({ control }: { control: ExpenseFormControl }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const result = parseVndAmount(value);
  const errorMessage =
    !result.isValid && !INCOMPLETE_INPUT_REASONS.includes(result.reason)
      ? getAmountErrorMessage(t, result.reason)
      : error?.message;

  function appendZeros(): void {
    if (result.isValid) onChange(`${result.amount}000`);
  }

  return (
    <Field label={t('expenses.form.amount')} errorMessage={errorMessage}>
      <TextBox
        inputRef={ref}
        accessibilityLabel={t('expenses.form.amount')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={errorMessage !== undefined}
        inputMode="numeric"
        autoComplete="off"
        placeholder="0"
        style={styles.input}
        trailing={
          <Button
            label="000"
            accessibilityLabel={t('expenses.form.addZeros')}
            variant="soft"
            onPress={appendZeros}
            style={styles.zerosKey}
          />
        }
      />
      {result.isValid && <AmountPreview amount={result.amount} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontSize: typography.brand.fontSize,
    fontWeight: typography.brand.fontWeight,
  },
  zerosKey: { minHeight: 50, paddingHorizontal: spacing.lg, borderRadius: radii.notice },
});
