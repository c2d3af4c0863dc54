import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StarRating } from '@/components/ui/StarRating';
import { Text } from '@/components/ui/Text';
import type { Ride } from '@/domain/ride/ride';
import { useStyles } from '@/features/money/RatingCard.styles';

interface RatingCardProps {
  ride: Ride;
  rating: number | null;
  onChange: (rating: number) => void;
}

export function RatingCard({ ride, rating, onChange }: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRated = ride.rating !== null;
  const prompt = ride.driver
    ? t('payment.ratingPrompt', { name: ride.driver.name })
    : t('payment.ratingPromptNoName');

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" align="center">
        {isRated ? t('payment.ratingThanks') : prompt}
      </Text>
      <StarRating value={rating} onChange={isRated ? undefined : onChange} accessibilityLabel={prompt} />
    </Card>
  );
}
