import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function ContactSupportButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Button
      icon="chatbubble-outline"
      label={t('support.contact')}
      onPress={() => navigate('ReportProblem', { rideId: null })}
    />
  );
}
