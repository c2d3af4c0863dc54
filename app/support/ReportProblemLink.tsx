import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

export function ReportProblemLink({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Card variant="list">
      <ListRow
        icon="flag-outline"
        title={t('support.report')}
        subtitle={t('support.reportHint')}
        onPress={() => navigate('ReportProblem', { rideId })}
      />
    </Card>
  );
}
