import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  // The last card scrolls clear of the floating button.
  list: { paddingTop: spacing.md, paddingBottom: sizes.control + 2 * spacing.lg },
  newOrderButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
