import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInCodeSchema } from '@/domain/account/signInCode';
import type { ApiError } from '@/domain/api/errors';
import { useCodeRequest } from '@/hooks/signIn/useCodeRequest';
import { useCommand } from '@/hooks/useCommand';
import { useServerTime } from '@/hooks/useServerTime';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { translateError } from '@/locales/translateError';
import { convertToApiError } from '@/services/backend/errors';
import { showToast } from '@/services/toast';
import { codeDismissed, type CodeRequest } from '@/store/slices/signInSlice';
import type { CodeFormModel } from '@/types/signIn';

/** An SMS can take this long to arrive, and a new code voids the one in transit. */
const RESEND_DELAY_S = 30;
const VOID_CODE_ERRORS: ApiError['code'][] = ['code_expired', 'code_locked'];

export function useCodeForm({ phone, sentAt }: CodeRequest): CodeFormModel {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const { sendCode, isSending } = useCodeRequest();
  const verifyCode = useCommand('verifyCode');
  const elapsedS = Math.max(0, Math.floor((useServerTime(1000) - sentAt) / 1000));
  const [code, setCode] = useState('');
  // A code works once, so its token is kept for a retry after the exchange with Firebase Auth fails.
  const [token, setToken] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [isCodeVoid, setIsCodeVoid] = useState(false);
  const [errors, setErrors] = useState<{ codeError?: string; submitError?: string }>({});

  async function signIn(enteredCode: string): Promise<ApiError | undefined> {
    const { result, error } = token
      ? { result: { token } }
      : await verifyCode.run({ phone, code: enteredCode }, { handledCodes: 'all' });
    if (!result) return error;
    setToken(result.token);
    return backend.signIn(result.token).then(() => undefined, convertToApiError);
  }

  async function submitCode(enteredCode: string): Promise<void> {
    if (isVerifying) return;
    if (!signInCodeSchema.isValidSync(enteredCode)) {
      setErrors({ codeError: t('accountValidation.codeLength') });
      return;
    }
    setErrors({});
    setIsVerifying(true);
    const error = await signIn(enteredCode);
    if (!error) return;
    const isVoid = VOID_CODE_ERRORS.includes(error.code);
    const message = translateError(t, error);
    setIsVerifying(false);
    setIsCodeVoid(isVoid);
    setErrors(isVoid || error.code === 'invalid_code' ? { codeError: message } : { submitError: message });
  }

  async function resendCode(): Promise<void> {
    const error = await sendCode(phone);
    setErrors({ submitError: error && translateError(t, error) });
    if (error) return;
    setCode('');
    setToken(undefined);
    setIsCodeVoid(false);
    showToast('success', t('signIn.resent'));
  }

  return {
    code,
    onChangeCode(newCode) {
      setCode(newCode);
      setErrors({});
    },
    onVerify: (enteredCode) => void submitCode(enteredCode),
    isVerifying,
    codeError: errors.codeError,
    submitError: errors.submitError,
    resendDelayS: isCodeVoid ? 0 : Math.max(0, RESEND_DELAY_S - elapsedS),
    onResend: () => void resendCode(),
    isResending: isSending,
    onChangeNumber: () => dispatch(codeDismissed()),
  };
}
