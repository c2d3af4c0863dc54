import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { getSurfaceColor, type StatusTone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
}

/** A decorative icon on a soft rounded square. */
export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = getSurfaceColor(colors, tone);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
