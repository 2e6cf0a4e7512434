import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text.component';
import { IconButton } from '../../../shared/components/button.component';
import { Icon, type IconName } from '../../../shared/components/icon.component';
import { Divider, Row } from '../../../shared/components/layout.component';
import { Touchable } from '../../../shared/components/touchable.component';
import { useFormatters } from '../../../shared/formatters';
import { colors, FLOATING_SHADOW, radii, spacing } from '../../../shared/theme';
import type { MapScale } from '../map-geometry';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

export function MapButton({
  icon,
  label,
  onPress,
  isLoading = false,
}: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.floating, styles.centered]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
    </Touchable>
  );
}

export function ZoomButtons({ onZoom }: { onZoom: (zoomStep: number) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.floating}>
      <IconButton
        icon="add"
        color="primary"
        accessibilityLabel={t('map.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <Divider />
      <IconButton
        icon="remove"
        color="primary"
        accessibilityLabel={t('map.zoomOut')}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}

/** A remark on what the map shows. */
export function MapCaption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="xs" style={styles.caption}>
      <Icon name={icon} size={14} color="secondary" />
      <AppText variant="badge" color="secondary">
        {text}
      </AppText>
    </Row>
  );
}

export function ScaleBar({ distanceM, widthPx }: MapScale): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  // A scale is a round number, so it has no use for the decimal of formatDistance.
  const distance =
    distanceM < 1000
      ? formatDistance(distanceM)
      : t('map.scaleKilometres', { value: distanceM / 1000 });
  return (
    <View accessible role="img" aria-label={t('map.scale', { distance })} style={styles.scale}>
      <AppText variant="badge" style={styles.scaleText}>
        {distance}
      </AppText>
      <View style={[styles.scaleLine, { width: widthPx }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: radii.pill, backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
  centered: { alignItems: 'center', justifyContent: 'center' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  scaleText: { flexShrink: 0 },
  scaleLine: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
