import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from './theme';
import { getForegroundColor, type ForegroundTone } from './tones';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the parent control carries the label. */
export function Icon({ name, size = 22, tone = 'neutral', color }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={color ?? getForegroundColor(colors, tone)} />;
}
