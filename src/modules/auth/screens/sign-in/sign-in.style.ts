import { StyleSheet } from 'react-native';
import { spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  brand: { alignItems: 'center', marginBottom: spacing.md },
  appName: { marginTop: spacing.lg },
  forgotPassword: { alignSelf: 'flex-end' },
});
