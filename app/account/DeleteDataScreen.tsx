import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { User } from '@/domain/account/user';
import { DeletionDialog } from '@/features/account/DeletionDialog';
import { DeletionTerms } from '@/features/account/DeletionTerms';
import { OpenAmountsCard } from '@/features/account/OpenAmountsCard';
import { useDataDeletion } from '@/hooks/account/useDataDeletion';
import { useUser } from '@/hooks/useSession';
import { formatDate } from '@/locales/formatDate';

function DataDeletion({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, dueTime, money, confirmation, onRequest, onWithdraw, isWithdrawing } =
    useDataDeletion(user);
  const footer = isPending ? (
    <Button label={t('deletion.keepAccount')} onPress={onWithdraw} isLoading={isWithdrawing} />
  ) : (
    <Button variant="danger" label={t('deletion.title')} onPress={onRequest} />
  );

  return (
    <Screen testID="delete-data" title={t('deletion.title')} onBack={navigation.goBack} footer={footer}>
      {isPending && (
        <EmptyState
          isCompact
          illustration="pending"
          title={t('deletion.pendingTitle')}
          message={t('deletion.pendingMessage', { date: formatDate(t, dueTime) })}
        />
      )}
      <DeletionTerms role={user.role} isPending={isPending} />
      <OpenAmountsCard {...money} />
      <DeletionDialog {...confirmation} dueTime={dueTime}>
        <OpenAmountsCard {...money} />
      </DeletionDialog>
    </Screen>
  );
}

export function DeleteDataScreen(): ReactElement | null {
  const user = useUser();
  return user ? <DataDeletion user={user} /> : null;
}
