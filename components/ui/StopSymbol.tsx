import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';

export type StopKind = 'pickup' | 'drop';

/** The green dot of a pickup or the orange square of a drop. */
export function StopSymbol({ kind }: { kind: StopKind }): ReactElement {
  return <View style={useStyles()[kind]} />;
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  pickup: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.success },
  drop: { width: 12, height: 12, borderRadius: 3, backgroundColor: mapColors.route },
}));
