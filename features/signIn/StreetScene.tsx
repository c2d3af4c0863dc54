import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AutoShape } from '@/components/ui/artwork/AutoShape';
import { BikeShape } from '@/components/ui/artwork/BikeShape';
import { CabShape } from '@/components/ui/artwork/CabShape';
import { useTheme } from '@/components/ui/theme';
import { artworkColors } from '@/constants/theme';

const SCENE_WIDTH = 360;
/** The skyline repeats outside the view box, which fills a container wider than the scene. */
const TILE_OFFSETS = [-2, -1, 0, 1, 2].map((index) => index * SCENE_WIDTH);

const FAR_SKYLINE =
  'M0 170V84h22V62h30v40h18V48h12V36h8v12h12v122zM236 170V72h26V52h32v44h16V66h28v24h22v80z';
const NEAR_SKYLINE =
  'M0 170v-52h30v-14h26v22h14l4-16h4l3-14h4l3-12h16l3 12h4l3 14h4l4 16h18v14h74v-22h22v-12h8a20 20 0 0 1 18-20v-9h4v9a20 20 0 0 1 18 20h8v12h22v-12h28v12h18v52z';

/** A bike, an auto and a cab on a city street. It fills its parent and stands on the parent's bottom edge. */
export const StreetScene = memo(function StreetScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE_WIDTH} 224`}
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={176} cy={92} r={84} fill={colors.decoration} opacity={0.12} />
      <Circle cx={176} cy={92} r={58} fill={colors.decoration} />
      {TILE_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset})`}>
          <Path d={FAR_SKYLINE} fill={colors.decoration} opacity={0.18} />
          <Path d={NEAR_SKYLINE} fill={colors.accentSoft} />
          <Path d={NEAR_SKYLINE} fill={colors.decoration} opacity={0.42} />
        </G>
      ))}
      <Rect x={-720} y={168} width={1800} height={58} fill={artworkColors.graphite} />
      <Path d="M-720 169H1080" stroke={artworkColors.chrome} strokeWidth={4} />
      <Path d="M-720 213H1080" stroke={artworkColors.chrome} strokeWidth={2} strokeDasharray="22 18" />
      <G transform="translate(6 132) scale(0.82)">
        <BikeShape />
      </G>
      <G transform="translate(246 122) scale(0.92)">
        <CabShape />
      </G>
      <G transform="translate(96 105) scale(1.34)">
        <AutoShape />
      </G>
    </Svg>
  );
});
