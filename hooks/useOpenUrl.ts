import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

/** Returns a function that opens a URL in another app, or shows `failureMessage` if none handles it. */
export function useOpenUrl(failureMessage: string): (url: string) => void {
  const { system } = useServices();
  return (url) => void system.openUrl(url).catch(() => showToast('error', failureMessage));
}
