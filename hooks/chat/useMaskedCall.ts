import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { translateError } from '@/locales/translateError';
import { sessionApi } from '@/store/api/sessionApi';

interface MaskedCall {
  isPending: boolean;
  failureMessage: string | undefined;
  startCall: () => void;
  dismissFailure: () => void;
}

export function useMaskedCall(rideId: string): MaskedCall {
  const { t } = useTranslation();
  const { system } = useServices();
  const isCallAvailable = sessionApi.useGetServiceStatusQuery().data?.isCallAvailable ?? true;
  const { run: createCallSession, isPending } = useCommand('createCallSession');
  const [failureMessage, setFailureMessage] = useState<string>();

  async function dialProxyPhone(): Promise<void> {
    if (!isCallAvailable) return setFailureMessage(t('errors.call_unavailable'));
    const { result, error } = await createCallSession({ rideId }, { handledCodes: 'all' });
    if (error) return setFailureMessage(translateError(t, error));
    await system
      .openUrl(`tel:${result.proxyPhone}`)
      .catch(() => setFailureMessage(t('chat.call.dialManually', result)));
  }

  return {
    isPending,
    failureMessage,
    startCall: () => void dialProxyPhone(),
    dismissFailure: () => setFailureMessage(undefined),
  };
}
