import type { Photo, Signature } from '@kilopost/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDeviceServices } from '../../../core/device-services.context';
import { getMediaFilePath } from '../../../core/media-files';
import { useUser } from '../../../core/session.context';
import { colors } from '../../theme';
import { ServerImage } from './server-image.component';

export type Media = Photo | Signature;

export function isSignature(media: Media): media is Signature {
  return 'signedAt' in media;
}

export function useMediaTitle(media: Media): string {
  const { t } = useTranslation();
  return isSignature(media) ? t('media.signature') : t(`common.photoCategory.${media.category}`);
}

interface MediaImageProps {
  media: Media;
  /** A thumbnail is downloaded small, and a photo thumbnail is cropped to its frame. */
  size: 'thumbnail' | 'full';
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows the file on this phone if there is one, so that it works offline, and else the server's. */
export function MediaImage({ media, size, style }: MediaImageProps): ReactElement {
  const { fileStorage } = useDeviceServices();
  const title = useMediaTitle(media);
  const filePath = getMediaFilePath(useUser().id, media.id, isSignature(media) ? 'png' : 'jpeg');
  const [lookup, setLookup] = useState<{ filePath: string; hasFile: boolean }>();

  useEffect(() => {
    void fileStorage.hasFile(filePath).then(hasFile => setLookup({ filePath, hasFile }));
  }, [fileStorage, filePath]);

  const isLookupDone = lookup?.filePath === filePath;
  const resizeMode = size === 'thumbnail' && !isSignature(media) ? 'cover' : 'contain';
  return (
    <View
      role="img"
      aria-label={title}
      style={[styles.frame, style, isSignature(media) && styles.signature]}
    >
      {isLookupDone && lookup.hasFile && (
        <Image
          source={{ uri: fileStorage.getFileUri(filePath) }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLookupDone && !lookup.hasFile && (
        <ServerImage
          key={media.remoteUrl}
          remoteUrl={media.remoteUrl}
          size={size}
          resizeMode={resizeMode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // A signature PNG may be transparent.
  signature: { backgroundColor: colors.card },
});
