import { registerApp } from '@/app/registerApp';
import { createBrowserBackend, createBrowserServices } from '@/dev/browser/browserServices';
import { browserSystem } from '@/dev/browser/browserSystem';
import { addAndroidPrompts } from '@/dev/e2e/androidPrompts';
import { addBackendFaults } from '@/dev/e2e/backendFaults';
import { sharePositionWatch } from '@/dev/e2e/sharePositionWatch';
import { derivePorts, LOOPBACK_HOST } from '@/dev/ports';
import { deviceLocation } from '@/services/device/location';
import type { SystemService } from '@/services/device/system';

/** Reports every request to the test, and opens local pages only. */
const recordingSystem: SystemService = {
  ...browserSystem,
  async openUrl(url) {
    if (new URL(url).hostname === LOOPBACK_HOST) await browserSystem.openUrl(url);
    await window.recordSystemRequest({ kind: 'openUrl', url });
  },
  openSettings: () => window.recordSystemRequest({ kind: 'openSettings' }),
  shareText: (text) => window.recordSystemRequest({ kind: 'shareText', text }),
};

const backend = createBrowserBackend(derivePorts('e2eApp', Number(window.location.port)));
window.signInWithToken = (customToken) => backend.signIn(customToken);

const services = {
  ...createBrowserServices(addBackendFaults(backend), sharePositionWatch(deviceLocation)),
  system: recordingSystem,
};
registerApp(window.location.search === '?androidPrompts' ? addAndroidPrompts(services) : services);
