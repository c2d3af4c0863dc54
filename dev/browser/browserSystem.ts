import type { SystemService } from '@/services/device/system';
import { showToast } from '@/services/toast';

export const browserSystem: SystemService = {
  openUrl(url) {
    if (/^https?:/.test(url)) window.open(url, '_blank', 'noopener');
    else showToast('info', `On a phone, this opens ${url}`);
    return Promise.resolve();
  },
  openSettings: () => Promise.resolve(showToast('info', 'On a phone, this opens the app’s settings')),
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('info', 'Copied. On a phone, this opens the share sheet');
  },
  playHaptic: () => undefined,
};
