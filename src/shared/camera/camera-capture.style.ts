import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

const SHUTTER_SIZE = 80;

export const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: colors.darkSurface,
  },
  reviewImage: { ...StyleSheet.absoluteFill, backgroundColor: colors.darkBackground },
  stamp: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.darkBackground,
  },
  shutterSide: { flex: 1, alignItems: 'flex-end' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.inverse,
  },
  disabledShutter: { opacity: 0.4 },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
});
