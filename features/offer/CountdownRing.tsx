import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { useStyles } from '@/features/offer/OfferCard.styles';

const SIZE = 72;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const URGENT_THRESHOLD_S = 5;

interface CountdownRingProps {
  remainingMs: number;
  totalMs: number;
}

export function CountdownRing({ remainingMs, totalMs }: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const remainingS = Math.ceil(remainingMs / 1000);
  const tone = remainingS <= URGENT_THRESHOLD_S ? 'danger' : 'success';

  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', { count: remainingS })}
      style={styles.countdown}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.chip} />
        <Circle
          {...RING}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / totalMs)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="title" tone={tone} isTabular maxFontSizeMultiplier={1.3} style={styles.countdownLabel}>
        {remainingS}
      </Text>
    </View>
  );
}
