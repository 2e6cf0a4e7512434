import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  // An edit made during a save would be lost when the editor closes.
  locked: { pointerEvents: 'none' },
  cargoNote: { minHeight: 68 },
  fieldRow: { alignItems: 'flex-start', marginBottom: spacing.xs },
  selectField: { flexGrow: 1, flexShrink: 1 },
  invalidLeg: { borderColor: colors.danger },
  legMenu: { marginVertical: -spacing.md, marginRight: -spacing.md },
  stopRow: { alignItems: 'flex-start', marginBottom: -spacing.sm },
  stopSummary: { flex: 1, paddingBottom: spacing.sm },
  stopMenu: { marginTop: -spacing.xs, marginRight: -spacing.md },
});
