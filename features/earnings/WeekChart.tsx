import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DailyEarnings } from '@/domain/money/ledger';
import { PAISE_PER_RUPEE } from '@/domain/money/rupees';
import { useStyles } from '@/features/earnings/WeekChart.styles';
import { formatWeekday } from '@/locales/formatDate';

const MAX_BAR_HEIGHT = 88;
/** Seven columns leave no width for larger text; each column has a full accessibility label. */
const LABEL_PROPS = { align: 'center', numberOfLines: 1, adjustsFontSizeToFit: true } as const;

export function WeekChart({ days, todayStart }: { days: DailyEarnings[]; todayStart: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxAmount = Math.max(1, ...days.map(({ earnedAmount }) => earnedAmount));

  return (
    <View style={styles.chart}>
      {days.map(({ dayStart, earnedAmount: amount }) => {
        const weekday = formatWeekday(t, dayStart);
        const isToday = dayStart === todayStart;
        return (
          <View
            key={dayStart}
            accessible
            role="img"
            aria-label={t('earnings.dayLabel', { weekday, amount })}
            style={styles.column}
          >
            {amount > 0 && (
              <Text {...LABEL_PROPS} variant="captionStrong">
                {Math.round(amount / PAISE_PER_RUPEE)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                amount > 0 && (isToday ? styles.todayBar : styles.filledBar),
                { height: (MAX_BAR_HEIGHT * amount) / maxAmount },
              ]}
            />
            <Text
              {...LABEL_PROPS}
              variant={isToday ? 'captionStrong' : 'caption'}
              tone={isToday ? 'accent' : 'muted'}
            >
              {weekday}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
