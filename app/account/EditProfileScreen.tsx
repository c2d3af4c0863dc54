import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorLayout } from '@/components/ui/EditorLayout';
import { TextField } from '@/components/ui/TextField';
import { formatPhoneNumber } from '@/domain/account/phone';
import type { User } from '@/domain/account/user';
import { PersonalDetailsFields } from '@/features/account/PersonalDetailsFields';
import { useProfileEditor } from '@/hooks/account/useProfileEditor';
import { useUser } from '@/hooks/useSession';

function ProfileEditor({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EditorLayout {...useProfileEditor(user)} title={t('account.editProfile')} onBack={navigation.goBack}>
      <PersonalDetailsFields />
      <TextField
        label={t('signIn.phoneLabel')}
        icon="call-outline"
        value={formatPhoneNumber(user.phone)}
        hint={t('account.phoneHint')}
        editable={false}
      />
    </EditorLayout>
  );
}

export function EditProfileScreen(): ReactElement | null {
  const user = useUser();
  return user ? <ProfileEditor user={user} /> : null;
}
