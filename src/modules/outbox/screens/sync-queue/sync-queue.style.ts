import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../../shared/theme';

/** Thumbnails and icons have one size, so that the titles line up. */
export const LEADING_SIZE = sizes.control;

export const styles = StyleSheet.create({
  itemRow: { alignItems: 'flex-start' },
  thumbnail: { width: LEADING_SIZE, height: LEADING_SIZE },
  discardButton: { margin: -spacing.md },
});
