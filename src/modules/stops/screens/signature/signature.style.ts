import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.lg, paddingTop: 0 },
  // The fields shrink and scroll when a message or a large font needs room; the pad never does.
  fields: { flexGrow: 0, flexShrink: 1 },
  fieldsContent: { gap: spacing.md, paddingTop: spacing.lg },
});
