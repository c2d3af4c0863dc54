import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberPlate } from '@/components/ui/NumberPlate';
import { Section } from '@/components/ui/Section';
import { StarRating } from '@/components/ui/StarRating';
import { Text } from '@/components/ui/Text';
import type { Ride } from '@/domain/ride/ride';
import { useStyles } from '@/features/history/history.styles';

interface PastDriverCardProps {
  ride: Ride;
  photoUri: string | null;
  onRate: (ride: Ride) => void;
}

export function PastDriverCard({ ride, photoUri, onRate }: PastDriverCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { driver, rating } = ride;
  if (!driver) return null;

  return (
    <Section title={t('receipt.driver')}>
      <Card>
        <View style={layoutStyles.row}>
          <Avatar name={driver.name} photoUri={photoUri} />
          <View style={layoutStyles.fill}>
            <Text variant="bodyStrong">{driver.name}</Text>
            <View style={styles.spreadRow}>
              <Text variant="small" tone="muted">
                {driver.makeModel}
              </Text>
              <NumberPlate regNumber={driver.regNumber} size="small" />
            </View>
          </View>
        </View>
        {rating === null ? (
          ride.status === 'completed' && (
            <Button
              variant="outline"
              icon="star-outline"
              label={t('history.rate')}
              onPress={() => onRate(ride)}
            />
          )
        ) : (
          <>
            <Divider />
            <View style={styles.spreadRow}>
              <Text tone="muted">{t('history.yourRating')}</Text>
              <StarRating value={rating} size={20} />
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}
