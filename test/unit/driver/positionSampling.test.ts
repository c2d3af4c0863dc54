import { correctCaptureTimes, samplePositions } from '@/domain/driver/positionSampling';

const SERVER_TIME = Date.UTC(2027, 0, 4, 6);
const TEN_MINUTES_MS = 600_000;

function createPositions(...times: number[]) {
  return times.map((at) => ({ lat: 12.97, lng: 77.59, heading: 0, accuracyM: 5, at }));
}

function getTimes(positions: { at: number }[]) {
  return positions.map(({ at }) => at);
}

describe('samplePositions', () => {
  it.each([
    ['2 s, as on Android', [2000, 4000, 6000, 8000], [4000, 8000]],
    ['2 s with jitter', [1900, 3850, 6100, 7900], [3850, 7900]],
    ['1 s, as on iOS', [1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000], [4000, 8000]],
  ])('keeps one position each 4 s from ticks of %s', (_name, times, expectedTimes) => {
    expect(getTimes(samplePositions(createPositions(...times), 0, 4000))).toEqual(expectedTimes);
  });

  it('keeps the first position of a ride', () => {
    expect(getTimes(samplePositions(createPositions(10, 20), null, 4000))).toEqual([10]);
  });

  it('continues after the clock is set back', () => {
    expect(getTimes(samplePositions(createPositions(0, 2000, 4000), TEN_MINUTES_MS, 4000))).toEqual([
      0, 4000,
    ]);
  });
});

describe.each([TEN_MINUTES_MS, -TEN_MINUTES_MS])(
  'correctCaptureTimes with a clock offset of %i ms',
  (offsetMs) => {
    const deviceTime = SERVER_TIME - offsetMs;

    it.each([
      ['device', deviceTime],
      ['satellite', SERVER_TIME],
    ])('converts %s time to server time', (_name, now) => {
      const corrected = correctCaptureTimes(createPositions(now - 2500, now - 500), deviceTime, offsetMs);
      expect(getTimes(corrected)).toEqual([SERVER_TIME - 2500, SERVER_TIME - 500]);
    });

    it('never returns a future time', () => {
      const corrected = correctCaptureTimes(createPositions(deviceTime + 3000), deviceTime, offsetMs);
      expect(getTimes(corrected)).toEqual([SERVER_TIME]);
    });
  },
);
