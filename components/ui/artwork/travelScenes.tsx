import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';

import { useTheme } from '../theme';
import { AutoShape } from './AutoShape';
import { Stroke } from './Stroke';

const { orange, orangeShade, white, yellow, green, glass, graphite, steel, chrome } = artworkColors;

export function RidesScene(): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Path d="M36 98V40H54V28H74V48H88V34H108V54H124V98Z" fill={orange} opacity={0.16} />
      <Stroke d="M14 70H28M20 79H30" color={orange} width={2.5} />
      <Stroke d="M22 100H140" color={colors.controlBorder} width={2} />
      <G transform="translate(30 38.5) scale(0.83)">
        <AutoShape />
      </G>
    </G>
  );
}

function FoldedMap(): ReactElement {
  return (
    <G>
      <Path d="M34 46L64 38L96 46L126 38V92L96 100L64 92L34 100Z" fill={white} />
      <Path d="M64 38L96 46V100L64 92Z" fill={chrome} opacity={0.6} />
      <Path d="M126 70Q108 72 106 97.3L126 92Z" fill={glass} />
      <Stroke d="M34 46L64 38L96 46L126 38V92L96 100L64 92L34 100Z" color={steel} width={1.5} />
      <Stroke d="M47 84Q54 68 66 76T90 72" color={orange} width={2.5} dashPattern={[2, 5]} />
      <Circle cx={47} cy={84} r={4} fill={green} />
    </G>
  );
}

export function SearchScene(): ReactElement {
  return (
    <G>
      <FoldedMap />
      <Stroke d="M108 66L124 83" color={orangeShade} width={8} />
      <Circle cx={93} cy={50} r={21} fill={glass} stroke={orange} strokeWidth={6} />
      <Stroke d="M81 48Q83 39 92 38" color={white} width={3} />
    </G>
  );
}

export function LocationScene(): ReactElement {
  return (
    <G>
      <FoldedMap />
      <Ellipse cx={92} cy={73} rx={9} ry={3} fill={steel} />
      <Path d="M92 73Q73 52 73 38A19 19 0 0 1 111 38Q111 52 92 73Z" fill={orange} />
      <Circle cx={92} cy={38} r={7.5} fill={white} />
    </G>
  );
}

export function NoDriversScene(): ReactElement {
  return (
    <G>
      <Circle cx={58} cy={40} r={12} fill={yellow} />
      <Path d="M70 50H84L116 102H38Z" fill={graphite} />
      <Stroke d="M77 55V60M77 68V76M77 85V97" color={white} width={2.5} />
      <Stroke d="M116 54V88" color={steel} width={3} />
      <Circle cx={116} cy={44} r={14} fill={white} stroke={orange} strokeWidth={4} />
      <Stroke d="M116 37V44L121 47" color={graphite} width={2.5} />
      <Path d="M28 88Q26 76 35 75Q38 65 46 70Q53 72 48 80L43 88Z" fill={green} />
    </G>
  );
}

export function ErrorScene(): ReactElement {
  return (
    <G>
      <Path d="M74 27Q80 21 86 27L106 92H54Z" fill={orange} />
      <Path d="M68.8 44H91.2L95 56H65ZM61.4 68H98.6L102.3 80H57.7Z" fill={white} />
      <Rect x={44} y={90} width={72} height={9} rx={4} fill={orangeShade} />
      <Stroke d="M104 34L111 27M110 46L119 43M56 34L49 27" color={yellow} width={3.5} />
    </G>
  );
}

export function OfflineScene(): ReactElement {
  return (
    <G>
      <Path
        d="M52 86A19 19 0 0 1 50 48A27 27 0 0 1 101 43A21.5 21.5 0 0 1 108 86Z"
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Stroke d="M61 58Q77 44 93 58M68 66Q77 58 86 66" color={steel} width={4} />
      <Circle cx={77} cy={74} r={3} fill={steel} />
      <Circle cx={109} cy={84} r={15} fill={orange} />
      <Stroke d="M104 79L114 89M114 79L104 89" color={white} width={3.5} />
    </G>
  );
}

export function SafetyScene(): ReactElement {
  return (
    <G>
      <Path d="M80 20Q95 31 113 32V60Q113 88 80 103Q47 88 47 60V32Q65 31 80 20Z" fill={green} />
      <Path d="M80 20Q95 31 113 32V60Q113 88 80 103Z" fill={artworkColors.greenShade} />
      <Circle cx={80} cy={51} r={9} fill={white} />
      <Path d="M63 78Q65 64 80 64Q95 64 97 78Q80 88 63 78Z" fill={white} />
    </G>
  );
}
