import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import type { ScreenProps } from '../../../../core/route-params';
import { AppText } from '../../../../shared/components/app-text.component';
import { DarkScreen } from '../../../../shared/components/dark-screen.component';
import { Icon, type IconName } from '../../../../shared/components/icon.component';
import { Column, Row } from '../../../../shared/components/layout.component';
import {
  isSignature,
  MediaImage,
  useMediaTitle,
  type Media,
} from '../../../../shared/components/media/media-image.component';
import { formatCoordinates, useFormatters } from '../../../../shared/formatters';
import { spacing } from '../../../../shared/theme';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={17} color="darkMuted" />
      <AppText color="darkMuted">{text}</AppText>
    </Row>
  );
}

function MediaDetails({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime, formatNumber } = useFormatters();

  if (isSignature(media)) {
    return (
      <>
        <AppText variant="rowTitle" color="inverse">
          {media.recipientName}
        </AppText>
        <DetailLine icon="time-outline" text={formatDayAndTime(media.signedAt)} />
        {media.quantity !== null && (
          <DetailLine
            icon="cube-outline"
            text={t('media.quantity', { quantity: formatNumber(media.quantity) })}
          />
        )}
      </>
    );
  }

  const { caption, takenAt, lat, lng } = media;
  return (
    <>
      {caption !== null && (
        <AppText variant="rowTitle" color="inverse">
          {caption}
        </AppText>
      )}
      <DetailLine icon="time-outline" text={formatDayAndTime(takenAt)} />
      <DetailLine
        icon="location-outline"
        text={
          lat !== null && lng !== null ? formatCoordinates({ lat, lng }) : t('media.noPosition')
        }
      />
    </>
  );
}

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { media } = route.params;
  const title = useMediaTitle(media);
  const [{ width, height }, setViewportSize] = useState({ width: 0, height: 0 });

  return (
    <DarkScreen title={title} onClose={navigation.goBack}>
      <View style={styles.viewport} onLayout={event => setViewportSize(event.nativeEvent.layout)}>
        <ResumableZoom>
          <MediaImage media={media} size="full" style={{ width, height }} />
        </ResumableZoom>
      </View>
      <Column gap="xs" style={styles.details}>
        <MediaDetails media={media} />
      </Column>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  details: { padding: spacing.lg },
});
