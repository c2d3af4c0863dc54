import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { newProfileSchema, type NewProfile } from '@/domain/account/profileSchemas';
import { useCommand } from '@/hooks/useCommand';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { profileDraftChanged, selectProfileDraft } from '@/store/slices/signInSlice';
import type { FormModel } from '@/types/form';

const EMPTY_PROFILE: NewProfile = {
  name: '',
  email: '',
  role: 'rider',
  vehicle: { vehicleType: 'auto', regNumber: '', makeModel: '', licenceNo: '' },
};

// The form keeps the vehicle fields while they are hidden, so that switching role loses no text.
const resolver = yupResolver(
  newProfileSchema.transform((profile: NewProfile) =>
    profile.role === 'driver' ? profile : { ...profile, vehicle: null },
  ),
);

export function useProfileSetupForm(): FormModel<NewProfile> & { onChangeNumber: () => void } {
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const createProfile = useCommand('createProfile');
  // Only the first value is used, so later drafts do not render the form again.
  const initialDraft = useAppSelector(selectProfileDraft, () => true);
  const form = useForm<NewProfile>({ resolver, defaultValues: initialDraft ?? EMPTY_PROFILE });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(profileDraftChanged(values)),
      }),
    [subscribe, dispatch],
  );

  const model = useFormSubmit(
    form,
    async (profile) => {
      const { error } = await createProfile.run({ ...profile, language }, { handledCodes: 'all' });
      if (error?.code === 'unauthenticated') await backend.signOut();
      return error;
    },
    { registration_taken: 'vehicle.regNumber' },
  );
  return { ...model, onChangeNumber: () => void backend.signOut() };
}
