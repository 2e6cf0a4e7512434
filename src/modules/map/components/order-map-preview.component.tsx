import { listStops, type Order } from '@kilopost/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../shared/components/icon.component';
import { Touchable } from '../../../shared/components/touchable.component';
import { colors, radii, spacing } from '../../../shared/theme';
import { buildCheckInFeatures, buildStopFeatures } from '../map-features';
import { fitRegion } from '../map-geometry';
import { BaseMap } from './base-map.component';

interface OrderMapPreviewProps {
  order: Order;
  onPress: () => void;
}

/** Takes no gestures, so it can be part of a scroll view. */
export function OrderMapPreview({ order, onPress }: OrderMapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const cameraBounds = useMemo(() => fitRegion(listStops(order)), [order]);
  return (
    <Touchable aria-label={t('map.openMap')} onPress={() => onPress()} style={styles.card}>
      <View style={styles.map}>
        <BaseMap
          cameraBounds={cameraBounds}
          features={[...buildStopFeatures(order, t), ...buildCheckInFeatures(order, t)]}
        />
      </View>
      <View style={styles.expandIcon}>
        <IconCircle name="expand-outline" size={32} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 184,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  map: { flex: 1, pointerEvents: 'none' },
  expandIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
