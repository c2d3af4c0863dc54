import { simulateCity } from '@/test/support/simulation/simulateCity';

// The server logs every injected gateway failure.
jest.mock('firebase-functions/logger');

const options = {
  seed: Number(process.env.SIMULATION_SEED ?? 1),
  driverCount: Number(process.env.SIMULATION_DRIVER_COUNT ?? 12),
  rideCount: Number(process.env.SIMULATION_RIDE_COUNT ?? 30),
};
const TIMEOUT_MS = 120_000 + options.rideCount * 3_000;

it(
  `ends every ride and keeps every invariant under faults with ${JSON.stringify(options)}`,
  async () => {
    const report = await simulateCity(options);
    if (process.env.SIMULATION_RIDE_COUNT) console.log(JSON.stringify(report, null, 2));

    expect(report.failures).toEqual([]);
    expect(report.endedRideCount).toBe(options.rideCount);
    expect(report.rideCounts.completed).toBeGreaterThan(options.rideCount / 3);
    expect(Object.values(report.faultCounts).filter(Boolean).length).toBeGreaterThan(10);
  },
  TIMEOUT_MS,
);

it('produces identical rides when a seed is replayed', async () => {
  const replayOptions = { seed: 7, driverCount: 3, rideCount: 4 };
  const first = await simulateCity(replayOptions);
  const second = await simulateCity(replayOptions);
  expect(first.failures).toEqual([]);
  expect(second.digest).toBe(first.digest);
});
