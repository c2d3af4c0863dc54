import fc from 'fast-check';

import { CITY_CENTRE, generateTrace } from '@/bench/places/generateTrace';
import { GPS_FAULTS } from '@/bench/places/gpsFaults';
import { createRandom } from '@/bench/random';
import { estimateRoadDistanceM } from '@/domain/geo/estimateRoute';
import { calculateDistanceM, type PositionSample } from '@/domain/geo/point';
import { measureTrip } from '@/domain/meter/measureTrip';
import { createProjection } from '@/domain/meter/track';
import { calculateMedian } from '@/domain/statistics';

const projection = createProjection(CITY_CENTRE);

function createSample(
  timeS: number,
  northM: number,
  eastM = 0,
  accuracyM: number | null = null,
): PositionSample {
  return { ...projection.toPoint({ x: eastM, y: northM }), at: 1_800_000_000_000 + timeS * 1000, accuracyM };
}

function createLine(distanceM: number, stepM = 25, intervalS = 4) {
  return Array.from({ length: distanceM / stepM + 1 }, (_, index) =>
    createSample(index * intervalS, index * stepM),
  );
}

function expectDistance(samples: PositionSample[], expectedM: number, toleranceM = 3) {
  const { distanceM } = measureTrip(samples);
  expect(distanceM).toBeGreaterThanOrEqual(expectedM - toleranceM);
  expect(distanceM).toBeLessThanOrEqual(expectedM + toleranceM);
}

describe.each([
  { stepM: 5, intervalS: 4 },
  { stepM: 25, intervalS: 4 },
  { stepM: 10, intervalS: 1 },
  { stepM: 100, intervalS: 1 },
  { stepM: 250, intervalS: 4 },
  { stepM: 50, intervalS: 0.02 },
  { stepM: 500, intervalS: 0.1 },
  { stepM: 250, intervalS: 45 },
])('a 2.5 km line in steps of $stepM m every $intervalS s', ({ stepM, intervalS }) => {
  const line = createLine(2500, stepM, intervalS);

  it('is measured exactly', () => expectDistance(line, 2500));

  it('ignores one ping 2 km off the road', () => {
    expectDistance(line.with(3, createSample(3 * intervalS, 3 * stepM, 2000)), 2500);
  });

  it('ignores repeated and reversed pings', () => expectDistance([...line.toReversed(), ...line], 2500));
});

describe('a stationary vehicle', () => {
  it.each([
    ['no samples', []],
    ['one sample', [createSample(0, 0)]],
    ['start and end positions 20 m apart', [createSample(0, 0), createSample(5, 20)]],
    ['the same across a gap', [createSample(0, 0), createSample(600, 20)]],
    ['one outlier between start and end', [createSample(0, 0), createSample(4, 2000), createSample(8, 5)]],
    ['a wrong end position', [0, 1, 2, 3, 4, 2000].map((northM, index) => createSample(index * 4, northM))],
  ])('measures 0 m for %s', (_, samples) => {
    expect(measureTrip(samples)).toMatchObject({ distanceM: 0, estimatedDistanceM: 0 });
  });

  it.each([
    ['circular', (index: number) => [25 * Math.sin(index / 2), 25 * Math.cos(index / 2)] as const],
    ['alternating', (index: number) => [0, index % 2 ? 20 : -20] as const],
    ['irregular', (index: number) => [30 * Math.sin(index * 1.7), 30 * Math.cos(index * 2.3)] as const],
  ])('does not bill five minutes of %s drift', (_, getDrift) => {
    const parked = Array.from({ length: 75 }, (_, index) => {
      const [northM, eastM] = getDrift(index);
      return createSample(164 + index * 4, 1000 + northM, eastM);
    });
    const departure = Array.from({ length: 41 }, (_, index) =>
      createSample(464 + index * 4, 1000 + index * 25),
    );
    expectDistance(parked, 0);
    expectDistance([...createLine(1000), ...parked, ...departure], 2000, 25);
  });
});

describe('gaps', () => {
  it('estimates the road distance from start and end positions alone', () => {
    const expectedM = Math.round(estimateRoadDistanceM(3000));
    expect(measureTrip([createSample(0, 0), createSample(900, 3000)])).toMatchObject({
      distanceM: expectedM,
      estimatedDistanceM: expectedM,
    });
  });

  it('bridges a short gap on a straight road with the straight line', () => {
    expect(measureTrip(createLine(2500).toSpliced(41, 19))).toMatchObject({
      distanceM: 2500,
      estimatedDistanceM: 500,
    });
  });

  it('uses the road factor when pings stop for most of the trip', () => {
    expectDistance([...createLine(500), createSample(1800, 6500)], 500 + estimateRoadDistanceM(6000));
  });

  it('estimates nothing for a gap while parked', () => {
    expect(measureTrip([...createLine(1000), createSample(400, 1003)]).estimatedDistanceM).toBe(0);
  });
});

