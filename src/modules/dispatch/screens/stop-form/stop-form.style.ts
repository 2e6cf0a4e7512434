import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  numberFields: { alignItems: 'flex-start' },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switch: { pointerEvents: 'none' },
});
