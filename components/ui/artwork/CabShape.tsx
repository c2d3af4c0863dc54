import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { artworkColors as colors } from '@/constants/theme';

import { Stroke } from './Stroke';
import { Wheel } from './Wheel';

const BODY_PATH =
  'M4 47Q4 41 9 40.5L19 39Q28 27 37 24.5Q52 21.5 67 24Q75 26 88 39Q104 40.5 112 45Q117 48 117 55V60Q117 65 112 65H10Q3 65 3 58Z';

export function CabShape(): ReactElement {
  return (
    <G>
      {/* Roof sign */}
      <Path d="M44 24L46 17.5Q46.5 16 48 16H57Q58.5 16 59 17.5L61 24Z" fill={colors.yellow} />
      <Stroke d="M49.5 19.5H55.5" color={colors.ink} width={1.5} />
      {/* Body */}
      <Path d={BODY_PATH} fill={colors.white} />
      <Path d="M3.3 55H117V60Q117 65 112 65H10Q3 65 3 58Z" fill={colors.chrome} />
      <Path d="M3.7 50H116.3L117 54H3.4Z" fill={colors.orange} />
      <Stroke d={BODY_PATH} color={colors.steel} width={1} />
      {/* Windows and doors */}
      <Path d="M25 39.5Q32 30 38.5 28Q52 25.5 66 27.5Q72 29 82.5 40Z" fill={colors.tintedGlass} />
      <Path
        d="M59 40L65 27.4L69 28.6L63.5 40ZM37 39.6L43 27.3L46 27L40 39.6Z"
        fill={colors.glass}
        opacity={0.35}
      />
      <Stroke d="M53 26V40.5" color={colors.white} width={2.6} />
      <Stroke d="M53 41V63M83 41Q84.5 46 83 51" color={colors.steel} width={0.7} />
      <Stroke d="M32 44.5H37M57 44.5H62" color={colors.graphite} width={1.5} />
      <Path d="M78 37Q82 35.5 83 40.5H79Q77 40 78 37Z" fill={colors.ink} />
      {/* Lamps and wheels */}
      <Path d="M104 44Q111 44.5 115 49H108Q105 48 104 44Z" fill={colors.yellow} />
      <Path d="M4.3 43.5H11Q11 48 3.9 48Z" fill={colors.red} />
      <Stroke d="M111 58.5H116" color={colors.graphite} width={2} />
      <Path d="M14.2 65A13 13 0 1 1 39.8 65ZM81.2 65A13 13 0 1 1 106.8 65Z" fill={colors.ink} />
      <Wheel centerX={27} radius={10.5} />
      <Wheel centerX={94} radius={10.5} />
    </G>
  );
}
