import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { AppText } from './app-text.component';
import { IconButton } from './button.component';
import { Column, Row } from './layout.component';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `back` on a pushed screen, `close` on a form, `none` on a tab. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  badge?: ReactNode;
  /** IconButtons. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  badge,
  actions,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.content}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'arrow-back' : 'close'}
            accessibilityLabel={t(`common.${leading}`)}
            onPress={onLeadingPress ?? navigation.goBack}
            style={styles.leading}
          />
        )}
        <Column isFlexible>
          <AppText
            role="heading"
            variant={leading === 'none' ? 'title' : 'header'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {badge}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  content: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  leading: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
