import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { Icon } from '../../../shared/components/icon.component';
import type { StopMarkerProps } from '../../../shared/components/orders/timeline.component';
import { colors, radii, sizes } from '../../../shared/theme';

export const PROGRESS_COLORS: Record<StopMarkerProps['progress'], string> = {
  completed: colors.success,
  current: colors.primary,
  upcoming: colors.neutral,
};

/** `color` is #RRGGBB. */
export function toTranslucent(color: string): string {
  return `${color}1F`;
}

interface StopPinProps extends StopMarkerProps {
  isSelected: boolean;
  isFlagged?: boolean;
}

export function StopPin({
  stopNumber,
  progress,
  isSelected,
  isFlagged,
}: StopPinProps): ReactElement {
  return (
    <View collapsable={false} style={styles.frame}>
      <View
        style={[
          styles.disc,
          isSelected ? styles.large : styles.medium,
          { backgroundColor: PROGRESS_COLORS[progress] },
        ]}
      >
        <AppText
          variant={isSelected ? 'header' : 'bodyStrong'}
          color="inverse"
          allowFontScaling={false}
        >
          {stopNumber}
        </AppText>
      </View>
      {progress === 'completed' && (
        <View style={[styles.disc, styles.small, styles.completedBadge]}>
          <Icon name="checkmark-sharp" size={11} color="inverse" />
        </View>
      )}
      {isFlagged && (
        <View style={[styles.disc, styles.small, styles.flagBadge]}>
          <Icon name="alert-sharp" size={11} color="inverse" />
        </View>
      )}
    </View>
  );
}

/** Marks an exact point: a check-in, the driver or a picked position. */
export function PointPin({ color, hasHalo }: { color: string; hasHalo?: boolean }): ReactElement {
  return (
    <View
      collapsable={false}
      style={[styles.frame, hasHalo && { backgroundColor: toTranslucent(color) }]}
    >
      <View style={[styles.disc, styles.small, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  small: { width: 18, height: 18 },
  medium: { width: 32, height: 32 },
  large: { width: 44, height: 44 },
  completedBadge: { position: 'absolute', right: 1, bottom: 1, backgroundColor: colors.success },
  flagBadge: { position: 'absolute', right: 1, top: 1, backgroundColor: colors.warning },
});
