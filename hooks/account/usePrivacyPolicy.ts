import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';

/** Returns a function that opens the policy in the browser, or null if the build has no policy URL. */
export function usePrivacyPolicy(): (() => void) | null {
  const { t } = useTranslation();
  const { privacyPolicyUrl } = useServices();
  const openUrl = useOpenUrl(t('account.privacyPolicyFailed'));
  return privacyPolicyUrl ? () => openUrl(privacyPolicyUrl) : null;
}
