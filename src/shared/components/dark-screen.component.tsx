import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { IconButton } from './button.component';
import { Row } from './layout.component';

interface DarkScreenProps {
  title: string;
  onClose: () => void;
  /** One IconButton at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The black, full-screen frame of the camera and the picture viewer. */
export function DarkScreen({ title, onClose, action, children }: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row justify="space-between" style={styles.header}>
        <IconButton
          icon="close"
          color="inverse"
          accessibilityLabel={t('common.close')}
          onPress={onClose}
        />
        <AppText role="heading" variant="header" color="inverse" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.darkBackground },
  header: { minHeight: 60, paddingHorizontal: spacing.xs },
  action: { width: sizes.touchTarget },
});
