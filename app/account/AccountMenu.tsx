import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSection } from '@/components/ui/MenuSection';
import type { User } from '@/domain/account/user';
import { usePrivacyPolicy } from '@/hooks/account/usePrivacyPolicy';
import { useDriverProfile } from '@/hooks/driver/useDriverState';

interface AccountMenuProps {
  user: User;
  onEditPhoto: () => void;
  onSignOut: () => void;
}

export function AccountMenu({ user, onEditPhoto, onSignOut }: AccountMenuProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { makeModel, payoutUpiId } = useDriverProfile() ?? {};
  const openPrivacyPolicy = usePrivacyPolicy();

  return (
    <>
      {user.isOperator && (
        <MenuSection
          title={t('operator.menuSection')}
          rows={[
            {
              icon: 'speedometer-outline',
              tone: 'accent',
              title: t('operator.title'),
              subtitle: t('operator.menuHint'),
              onPress: () => navigate('Operator'),
            },
          ]}
        />
      )}
      {user.role === 'driver' && (
        <>
          <MenuSection
            title={t('account.drivingSection')}
            rows={[
              {
                icon: 'car-outline',
                title: t('account.vehicle'),
                subtitle: makeModel,
                isDisabled: !makeModel,
                onPress: () => navigate('EditVehicle'),
              },
              {
                icon: 'camera-outline',
                title: t('account.photo'),
                subtitle: t('account.photoHint'),
                onPress: onEditPhoto,
              },
              {
                icon: 'cash-outline',
                tone: payoutUpiId ? 'neutral' : 'warning',
                title: t('payout.title'),
                subtitle: payoutUpiId ?? t('payout.missing'),
                isDisabled: !makeModel,
                onPress: () => navigate('EditPayout'),
              },
            ]}
          />
          <MenuSection
            title={t('account.ridingSection')}
            rows={[
              { icon: 'receipt-outline', title: t('history.title'), onPress: () => navigate('DriverRides') },
              { icon: 'wallet-outline', title: t('wallet.title'), onPress: () => navigate('DriverWallet') },
            ]}
          />
        </>
      )}
      <MenuSection
        title={t('safety.section')}
        rows={[
          {
            icon: 'shield-checkmark-outline',
            title: t('safety.contacts.title'),
            subtitle: t('safety.contacts.menuHint'),
            onPress: () => navigate('EmergencyContacts'),
          },
        ]}
      />
      <MenuSection
        title={t('account.settingsSection')}
        rows={[
          { icon: 'person-outline', title: t('account.editProfile'), onPress: () => navigate('EditProfile') },
          {
            icon: 'bookmark-outline',
            title: t('places.savedPlaces'),
            onPress: () => navigate('SavedPlaces'),
          },
          {
            icon: 'flag-outline',
            title: t('support.title'),
            subtitle: t('support.menuHint'),
            onPress: () => navigate('Reports'),
          },
        ]}
      />
      <MenuSection
        title={t('account.dataSection')}
        rows={[
          ...(openPrivacyPolicy
            ? [
                {
                  icon: 'document-text-outline' as const,
                  title: t('account.privacyPolicy'),
                  onPress: openPrivacyPolicy,
                },
              ]
            : []),
          { icon: 'log-out-outline', title: t('account.signOut'), onPress: onSignOut },
          {
            icon: 'trash-outline',
            tone: 'danger',
            title: t('deletion.title'),
            onPress: () => navigate('DeleteData'),
          },
        ]}
      />
    </>
  );
}
