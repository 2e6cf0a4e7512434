import { EXPENSE_TYPES, type ExpenseType } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../shared/components/app-text.component';
import { Field } from '../../../../shared/components/form/field.component';
import { Icon } from '../../../../shared/components/icon.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { colors, radii, spacing } from '../../../../shared/theme';
import { EXPENSE_TYPE_ICONS } from '../../expense-type-icons';
import type { ExpenseFormControl } from './expense-form.schema';

/** With larger system text, a label no longer fits a quarter of a small screen. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.3;

interface TypeTileProps {
  type: ExpenseType;
  isSelected: boolean;
  onPress: () => void;
}

function TypeTile({ type, isSelected, onPress }: TypeTileProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.expenseType.${type}`);
  const icon = EXPENSE_TYPE_ICONS[type];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={isSelected ? 'inverse' : 'secondary'}
      />
      <AppText variant="detailStrong" color={isSelected ? 'inverse' : 'secondary'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface TypeFieldProps {
  control: ExpenseFormControl;
  onSelect: () => void;
}

export function TypeField({ control, onSelect }: TypeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'type' });
  const width = fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';

  function selectType(type: ExpenseType): void {
    field.onChange(type);
    onSelect();
  }

  return (
    <Field label={t('expenses.form.type')} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('expenses.form.type')} style={styles.grid}>
        {EXPENSE_TYPES.map(type => (
          <View key={type} style={[styles.cell, { width }]}>
            <TypeTile
              type={type}
              isSelected={type === field.value}
              onPress={() => selectType(type)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.chipBorder,
  },
  selectedTile: { backgroundColor: colors.primary, borderColor: colors.primary },
});
