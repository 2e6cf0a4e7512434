import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  distanceCard: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
  // Two lines, so that the message below the field is visible on a 640 dp phone.
  note: { minHeight: 68 },
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
