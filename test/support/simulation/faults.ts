import { createRandom } from '@/bench/random';

/** The probability of each fault for each request, task, gateway call, ride or phone. */
const FAULT_PROBABILITIES = {
  requestDropped: 0.06,
  requestRepeated: 0.05,
  requestDelayed: 0.08,
  requestReordered: 0.04,
  responseLost: 0.06,
  taskLost: 0.15,
  taskLate: 0.15,
  taskEarly: 0.1,
  taskRepeated: 0.1,
  gatewaySlow: 0.1,
  gatewayFailed: 0.15,
  callbackLate: 0.15,
  callbackRepeated: 0.25,
  driverDisconnected: 0.04,
  clockSkewed: 0.25,
};

export type FaultKind = keyof typeof FAULT_PROBABILITIES;
export type FaultCounts = Record<FaultKind, number>;

export function createFaultCounts() {
  return Object.fromEntries(Object.keys(FAULT_PROBABILITIES).map((kind) => [kind, 0])) as FaultCounts;
}

export function createFaultSource(seed: number, counts: FaultCounts) {
  const random = createRandom(seed);
  const drawBoolean = (probability: number) => random.drawUniform() < probability;
  return {
    ...random,
    drawBoolean,
    drawFault(kind: FaultKind) {
      const isInjected = drawBoolean(FAULT_PROBABILITIES[kind]);
      if (isInjected) counts[kind] += 1;
      return isInjected;
    },
  };
}

export type FaultSource = ReturnType<typeof createFaultSource>;
