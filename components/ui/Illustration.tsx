import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  ChatScene,
  DocumentsScene,
  EarningsScene,
  NotificationsScene,
  PendingScene,
  SuccessScene,
  WalletScene,
} from './artwork/accountScenes';
import {
  ErrorScene,
  LocationScene,
  NoDriversScene,
  OfflineScene,
  RidesScene,
  SafetyScene,
  SearchScene,
} from './artwork/travelScenes';
import { useTheme } from './theme';

const SCENES = {
  chat: ChatScene,
  documents: DocumentsScene,
  earnings: EarningsScene,
  error: ErrorScene,
  location: LocationScene,
  noDrivers: NoDriversScene,
  notifications: NotificationsScene,
  offline: OfflineScene,
  pending: PendingScene,
  rides: RidesScene,
  safety: SafetyScene,
  search: SearchScene,
  success: SuccessScene,
  wallet: WalletScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  /** The height is three quarters of the width. */
  width?: number;
}

export function Illustration({ name, width = 192 }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  const backgroundColor = name === 'success' || name === 'safety' ? colors.successSoft : colors.accentSoft;

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Circle cx={80} cy={61} r={55} fill={backgroundColor} />
        <Circle cx={141} cy={28} r={6} fill={backgroundColor} />
        <Circle cx={17} cy={48} r={4} fill={backgroundColor} />
        <Scene />
      </Svg>
    </View>
  );
}
