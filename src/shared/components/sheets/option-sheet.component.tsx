import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../app-text.component';
import { Icon, type IconName } from '../icon.component';
import { Column } from '../layout.component';
import { Touchable } from '../touchable.component';
import { Sheet, type SheetProps } from './sheet.component';

export interface SheetOption {
  label: string;
  detail?: string | null;
  icon?: IconName;
  /** Set on every option of a single choice; omitted in a menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

export function OptionRow({
  label,
  detail,
  icon,
  isSelected,
  isDestructive,
  onSelect,
}: SheetOption): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={styles.option}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'secondary'} />}
      <Column isFlexible>
        <AppText
          variant={isSelected ? 'rowTitle' : 'input'}
          color={isDestructive ? 'danger' : 'text'}
        >
          {label}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Touchable>
  );
}

/** A menu or a single choice. Selecting an option closes the sheet. */
export function OptionSheet({
  title,
  onClose,
  options,
}: SheetProps & { options: SheetOption[] }): ReactElement {
  function selectOption(option: SheetOption): void {
    onClose();
    option.onSelect();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map(option => (
          <OptionRow key={option.label} {...option} onSelect={() => selectOption(option)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
});
