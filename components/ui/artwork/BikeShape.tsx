import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { artworkColors as colors } from '@/constants/theme';

import { Stroke } from './Stroke';
import { Wheel } from './Wheel';

export function BikeShape(): ReactElement {
  return (
    <G>
      <Wheel centerX={26} radius={16} rimRatio={0.7} />
      <Wheel centerX={95} radius={16} rimRatio={0.7} />
      {/* Frame, suspension and engine */}
      <Stroke d="M26 57L50 55L44 40M81 31L71 56" color={colors.graphite} width={4} />
      <Stroke d="M29 55L35 39" color={colors.yellow} width={3} />
      <Path d="M48 42H73L72 54Q71 61 64 61H53Q47 61 47 55Z" fill={colors.graphite} />
      <Stroke d="M62 45.5H71M62 48.5H70.5M64 51.5H70" color={colors.chrome} width={1.3} />
      <Circle cx={56} cy={55} r={4.5} fill={colors.steel} />
      {/* Exhaust */}
      <Stroke d="M72 50Q76 63 64 63H46" color={colors.steel} width={2.4} />
      <Stroke d="M46 62.5L21 58" color={colors.steel} width={5.4} />
      <Stroke d="M45 61.3L22 57.2" color={colors.white} width={1.4} />
      {/* Tail, tank and seat */}
      <Stroke d="M15 37L8 46" color={colors.graphite} width={2.6} />
      <Path d="M11 31L56 36L59 43L53 49H46Q40 41 30 39.5L14 36.5Z" fill={colors.orangeShade} />
      <Path d="M11 31L56 36V41Q34 38 13 34.5Z" fill={colors.orange} />
      <Path d="M52 35Q58 24 69 24.5Q78 25 82 31L77 41Q75 43.5 70 43.5H57Z" fill={colors.orange} />
      <Path d="M55.5 40Q70 40 80 35L77 41Q75 43.5 70 43.5H57Z" fill={colors.orangeShade} />
      <Stroke d="M61 31Q66 27.5 73 29" color={colors.white} width={1.6} />
      <Path
        d="M15 28.5Q16 26 20 26.5L33 28Q42 32 54 30.5Q57 33 54 36.5Q40 37 15 31.5Z"
        fill={colors.graphite}
      />
      <Stroke d="M10.5 32L12 35" color={colors.red} width={3} />
      {/* Fork, mudguard, handlebar and headlamp */}
      <Stroke d="M80 22L95 57" color={colors.steel} width={3.4} />
      <Path d="M80 45Q91 33 107 41.5L108 44Q93 38.5 82 48Z" fill={colors.orange} />
      <Stroke d="M81 24L78 18H73M78 18L76 11" color={colors.steel} width={1.8} />
      <Stroke d="M69 18.5L74 18" color={colors.graphite} width={3.2} />
      <Ellipse cx={75} cy={9.5} rx={2.2} ry={3} fill={colors.graphite} />
      <Path d="M82 17Q90 20 93 28L91 34H85L81 25Z" fill={colors.orange} />
      <Path
        d="M88.5 26H92.5Q94.5 30 91.5 33.5H89Z"
        fill={colors.headlight}
        stroke={colors.steel}
        strokeWidth={0.7}
      />
    </G>
  );
}
