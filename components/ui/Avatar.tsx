import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

/** A photo over the initials of `name`. Hidden from screen readers, since the name is shown beside it. */
export function Avatar({ name, photoUri, size = 48 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initials = getInitials(name);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initials ? (
        <Text
          variant="heading"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} tone="accent" />
      )}
      {photoUri ? <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
}));
