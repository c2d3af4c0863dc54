import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { personalDetailsSchema, type PersonalDetails } from '@/domain/account/profileSchemas';
import type { User } from '@/domain/account/user';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import { accountApi } from '@/store/api/accountApi';
import { getApiError } from '@/store/api/baseApi';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(personalDetailsSchema);

export function useProfileEditor(user: User): EditorModel<PersonalDetails> {
  const { t } = useTranslation();
  const [updateUser] = accountApi.useUpdateUserMutation();
  const form = useForm<PersonalDetails>({
    resolver,
    defaultValues: { name: user.name, email: user.email ?? '' },
  });

  return useEditor(form, async ({ name, email = null }) => {
    const { error } = await updateUser({ uid: user.id, changes: { name, email } });
    if (!error) showToast('success', t('account.profileSaved'));
    return error && getApiError(error);
  });
}
