import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/domain/account/phone';
import type { User } from '@/domain/account/user';
import type { DriverProfile } from '@/domain/driver/driverProfile';

const STATUS_BADGES = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  suspended: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface ProfileCardProps {
  user: User;
  driverProfile: DriverProfile | null | undefined;
  photoUri: string | null;
}

export function ProfileCard({ user, driverProfile, photoUri }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card testID="profile-card">
      <View style={layoutStyles.row}>
        <Avatar name={user.name} photoUri={photoUri} size={64} />
        <View style={layoutStyles.fill}>
          <Text variant="heading">{user.name}</Text>
          <Text variant="small" tone="muted">
            {formatPhoneNumber(user.phone)}
          </Text>
          {user.email ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {user.email}
            </Text>
          ) : null}
        </View>
      </View>
      {driverProfile && (
        <View style={layoutStyles.wrapRow}>
          <StatusBadge
            {...STATUS_BADGES[driverProfile.status]}
            label={t(`account.driverStatuses.${driverProfile.status}`)}
          />
          {driverProfile.ratingAvg !== null && (
            <StatusBadge icon="star" label={t('common.rating', { rating: driverProfile.ratingAvg })} />
          )}
        </View>
      )}
    </Card>
  );
}
