import type { ApiError } from '@/domain/api/errors';
import { useCommand } from '@/hooks/useCommand';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { getServerTime } from '@/store/getServerTime';
import { codeSent, selectCodeRequest, type CodeRequest } from '@/store/slices/signInSlice';

interface CodeRequestModel {
  codeRequest: CodeRequest | null;
  /** Resolves to the failure, if there is one. */
  sendCode: (phone: string) => Promise<ApiError | undefined>;
  isSending: boolean;
}

export function useCodeRequest(): CodeRequestModel {
  const { language } = useLanguage();
  const store = useAppStore();
  const codeRequest = useAppSelector(selectCodeRequest);
  const { run, isPending } = useCommand('requestCode');

  async function sendCode(phone: string): Promise<ApiError | undefined> {
    const { error } = await run({ phone, language }, { handledCodes: 'all' });
    if (error) return error;
    // The response has just updated the clock offset, so it is read from the store, not from this render.
    store.dispatch(codeSent({ phone, sentAt: getServerTime(store.getState()) }));
    return undefined;
  }

  return { codeRequest, sendCode, isSending: isPending };
}
