import { registerApp } from '@/app/registerApp';
import { createSimulatedLocation } from '@/dev/app/simulatedLocation';
import { createBrowserBackend, createBrowserServices } from '@/dev/browser/browserServices';
import { mountDevPanel } from '@/dev/browser/panel/mountDevPanel';
import { derivePorts } from '@/dev/ports';

const ports = derivePorts('browserApp', Number(window.location.port));
const backend = createBrowserBackend(ports);

registerApp(createBrowserServices(backend, createSimulatedLocation(backend)));
mountDevPanel(backend, ports);
