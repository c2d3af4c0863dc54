import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EditorLayout } from '@/components/ui/EditorLayout';
import type { Vehicle } from '@/domain/account/vehicle';
import { VehicleFields } from '@/features/account/VehicleFields';
import { useVehicleEditor } from '@/hooks/account/useVehicleEditor';
import { useDriverProfile } from '@/hooks/driver/useDriverState';

function VehicleEditor({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EditorLayout {...useVehicleEditor(vehicle)} title={t('account.vehicle')} onBack={navigation.goBack}>
      <Banner tone="info" message={t('account.vehicleNotice')} />
      <VehicleFields />
    </EditorLayout>
  );
}

export function EditVehicleScreen(): ReactElement | null {
  const driverProfile = useDriverProfile();
  return driverProfile ? <VehicleEditor vehicle={driverProfile} /> : null;
}
