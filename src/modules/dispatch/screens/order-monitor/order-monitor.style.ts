import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
  stopHeading: { alignItems: 'flex-start' },
  mapButton: { marginTop: -spacing.sm, marginRight: -spacing.md },
  signature: { width: 96 },
});
