import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  addPhoto: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  signature: { width: sizes.thumbnail * 2 + spacing.sm },
});
