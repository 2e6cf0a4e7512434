import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './app-text.component';
import { IconButton } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Column } from './layout.component';
import { Touchable } from './touchable.component';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string | null;
  icon?: IconName;
  onPress?: () => void;
  onDismiss?: () => void;
  /** A text Button at the right edge. */
  action?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
  onDismiss,
  action,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column isFlexible>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText color={tone}>{message}</AppText> : null}
      </Column>
    </>
  );

  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: tones[tone].surface, borderColor: tones[tone].border },
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!onDismiss && <Icon name="chevron-forward" size={18} color={tone} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
      {onDismiss && (
        <IconButton
          icon="close"
          color={tone}
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.notice,
    borderWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  action: { marginRight: spacing.sm },
});
