import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type ImageResizeMode } from 'react-native';
import { useDeviceServices } from '../../../core/device-services.context';
import { useApiClient } from '../../../core/session.context';
import { colors, spacing, tones } from '../../theme';
import { AppText } from '../app-text.component';
import { Button } from '../button.component';
import { Icon } from '../icon.component';
import { Column } from '../layout.component';

interface ServerImageProps {
  remoteUrl: string | null;
  size: 'thumbnail' | 'full';
  resizeMode: ImageResizeMode;
}

type LoadStatus = 'loading' | 'reloading' | 'loaded' | 'failed';

/** Downloads an image with the session's access token, and fills its parent. */
export function ServerImage({ remoteUrl, size, resizeMode }: ServerImageProps): ReactElement {
  const { t } = useTranslation();
  const { apiBaseUrl, RemoteImage } = useDeviceServices();
  const apiClient = useApiClient();
  const [accessToken, setAccessToken] = useState(apiClient.getAccessToken);
  const [status, setStatus] = useState<LoadStatus>('loading');

  // An image error carries no HTTP status, so the first one is treated as an expired token.
  async function handleError(): Promise<void> {
    const nextToken =
      status === 'loading'
        ? await apiClient.refreshAccessToken(accessToken).catch(() => accessToken)
        : accessToken;
    setAccessToken(nextToken);
    setStatus(nextToken === accessToken ? 'failed' : 'reloading');
  }

  if (remoteUrl === null || status === 'failed') {
    return (
      <Column gap="sm" style={styles.placeholder}>
        <Icon name="cloud-offline-outline" size={24} />
        {size === 'full' && (
          <AppText color="secondary" align="center">
            {t('media.loadFailed')}
          </AppText>
        )}
        {size === 'full' && remoteUrl !== null && (
          <Button
            label={t('common.retry')}
            variant="outline"
            isCompact
            onPress={() => setStatus('loading')}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      {status !== 'loaded' && (
        <Column style={styles.placeholder}>
          {size === 'full' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="image-outline" size={24} />
          )}
        </Column>
      )}
      <RemoteImage
        key={accessToken}
        uri={`${apiBaseUrl}${remoteUrl}${size === 'thumbnail' ? '?size=thumbnail' : ''}`}
        headers={{ Authorization: `Bearer ${accessToken}` }}
        resizeMode={resizeMode}
        style={styles.image}
        onLoad={() => setStatus('loaded')}
        onError={handleError}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: tones.neutral.surface,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
