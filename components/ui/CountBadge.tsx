import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';

const MAX_COUNT = 9;

/** Hidden from screen readers: the parent control carries the count in its label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={[useStyles().badge, style]}>
      <Text variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
}));
