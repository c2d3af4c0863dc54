import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

/** Google Play requires this wording before the system's background location prompt. */
export function LocationDisclosure(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Text>{t('driver.disclosure.message')}</Text>
      <Card variant="list">
        <ListRow
          icon="radio-outline"
          tone="success"
          title={t('driver.disclosure.onlineOnly')}
          subtitle={t('driver.disclosure.onlineOnlyDetail')}
        />
        <Divider />
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('driver.disclosure.visibility')}
          subtitle={t('driver.disclosure.visibilityDetail')}
        />
        <Divider />
        <ListRow
          icon="location-outline"
          tone="accent"
          title={t('driver.disclosure.nextStep')}
          subtitle={t('driver.disclosure.nextStepDetail')}
        />
      </Card>
    </>
  );
}
