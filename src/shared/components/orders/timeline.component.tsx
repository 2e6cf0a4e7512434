import { findCurrentStop, listStops, type Order, type Stop } from '@kilopost/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme';
import { AppText } from '../app-text.component';
import { Icon } from '../icon.component';
import { Column } from '../layout.component';

const MARKER_COLORS = {
  completed: colors.success,
  current: colors.primary,
  upcoming: tones.neutral.surface,
};

export interface StopMarkerProps {
  /** Position within the whole order, from 1. */
  stopNumber: number;
  progress: keyof typeof MARKER_COLORS;
}

export function getStopMarker(order: Order, stop: Stop): StopMarkerProps {
  const stopNumber = listStops(order).findIndex(({ id }) => id === stop.id) + 1;
  if (stop.status === 'completed') return { stopNumber, progress: 'completed' };
  return { stopNumber, progress: findCurrentStop(order)?.id === stop.id ? 'current' : 'upcoming' };
}

function StopMarker({ stopNumber, progress }: StopMarkerProps): ReactElement {
  return (
    <View style={[styles.marker, { backgroundColor: MARKER_COLORS[progress] }]}>
      {progress === 'completed' ? (
        <Icon name="checkmark" size={17} color="inverse" />
      ) : (
        <AppText
          variant="detailStrong"
          color={progress === 'current' ? 'inverse' : 'secondary'}
          allowFontScaling={false}
        >
          {stopNumber}
        </AppText>
      )}
    </View>
  );
}

interface TimelineItemProps extends StopMarkerProps {
  isLast: boolean;
  children: ReactNode;
}

/** A numbered stop joined to the next by a line. Siblings must have no gap between them. */
export function TimelineItem({
  isLast,
  children,
  ...markerProps
}: TimelineItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <View style={styles.markerColumn}>
        <StopMarker {...markerProps} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="sm" isFlexible style={!isLast && styles.spacedContent}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  item: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spacedContent: { paddingBottom: spacing.lg },
});
