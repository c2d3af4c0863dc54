import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenu } from '@/app/account/AccountMenu';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { getDeletionDueTime } from '@/domain/account/deletion';
import { LanguageChoice } from '@/features/account/LanguageChoice';
import { PhotoDialog } from '@/features/account/PhotoDialog';
import { ProfileCard } from '@/features/account/ProfileCard';
import { SignOutDialog } from '@/features/account/SignOutDialog';
import { useDriverPhoto } from '@/hooks/account/useDriverPhoto';
import { usePhotoEditor } from '@/hooks/account/usePhotoEditor';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useDriverProfile } from '@/hooks/driver/useDriverState';
import { useLanguage } from '@/hooks/useLanguage';
import { useUser } from '@/hooks/useSession';
import { formatDate } from '@/locales/formatDate';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const driverProfile = useDriverProfile();
  const photoUri = useDriverPhoto(driverProfile?.photoId);
  const photoEditor = usePhotoEditor();
  const signOut = useSignOut();
  const languageChoice = useLanguage();
  if (!user) return null;

  return (
    <Screen testID="account" title={t('account.title')}>
      {user.deletionRequestedAt ? (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('deletion.pendingTitle')}
          message={t('deletion.pendingDate', {
            date: formatDate(t, getDeletionDueTime(user.deletionRequestedAt)),
          })}
          action={{ label: t('deletion.review'), onPress: () => navigation.navigate('DeleteData') }}
        />
      ) : null}
      <ProfileCard user={user} driverProfile={driverProfile} photoUri={photoUri} />
      <Section title={t('account.language')}>
        <LanguageChoice {...languageChoice} />
      </Section>
      <AccountMenu user={user} onEditPhoto={photoEditor.onOpen} onSignOut={signOut.onOpen} />
      <PhotoDialog {...photoEditor} name={user.name} photoUri={photoUri} />
      <SignOutDialog {...signOut} />
    </Screen>
  );
}
