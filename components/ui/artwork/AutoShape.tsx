import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { artworkColors as colors } from '@/constants/theme';

import { Stroke } from './Stroke';
import { Wheel } from './Wheel';

export function AutoShape(): ReactElement {
  return (
    <G>
      {/* Cabin, seats and handlebar */}
      <Path d="M30 17H85L92 40V59H30Z" fill={colors.tintedGlass} />
      <Path d="M33 30Q38 29 39 34L41 45H50Q53 45 53 48V51H33Z" fill={colors.ink} />
      <Path d="M63 33Q68 32 68 37L69 46H75Q78 46 78 49V58H63Z" fill={colors.ink} />
      <Stroke d="M90 43L85 36H80" color={colors.chrome} width={2} />
      {/* Windscreen */}
      <Path d="M84 18H91L100 40H91Z" fill={colors.glass} />
      <Stroke d="M84 18L91 40M91.5 18L100 40" color={colors.yellowShade} width={2} />
      {/* Front wheel and mudguard */}
      <Wheel centerX={100} radius={9.5} />
      <Stroke d="M96 52L100 63.5" color={colors.steel} width={2.6} />
      {/* Body */}
      <Path
        d="M13 41H37Q41 41 42 45L44 53Q45 57 49 57H58V41H64V57H82Q87 57 88 51L89 39H100Q105 44 104 52Q92 52 88 64H17Q12 64 12 58Z"
        fill={colors.green}
      />
      <Path d="M12 58H90.5L88 64H17Q12 64 12 58Z" fill={colors.greenShade} />
      <Path
        d="M88 62Q89 50.5 100 50.5Q108 50.5 111.5 57Q105 54.5 100 55.5Q93 56.5 91 62Z"
        fill={colors.yellow}
      />
      <Stroke d="M14 46H41M90 45H99" color={colors.yellow} width={1.6} />
      {/* Canopy */}
      <Path
        d="M13 42L15 22Q16.5 8 31 7.5L74 7Q88 7 93 16Q94 19 91 19H38Q33 19 33 24V42Z"
        fill={colors.yellow}
      />
      <Path
        d="M30 42V24Q30 16 38 16H93Q94 19 91 19H63V41H59V19H38Q33 19 33 24V42Z"
        fill={colors.yellowShade}
      />
      <Stroke d="M24 12.5Q28 11 34 11H66" color={colors.headlight} width={1.6} />
      <Rect x={19} y={22} width={7.5} height={13} rx={3.5} fill={colors.tintedGlass} />
      {/* Lamps and rear wheel */}
      <Ellipse
        cx={103}
        cy={45}
        rx={2.4}
        ry={3.4}
        fill={colors.headlight}
        stroke={colors.steel}
        strokeWidth={0.8}
      />
      <Rect x={11} y={48} width={3.5} height={7} rx={1.5} fill={colors.red} />
      <Path d="M17 64A12 12.5 0 0 1 41 64Z" fill={colors.ink} />
      <Wheel centerX={29} radius={9.5} />
    </G>
  );
}
