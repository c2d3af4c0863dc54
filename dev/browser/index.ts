import { registerApp } from '@/app/registerApp';
import { createSimulatedLocation } from '@/dev/app/simulatedLocation';
import { derivePorts } from '@/dev/ports';

import { createBrowserBackend, createBrowserServices } from './browserServices';
import { mountDevPanel } from './panel/mountDevPanel';

const ports = derivePorts('browserApp', Number(window.location.port));
const backend = createBrowserBackend(ports);

registerApp(createBrowserServices(backend, createSimulatedLocation(backend)));
mountDevPanel(backend, ports);
