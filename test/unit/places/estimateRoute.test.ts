import { estimateRoadDistanceM, estimateRoute, routeSettingsSchema } from '@/domain/geo/estimateRoute';

const FROM = { lat: 12.9, lng: 77.6 };
const TO = { lat: 12.95, lng: 77.6 };

describe('estimateRoadDistanceM', () => {
  it.each([
    [500, 1.66],
    [5000, 1.47],
    [90_000, 1.3],
  ])('multiplies %i m by %f', (straightDistanceM, expectedFactor) => {
    expect(estimateRoadDistanceM(straightDistanceM) / straightDistanceM).toBeCloseTo(expectedFactor);
  });
});

describe('estimateRoute', () => {
  it.each([
    ['2027-01-06T03:00+05:30', 36],
    ['2027-01-06T18:59+05:30', 15],
    ['2027-01-08T09:00+05:30', 17],
    ['2027-01-09T09:00+05:30', 25],
    ['2027-01-10T18:40Z', 32],
  ])('uses the speed for the hour and weekday in India at %s', (departure, expectedSpeedKmh) => {
    const { distanceM, durationS } = estimateRoute(FROM, TO, Date.parse(departure));
    expect((3.6 * distanceM) / durationS).toBeCloseTo(expectedSpeedKmh, 1);
  });

  it('applies the settings, with the highway speed beyond highwayAfterKm', () => {
    const settings = routeSettingsSchema.validateSync({
      roadFactorAt1Km: 2,
      roadFactorDecay: 0,
      speedKmhByHour: Array(24).fill(18),
      highwayAfterKm: 5,
      highwaySpeedKmh: 36,
    });
    expect(estimateRoute(FROM, TO, Date.parse('2027-01-06T12:00+05:30'), settings)).toEqual({
      distanceM: 11_120,
      durationS: 1000 + 612,
    });
  });

  it.each([{ speedKmhByHour: [20] }, { roadFactorAt1Km: 0.5 }, { roadFactr: 1.4 }])(
    'rejects the settings %j',
    (settings) => {
      expect(() => routeSettingsSchema.validateSync(settings)).toThrow(Object.keys(settings)[0]);
    },
  );
});
