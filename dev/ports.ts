export const DEV_PROJECT_ID = 'demo-tipahi';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  browserApp: 8081,
  phoneApp: 8082,
  functions: 5001,
  hub: 5002,
  logging: 5003,
  eventarc: 5004,
  tasks: 5005,
  firestoreWebsocket: 5006,
  e2eApp: 5007,
  checkout: 5008,
};

export type PortName = keyof typeof BASE_PORTS;
export type Ports = Record<PortName, number>;

/** `npm test` adds this to PORT_OFFSET, so it runs beside `npm run dev` and offsets 20 apart stay disjoint. */
export const TEST_PORT_OFFSET = 10;

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as Ports;
}

/** Derives every port from the one that served the app, so a bundle does not depend on PORT_OFFSET. */
export function derivePorts(name: PortName, port: number): Ports {
  return getPorts(port - BASE_PORTS[name]);
}
