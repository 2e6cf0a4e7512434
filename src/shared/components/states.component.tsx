import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode } from '../../core/api-error';
import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './app-text.component';
import { Button } from './button.component';
import { Card } from './card.component';
import { IconCircle, type IconName } from './icon.component';
import { Column } from './layout.component';
import { Notice } from './notice.component';

const SKELETON_CARD_KEYS = [1, 2, 3];
const SKELETON_LINE_WIDTHS = ['40%', '85%', '70%', '55%'] as const;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What happens next, or what the user can do. */
  message: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" style={styles.emptyState}>
      <IconCircle name={icon} tone={tone} size={72} />
      <AppText role="heading" variant="header" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

/** Replaces content that could not be loaded. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const errorCode = getErrorCode(error);
  const isOffline = errorCode === 'network_unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? t('errors.network_unreachable') : t('common.loadFailed')}
      message={isOffline ? t('common.connectionNeeded') : t(`errors.${errorCode}`)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="outline"
        isCompact
        onPress={onRetry}
      />
    </EmptyState>
  );
}

/** Says why a save failed. Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" message={t(`errors.${getErrorCode(error)}`)} /> : null;
}

export function LoadingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_CARD_KEYS.map(key => (
        <Card key={key}>
          {SKELETON_LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyState: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  title: { marginTop: spacing.sm },
  actions: { minWidth: 200, marginTop: spacing.md },
  skeletonLine: {
    height: 16,
    borderRadius: radii.thumbnail,
    backgroundColor: tones.neutral.surface,
  },
});
