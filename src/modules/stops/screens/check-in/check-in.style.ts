import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  distanceCard: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
});
