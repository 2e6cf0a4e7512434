import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  // As high as its badge, so that the content below does not move when a sync ends.
  dateRow: { minHeight: 24 },
});