describe('measureTrip', () => {
  it('bills both directions of a U-turn', () => {
    const samples = Array.from({ length: 81 }, (_, index) =>
      createSample(index * 4, 1000 - Math.abs(index - 40) * 25),
    );
    expectDistance(samples, 2000, 20);
  });

  it('measures a fast line that follows a long wait', () => {
    const samples = Array.from({ length: 86 }, (_, index) =>
      createSample(index * 4, Math.max(0, index - 75) * 250),
    );
    expectDistance(samples, 2500);
  });

  it('ignores a lone ping far off the road during a gap', () => {
    expectDistance(createLine(2500).toSpliced(40, 23, createSample(204, 1275, 800)), 2500);
  });

  it('bills a plausible detour that a lone ping shows during a gap', () => {
    const samples = createLine(2500).map((sample, index) =>
      index > 50 ? { ...sample, at: sample.at + 400_000 } : sample,
    );
    expect(measureTrip([...samples, createSample(400, 1250, 800)]).distanceM).toBeGreaterThan(4000);
  });

  it('ignores a shifted run that is longer than the track before it', () => {
    const samples = Array.from({ length: 61 }, (_, index) =>
      createSample(index * 4, index * 25, index >= 5 && index < 28 ? 2000 : 0),
    );
    expectDistance(samples, 1500);
  });

  it('ignores a parked position that alternates between two points 150 m apart', () => {
    const parked = [3, 14, 4, 12, 20, 15, 6].flatMap((count, runIndex) =>
      Array<number>(count).fill(150 * (runIndex % 2)),
    );
    const samples = parked.map((eastM, index) => createSample(164 + index * 4, 1000, eastM));
    expectDistance([...createLine(1000), ...samples], 1000, 10);
  });

  it('measures pings that all carry the time at which a gap ended', () => {
    const samples = Array.from({ length: 101 }, (_, index) =>
      createSample(
        index > 40 && index < 60 ? 240 - (60 - index) / 100 : index * 4,
        Math.min(index, 50) * 25,
        Math.max(index - 50, 0) * 25,
      ),
    );
    expectDistance(samples, 2500, 10);
  });

  it('ignores earlier positions that are repeated with a later timestamp', () => {
    const line = createLine(2500);
    const stale = line
      .filter((_, index) => index % 7 === 3)
      .map((sample) => ({ ...sample, at: sample.at + 10_000 }));
    expectDistance([...line, ...stale], 2500);
  });

  it('drops pings that report poor accuracy', () => {
    const samples = Array.from({ length: 101 }, (_, index) => {
      const errorM = Math.max(0, 300 - Math.abs(index - 50) * 30);
      return createSample(index * 4, index * 25, errorM, errorM > 0 ? 400 : 8);
    });
    expectDistance(samples, 2500);
  });

  it('measures a phone that always reports poor accuracy', () => {
    expectDistance(
      createLine(2500).map((sample) => ({ ...sample, accuracyM: 150 })),
      2500,
    );
  });

  it('returns at most 100 path points, from the start to the end', () => {
    const { samples } = generateTrace(createRandom(3), 3 * 3600);
    const { path } = measureTrip(samples);
    expect(path.length).toBeLessThanOrEqual(100);
    expect(calculateDistanceM(path[0]!, samples[0]!)).toBeLessThan(5);
    expect(calculateDistanceM(path.at(-1)!, samples.at(-1)!)).toBeLessThan(5);
  });

  it.each(Object.entries(GPS_FAULTS))(
    'keeps the median error under 4%% with the fault: %s',
    (_, addFault) => {
      const random = createRandom(2);
      const errors = Array.from({ length: 7 }, () => {
        const { samples, trueDistanceM } = generateTrace(random, 1200);
        return Math.abs(measureTrip(addFault(samples, random)).distanceM / trueDistanceM - 1);
      });
      expect(calculateMedian(errors)).toBeLessThan(0.04);
    },
  );

  it('returns finite results for arbitrary samples', () => {
    const offsetM = fc.oneof(
      fc.integer({ min: -60, max: 60 }),
      fc.integer({ min: -50_000, max: 50_000 }),
      fc.constant(NaN),
    );
    const timeS = fc.oneof(
      fc.nat(20),
      fc.nat(20_000),
      fc.nat(50).map((count) => count / 1000),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(timeS, offsetM, offsetM), { maxLength: 40, size: 'max' }), (rows) => {
        const { distanceM, estimatedDistanceM, path } = measureTrip(rows.map((row) => createSample(...row)));
        expect(Number.isInteger(distanceM)).toBe(true);
        expect(estimatedDistanceM).toBeLessThanOrEqual(distanceM);
        expect(path.every((point) => calculateDistanceM(point, CITY_CENTRE) < 150_000)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
