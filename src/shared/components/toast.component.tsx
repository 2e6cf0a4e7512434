import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, FLOATING_SHADOW, radii, sizes, spacing } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';

/** Clears a screen's main action, and so also the tab bar. */
const BOTTOM_OFFSET = sizes.control + 3 * spacing.md;
const VISIBILITY_TIME_MS = { success: 2500, error: 5000 };

function renderToast(icon: IconName, backgroundColor: string, message?: string): ReactElement {
  return (
    <Row style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color="inverse" />
      <AppText variant="bodyStrong" color="inverse">
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('checkmark-circle', colors.text, text1),
  error: ({ text1 }) => renderToast('alert-circle', colors.danger, text1),
};

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIME_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
