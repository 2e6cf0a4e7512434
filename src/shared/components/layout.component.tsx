import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  justify?: 'center' | 'space-between' | 'flex-end';
  isWrapping?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  justify,
  isWrapping,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, { justifyContent: justify }, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
