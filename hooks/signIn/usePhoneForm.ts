import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { phoneSchema } from '@/domain/account/phone';
import { useCodeRequest } from '@/hooks/signIn/useCodeRequest';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { phoneSubmitted, selectPhoneDraft } from '@/store/slices/signInSlice';
import type { FormModel } from '@/types/form';

const resolver = yupResolver(object({ phone: phoneSchema }));

export function usePhoneForm(): FormModel<{ phone: string }> {
  const dispatch = useAppDispatch();
  const { sendCode } = useCodeRequest();
  const form = useForm({ resolver, defaultValues: { phone: useAppSelector(selectPhoneDraft) } });

  return useFormSubmit(form, ({ phone }) => {
    dispatch(phoneSubmitted(form.getValues('phone')));
    return sendCode(phone);
  });
}
