import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberPlate } from '@/components/ui/NumberPlate';
import { Text } from '@/components/ui/Text';
import { VehicleArtwork } from '@/components/ui/VehicleArtwork';
import type { Vehicle } from '@/domain/account/vehicle';

export function VehicleSummary({ vehicle }: { vehicle: Vehicle }): ReactElement {
  return (
    <Card style={layoutStyles.row}>
      <VehicleArtwork vehicleType={vehicle.vehicleType} width={84} />
      <View style={layoutStyles.fillColumn}>
        <Text variant="bodyStrong">{vehicle.makeModel}</Text>
        <NumberPlate regNumber={vehicle.regNumber} size="small" />
      </View>
    </Card>
  );
}
