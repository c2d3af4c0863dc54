import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

import { StopSymbol, type StopKind } from './StopSymbol';
import { Text } from './Text';
import { createThemedStyles } from './theme';

interface RouteSummaryProps {
  pickupLabel: string;
  dropLabel: string;
  /** A second line, such as a time or a distance. */
  pickupDetail?: string;
  dropDetail?: string;
  /** Uses smaller text and one line for each label, for lists. */
  isCompact?: boolean;
}

interface RouteStopProps {
  kind: StopKind;
  label: string;
  detail?: string;
  isCompact: boolean;
}

export function RouteSummary({
  pickupLabel,
  dropLabel,
  pickupDetail,
  dropDetail,
  isCompact = false,
}: RouteSummaryProps): ReactElement {
  return (
    <View>
      <RouteStop kind="pickup" label={pickupLabel} detail={pickupDetail} isCompact={isCompact} />
      <RouteStop kind="drop" label={dropLabel} detail={dropDetail} isCompact={isCompact} />
    </View>
  );
}

function RouteStop({ kind, label, detail, isCompact }: RouteStopProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPickup = kind === 'pickup';

  return (
    <View accessible style={styles.stop}>
      <View
        role="img"
        aria-label={t(`common.${kind}`)}
        style={[styles.rail, isCompact && styles.compactRail]}
      >
        <StopSymbol kind={kind} />
        {isPickup && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, isPickup && (isCompact ? styles.compactGap : styles.gap)]}>
        <Text variant={isCompact ? 'small' : 'bodyStrong'} numberOfLines={isCompact ? 1 : 2}>
          {translatePlaceLabel(t, label)}
        </Text>
        {detail ? (
          <Text variant={isCompact ? 'caption' : 'small'} tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stop: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  compactRail: { paddingTop: spacing.xs },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  texts: { flex: 1 },
  gap: { paddingBottom: spacing.md },
  compactGap: { paddingBottom: spacing.sm },
}));
