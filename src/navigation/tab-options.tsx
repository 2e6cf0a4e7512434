import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../shared/components/icon.component';
import { colors, spacing, typography } from '../shared/theme';

const TAB_BAR_HEIGHT = 60;
const MAX_BADGE_COUNT = 99;

type TabIconName = 'file-tray' | 'navigate' | 'checkmark-done' | 'albums' | 'receipt' | 'person';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: typography.badge,
    tabBarBadgeStyle: {
      backgroundColor: colors.danger,
      fontSize: typography.badge.fontSize,
      fontWeight: typography.badge.fontWeight,
    },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs, elevation: 0 },
  };
}

export function createTabOptions(
  label: string,
  icon: TabIconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    title: label,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${label}, ${badgeCount}` : label,
    tabBarBadge: badgeCount > 0 ? badge : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'muted'}
      />
    ),
  };
}
