import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';

import { Stroke } from './Stroke';

const { orange, orangeShade, white, yellow, yellowShade, green, greenShade, graphite, steel, chrome } =
  artworkColors;

function RupeeCoin({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={15} fill={yellow} stroke={yellowShade} strokeWidth={2.5} />
      <Stroke d="M-5 -7H5M-5 -3H5M-3 -7Q2 -7 2 -3Q2 1.5 -4.5 1.5L2.5 8" color={graphite} width={1.8} />
    </G>
  );
}

export function WalletScene(): ReactElement {
  return (
    <G>
      <Rect x={54} y={28} width={52} height={30} rx={4} fill={greenShade} transform="rotate(-14 80 43)" />
      <Rect x={62} y={33} width={50} height={30} rx={4} fill={green} transform="rotate(6 87 48)" />
      <Rect x={44} y={44} width={78} height={54} rx={11} fill={orange} />
      <Stroke d="M54 52H112" color={white} width={1.3} dashPattern={[3, 4]} />
      <Rect x={98} y={62} width={28} height={19} rx={8} fill={orangeShade} />
      <Circle cx={108} cy={71.5} r={3.5} fill={white} />
      <RupeeCoin x={45} y={88} />
    </G>
  );
}

export function EarningsScene(): ReactElement {
  return (
    <G>
      <Rect x={44} y={74} width={20} height={24} rx={5} fill={orange} opacity={0.55} />
      <Rect x={70} y={58} width={20} height={40} rx={5} fill={orange} />
      <Rect x={96} y={34} width={20} height={64} rx={5} fill={green} />
      <RupeeCoin x={54} y={42} />
    </G>
  );
}

export function NotificationsScene(): ReactElement {
  return (
    <G transform="rotate(10 80 60)">
      <Circle cx={80} cy={90} r={10} fill={orangeShade} />
      <Circle cx={80} cy={26} r={5} fill={yellowShade} />
      <Path d="M55 54A25 26 0 0 1 105 54Q105 72 113 81H47Q55 72 55 54Z" fill={yellow} />
      <Rect x={45} y={79} width={70} height={9} rx={4.5} fill={yellowShade} />
      <Stroke d="M64 54Q64 42 73 38" color={white} width={3.5} />
      <Stroke d="M110 32Q118 41 118 52M50 32Q42 41 42 52" color={orange} width={3} />
    </G>
  );
}

export function ChatScene(): ReactElement {
  return (
    <G>
      <Path
        d="M46 28H90Q101 28 101 39V55Q101 66 90 66H56L43 76V65.5Q35 64 35 55V39Q35 28 46 28Z"
        fill={white}
        stroke={steel}
        strokeWidth={1.5}
      />
      <Stroke d="M48 41H87M48 52H68" color={chrome} width={4.5} />
      <Path
        d="M84 57H116Q126 57 126 67V81Q126 89 119 91V101L106 91H84Q74 91 74 81V67Q74 57 84 57Z"
        fill={orange}
      />
      {[88, 100, 112].map((centerX) => (
        <Circle key={centerX} cx={centerX} cy={74} r={3.5} fill={white} />
      ))}
    </G>
  );
}

export function DocumentsScene(): ReactElement {
  return (
    <G>
      <Rect x={50} y={25} width={60} height={76} rx={8} fill={white} stroke={steel} strokeWidth={1.5} />
      <Rect x={66} y={19} width={28} height={12} rx={5} fill={orange} />
      <Stroke d="M59 47L62 50L68 43M59 64L62 67L68 60" color={green} width={2.8} />
      <Stroke d="M76 47H100M76 64H96M61 82H88" color={chrome} width={4.5} />
    </G>
  );
}

export function PendingScene(): ReactElement {
  return (
    <G>
      <DocumentsScene />
      <Circle cx={109} cy={85} r={17} fill={yellow} stroke={yellowShade} strokeWidth={2.5} />
      <Stroke d="M109 76V85L116 89" color={graphite} width={3} />
    </G>
  );
}

export function SuccessScene(): ReactElement {
  return (
    <G>
      <Circle cx={80} cy={61} r={33} fill={green} />
      <Stroke d="M65 62L76 73L96 50" color={white} width={7} />
      <Stroke d="M42 36L36 30M120 88L126 93" color={orange} width={3.5} />
      <Stroke d="M116 34L122 27M42 87L35 92" color={yellow} width={3.5} />
    </G>
  );
}
