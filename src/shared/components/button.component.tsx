import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones, type ColorName } from '../theme';
import { AppText } from './app-text.component';
import { Icon, type IconName } from './icon.component';
import { Touchable } from './touchable.component';

const VARIANTS = {
  primary: { color: 'inverse', style: { backgroundColor: colors.primary } },
  outline: {
    color: 'primary',
    style: { backgroundColor: colors.card, borderColor: colors.primary },
  },
  soft: { color: 'primary', style: { backgroundColor: tones.primary.surface } },
  dashed: { color: 'primary', style: { borderColor: colors.primary, borderStyle: 'dashed' } },
  text: { color: 'primary', style: { paddingHorizontal: spacing.xs } },
  danger: { color: 'inverse', style: { backgroundColor: colors.danger } },
  dangerOutline: {
    color: 'danger',
    style: { backgroundColor: colors.card, borderColor: colors.danger },
  },
  dangerText: { color: 'danger', style: { paddingHorizontal: spacing.xs } },
  dark: { color: 'inverse', style: { backgroundColor: colors.darkSurface } },
  neutral: { color: 'secondary', style: { backgroundColor: tones.neutral.surface } },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For a button inside content, as opposed to a screen's main action. */
  isCompact?: boolean;
  /** Shares the width of a Row equally with its siblings. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isFlexible = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { color, style: variantStyle } = VARIANTS[isDisabled ? 'neutral' : variant];
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.main,
        isFlexible && styles.flexible,
        variantStyle,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={color} align="center">
        {label}
      </AppText>
      {trailingIcon && !isLoading && <Icon name={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  main: { minHeight: sizes.control },
  flexible: { flex: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
