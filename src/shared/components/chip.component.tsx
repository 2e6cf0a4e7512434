import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';
import { Touchable } from './touchable.component';

const PALETTES = {
  light: {
    selected: { color: 'inverse', backgroundColor: colors.primary, borderColor: colors.primary },
    unselected: {
      color: 'secondary',
      backgroundColor: colors.card,
      borderColor: colors.chipBorder,
    },
  },
  dark: {
    selected: { color: 'text', backgroundColor: colors.card, borderColor: colors.card },
    unselected: {
      color: 'inverse',
      backgroundColor: colors.darkSurface,
      borderColor: colors.darkSurface,
    },
  },
} as const;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** The chip opens a picker instead of being one choice of a group. */
  isDropdown?: boolean;
  appearance?: keyof typeof PALETTES;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  isDropdown,
  appearance = 'light',
}: ChipProps): ReactElement {
  const { color, ...pillColors } = PALETTES[appearance][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      role={isDropdown ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isDropdown ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="xs" justify="center" style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="bodyStrong" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {isDropdown && <Icon name="chevron-down" size={15} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Scrolls sideways, out to the edges of a parent that has the screen gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center' },
  pill: {
    minHeight: 40,
    maxWidth: 240,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
