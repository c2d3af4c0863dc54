import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { LocationDisclosure } from '@/features/driver/LocationDisclosure';
import { useOnlineToggle } from '@/hooks/driver/useOnlineToggle';

export function LocationDisclosureScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, answerDisclosure } = useOnlineToggle();

  return (
    <Screen
      title={t('driver.disclosure.title')}
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button label={t('common.continue')} isLoading={isPending} onPress={() => answerDisclosure(true)} />
          <Button
            variant="text"
            label={t('driver.disclosure.decline')}
            isDisabled={isPending}
            onPress={() => answerDisclosure(false)}
          />
        </>
      }
    >
      <LocationDisclosure />
    </Screen>
  );
}
