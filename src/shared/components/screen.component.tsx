import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

/** Keeps the hint or error below the focused field above the keyboard too. */
const FIELD_MESSAGE_HEIGHT = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False leaves the footer behind the keyboard. */
  isFooterSticky?: boolean;
  /** False for content that scrolls itself or must not move; it then has no gutter either. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isFooterSticky = true,
  isScrollable = true,
  isTab = false,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: footer || isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

/** The gutter and spacing of screen content. Pass it to a list as `contentContainerStyle`. */
export const screenContentStyle: ViewStyle = styles.content;
