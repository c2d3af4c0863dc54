import { object } from 'yup';

import { phoneSchema } from '@/domain/account/phone';
import { optionalLanguageSchema } from '@/domain/account/profileSchemas';
import { signInCodeSchema } from '@/domain/account/signInCode';
import { defineOperation } from '@/domain/api/defineOperation';

export const signInOperations = {
  requestCode: defineOperation(
    'public',
    object({ phone: phoneSchema, language: optionalLanguageSchema }).exact(),
  ),
  verifyCode: defineOperation(
    'public',
    object({ phone: phoneSchema, code: signInCodeSchema }).exact(),
  ).withResult<{ token: string }>(),
};
