import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberPlate } from '@/components/ui/NumberPlate';
import { Text } from '@/components/ui/Text';
import type { DriverRecord } from '@/domain/operator/records';
import { formatContactName } from '@/features/operator/ContactRow';
import { DriverBadges } from '@/features/operator/DriverBadges';

interface DriverSummaryCardProps {
  driver: DriverRecord;
  photoUri: string | null;
  onPress: () => void;
}

export function DriverSummaryCard({ driver, photoUri, onPress }: DriverSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const name = formatContactName(t, driver.user);

  return (
    <Card onPress={onPress} testID="operator-driver-card">
      <View style={layoutStyles.row}>
        <Avatar name={name} photoUri={photoUri} size={56} />
        <View style={layoutStyles.fillColumn}>
          <Text variant="bodyStrong">{name}</Text>
          <View style={layoutStyles.wrapRow}>
            <NumberPlate regNumber={driver.regNumber} size="small" />
          </View>
        </View>
      </View>
      <DetailRow label={t(`common.vehicleTypes.${driver.vehicleType}`)} value={driver.makeModel} />
      <DetailRow label={t('operatorDrivers.licence')} value={driver.licenceNo} />
      <DriverBadges driver={driver} />
    </Card>
  );
}
