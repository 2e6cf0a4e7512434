import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  // The warning surface is too pale to outline a borderless badge on a white card.
  const backgroundColor = tone === 'warning' ? colors.warningBadge : tones[tone].surface;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="badge" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

export function NotSyncedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('common.notSynced')} tone="warning" icon="cloud-upload-outline" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
