import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Rect } from 'react-native-svg';

import { artworkColors, lightTheme } from '@/constants/theme';

import type { StopKind } from '../StopSymbol';
import { useTheme } from '../theme';

interface CenterPinProps {
  kind: StopKind;
  isRaised: boolean;
}

/** A pin whose tip is at the centre of its own box. Its head matches the marker images. */
export function CenterPin({ kind, isRaised }: CenterPinProps): ReactElement {
  const { colors } = useTheme();
  const isPickup = kind === 'pickup';
  const headColor = isPickup ? lightTheme.colors.success : lightTheme.mapColors.route;

  return (
    <Svg width={40} height={128} viewBox="-20 -64 40 128">
      <Ellipse rx={7} ry={3} fill={colors.text} opacity={0.3} />
      <G transform={`translate(0 ${isRaised ? -10 : 0})`}>
        <Rect x={-1.5} y={-22} width={3} height={22} rx={1.5} fill={colors.text} />
        <Rect
          x={-15}
          y={-50}
          width={30}
          height={30}
          rx={isPickup ? 15 : 8}
          fill={headColor}
          stroke={artworkColors.white}
          strokeWidth={3}
        />
        <Circle cy={-35} r={4.5} fill={artworkColors.white} />
      </G>
    </Svg>
  );
}
