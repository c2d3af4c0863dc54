import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { personalDetailsSchema, type PersonalDetails } from '@/domain/account/profileSchemas';
import type { User } from '@/domain/account/user';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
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
  const { discard, closeAfterSave } = useDiscardGuard(form.formState.isDirty);

  const model = useFormSubmit(form, async ({ name, email = null }) => {
    const { error } = await updateUser({ uid: user.id, changes: { name, email } });
    if (error) return getApiError(error);
    showToast('success', t('account.profileSaved'));
    closeAfterSave();
    return undefined;
  });
  return { ...model, discard };
}
