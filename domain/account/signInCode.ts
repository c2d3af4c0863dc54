import { normalizeIdentifier } from '@/domain/normalizeText';
import { createNormalizedSchema } from '@/domain/validation';

export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_CODE_FAILURE_COUNT = 5;

/** The latest code sent to one phone number. `id` is a hash of that number. */
export interface SignInCode {
  id: string;
  codeHash: string;
  salt: string;
  failureCount: number;
  expiresAt: number;
  purgeAt: number;
}

export const signInCodeSchema = createNormalizedSchema(normalizeIdentifier)
  .required('accountValidation.codeLength')
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'accountValidation.codeLength');
