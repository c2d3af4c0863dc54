import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { interactionStyles } from './interactionStyles';
import { createThemedStyles, useTheme } from './theme';

const RATINGS = [1, 2, 3, 4, 5] as const;

interface StarRatingProps {
  value: number | null;
  /** Makes the stars a radio group ("1 star" to "5 stars"). Without it they are read-only. */
  onChange?: (rating: (typeof RATINGS)[number]) => void;
  /** Names the radio group. */
  accessibilityLabel?: string;
  size?: number;
}

export function StarRating({
  value,
  onChange,
  accessibilityLabel,
  size = onChange ? 36 : 16,
}: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function renderStar(rating: number): ReactElement {
    const isFilled = rating <= Math.round(value ?? 0);
    return (
      <Icon
        key={rating}
        name={isFilled ? 'star' : 'star-outline'}
        size={size}
        color={isFilled ? colors.star : colors.controlBorder}
      />
    );
  }

  if (!onChange) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('common.rating', { rating: value ?? 0 })}
        style={styles.readOnlyRow}
      >
        {RATINGS.map(renderStar)}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.inputRow}>
      {RATINGS.map((rating) => (
        <Pressable
          key={rating}
          role="radio"
          aria-label={t('common.stars', { count: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={({ pressed }) => [styles.target, pressed && interactionStyles.pressed]}
        >
          {renderStar(rating)}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  readOnlyRow: { flexDirection: 'row', gap: 2 },
  inputRow: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
