import type { Photo } from '@kilopost/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../../shared/components/icon.component';
import { MediaThumbnail } from '../../../../shared/components/media/media-thumbnail.component';
import { Touchable } from '../../../../shared/components/touchable.component';
import { colors, radii, spacing } from '../../../../shared/theme';

/** How far the delete button reaches beyond its thumbnail. */
const DELETE_BUTTON_OVERHANG = 20;

interface PhotoStripProps {
  photos: Photo[];
  onDelete: (photo: Photo) => void;
}

export function PhotoStrip({ photos, onDelete }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.item}>
          <MediaThumbnail media={photo} />
          <Touchable
            aria-label={t('stops.photos.deleteNumbered', { photoNumber: index + 1 })}
            onPress={() => onDelete(photo)}
            style={styles.deleteButton}
          >
            <View style={styles.deleteIcon}>
              <Icon name="close" size={18} color="inverse" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: -spacing.md, marginHorizontal: -spacing.lg },
  stripContent: { paddingHorizontal: spacing.lg },
  item: { paddingTop: DELETE_BUTTON_OVERHANG, paddingRight: DELETE_BUTTON_OVERHANG },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  deleteIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.danger },
});
