import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

const TAB_BAR_HEIGHT = 64;

/** Returns the `screenOptions` of a bottom tab navigator. */
export function useTabScreenOptions(): BottomTabNavigationOptions {
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs, elevation: 0 },
    tabBarLabel: ({ focused, children }) => (
      <Text
        variant="captionStrong"
        tone={focused ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {children}
      </Text>
    ),
  };
}

/** Returns the `tabBarIcon` option of one tab. */
export function createTabIcon(name: IconName): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ color }) {
    return <Icon name={name} size={24} color={color} />;
  };
}
