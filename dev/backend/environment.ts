import path from 'node:path';

import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, type PortName, type Ports } from '@/dev/ports';
import { FUNCTIONS_REGION } from '@/domain/api/operations';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const MAX_PORT_OFFSET = 56_000;

export function getPortOffset(): number {
  const value = process.env.PORT_OFFSET ?? '0';
  const portOffset = Number(value);
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new Error(`PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${value}"`);
  }
  return portOffset;
}

export function getLocalPorts(): Ports {
  return getPorts(getPortOffset());
}

export function getLocalUrl(name: PortName): string {
  return `http://${LOOPBACK_HOST}:${getLocalPorts()[name]}`;
}

export function getFunctionUrl(functionName: string): string {
  return `${getLocalUrl('functions')}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Points the Admin SDK of this process and of its children at the emulators. */
export function setEmulatorEnvironment(): void {
  const ports = getLocalPorts();
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
