import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/account/user';
import type { ApiError } from '@/domain/api/errors';
import { useCommand } from '@/hooks/useCommand';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectClockOffsetMs } from '@/store/slices/deviceSlice';
import { codeSent, selectCodeRequest, type CodeRequest } from '@/store/slices/signInSlice';

interface CodeRequestModel {
  codeRequest: CodeRequest | null;
  /** Resolves to the failure, if there is one. */
  sendCode: (phone: string) => Promise<ApiError | undefined>;
  isSending: boolean;
}

export function useCodeRequest(): CodeRequestModel {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const codeRequest = useAppSelector(selectCodeRequest);
  const { run, isPending } = useCommand('requestCode');

  async function sendCode(phone: string): Promise<ApiError | undefined> {
    const { error } = await run({ phone, language: i18n.language as Language }, { handledCodes: 'all' });
    if (error) return error;
    // The response has just updated the clock offset, so it is read from the store, not from this render.
    dispatch((_dispatch, getState) =>
      dispatch(codeSent({ phone, sentAt: Date.now() + selectClockOffsetMs(getState()) })),
    );
    return undefined;
  }

  return { codeRequest, sendCode, isSending: isPending };
}
