import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Icon } from '../icon.component';
import { Touchable } from '../touchable.component';
import { MediaImage, useMediaTitle, type Media } from './media-image.component';

interface MediaThumbnailProps {
  media: Media;
  /** Shows the whole picture at full resolution; `style` then sets its height. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A picture that opens the full-screen viewer. */
export function MediaThumbnail({
  media,
  isLarge = false,
  style,
}: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useMediaTitle(media);

  return (
    <View style={[styles.frame, isLarge ? styles.large : styles.small, style]}>
      <MediaImage
        media={media}
        size={isLarge ? 'full' : 'thumbnail'}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={t('media.open', { title })}
        onPress={() => navigation.navigate('MediaViewer', { media })}
        style={StyleSheet.absoluteFill}
      >
        {isLarge && (
          <View style={styles.zoomIcon}>
            <Icon name="expand-outline" color="inverse" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tones.neutral.surface,
  },
  small: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.thumbnail },
  large: { borderRadius: radii.card },
  zoomIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.darkOverlay,
  },
});
