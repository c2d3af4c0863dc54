import fc from 'fast-check';

import { calculateDistanceM, type Point } from '@/domain/geo/point';
import curatedList from '@/functions/data/places/bengaluru.json';
import { createBundledGeoService } from '@/functions/src/gateways/geo/bundledGeoService';
import type { GeoService } from '@/functions/src/gateways/geo/geoService';
import { IMPORTED_PLACES_FILE } from '@/functions/src/gateways/geo/placeFiles';
import { PLACE_KINDS } from '@/functions/src/gateways/geo/placeKinds';
import { buildTownList } from '@/scripts/places/buildTownList';
import { importPlaces } from '@/scripts/places/importPlaces';

import { createDataDirectory, writeInputFile } from './temporaryDataDirectory';

const KORAMANGALA = { lat: 12.935, lng: 77.625 };
const WHITEFIELD = { lat: 12.97, lng: 77.75 };

async function searchLabels(service: GeoService, query: string, biasPoint: Point = KORAMANGALA) {
  return (await service.searchPlaces(query, biasPoint)).places.map(({ label }) => label);
}

it('bundles uniquely named Bengaluru places of known kinds', () => {
  const { places } = curatedList;
  expect(new Set(places.map(({ name }) => name)).size).toBe(places.length);
  expect(
    places.filter((place) => !(place.kind in PLACE_KINDS) || calculateDistanceM(place, KORAMANGALA) > 40_000),
  ).toEqual([]);
});

describe('with the bundled places', () => {
  const directory = createDataDirectory();
  const service = createBundledGeoService(directory);
  beforeAll(() => buildTownList(directory));

  it.each([
    ['a prefix', 'kor', 'Koramangala'],
    ['case and spaces', '  CUBBON   park ', 'Cubbon Park'],
    ['a missing letter', 'jaynagar', 'Jayanagar'],
    ['transposed letters', 'hebbla', 'Hebbal'],
    ['another spelling', 'Yashavantapura', 'Yeshwanthpur'],
    ['joined words', 'churchstreet', 'Church Street'],
    ['joined words in a longer query', 'manyatha techpark gate 2', 'Manyata Tech Park'],
    ['a shortened -ahalli', 'marthalli', 'Marathahalli'],
    ['English dge in Devanagari', 'मारथहल्ली ब्रिज', 'Marathahalli Bridge'],
    ['English hard ch in Devanagari', 'क्राइस्ट यूनिवर्सिटी', 'Christ University'],
    ['a split word', 'white field', 'Whitefield'],
    ['dotted initials', 'J.P. Nagar', 'JP Nagar'],
    ['an initialism', 'rmm', 'Royal Meenakshi Mall'],
    ['abbreviations', 'kr puram rly stn', 'KR Puram Railway Station'],
    ['a former name', 'ulsoor', 'Halasuru'],
    ['a former town name', 'Bombay', 'Mumbai'],
    ['a town without its diacritics', 'Hosur', 'Hosur'],
    ['an ordinal in words', 'fifth block koramangala', 'Koramangala 5th Block'],
    ['a full address', '#12, 5th Cross, Koramangala 4th Block, Bengaluru 560034', 'Koramangala 4th Block'],
    ['a landmark with its locality', 'fortis hospital vasanth nagar', 'Fortis Hospital Cunningham Road'],
    ['a Kannada alias', 'ಹಲಸೂರು ಕೆರೆ', 'Ulsoor Lake'],
    ['English in Kannada script', 'ಚರ್ಚ್ ಸ್ಟ್ರೀಟ್', 'Church Street'],
    ['Kannada digits', 'ಜಯನಗರ ೯ನೇ ಬ್ಲಾಕ್', 'Jayanagar 9th Block'],
    ['Devanagari', 'इंदिरानगर', 'Indiranagar'],
    ['initials in Devanagari', 'सीएमएच रोड', 'CMH Road'],
  ])('finds a place by %s', async (_, query, expectedLabel) => {
    expect((await searchLabels(service, query))[0]).toBe(expectedLabel);
  });

  it('returns the position, locality and credits without a bias point', async () => {
    const { places, credits } = await service.searchPlaces('sony signal');
    expect(places[0]).toEqual({
      label: 'Sony World Junction',
      localityLabel: 'Koramangala, Bengaluru',
      lat: 12.937,
      lng: 77.627,
    });
    expect(credits).toEqual(['GeoNames (CC BY 4.0)']);
  });

  it('distinguishes towns of one name by state', async () => {
    const { places } = await service.searchPlaces('Bilaspur');
    expect(places.map(({ localityLabel }) => localityLabel)).toEqual(
      expect.arrayContaining(['Chhattisgarh', 'Himachal Pradesh']),
    );
  });

  it('accepts pasted coordinates', async () => {
    const { places } = await service.searchPlaces('12.9371, 77.6272');
    expect(places).toMatchObject([{ label: 'Near Sony World Junction', lat: 12.9371, lng: 77.6272 }]);
  });

  it.each(['', '   ', '%%% .* (', '🛺🛺🛺', 'zzzqqq', 'xq'.repeat(50_000)])(
    'finds nothing for unusable query %#',
    async (query) => {
      expect(await searchLabels(service, query)).toEqual([]);
    },
  );

  it('returns at most 8 places for any text', async () => {
    const indicText = fc.string({
      unit: fc.integer({ min: 0x900, max: 0xd7f }).map((code) => String.fromCharCode(code)),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'binary' }), indicText),
        async (query) => {
          expect((await searchLabels(service, query)).length).toBeLessThanOrEqual(8);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each([
    [{ lat: 12.9372, lng: 77.6268 }, 'Near Sony World Junction', 'Koramangala, Bengaluru'],
    [{ lat: 12.972, lng: 77.752 }, 'Near Whitefield', 'Whitefield, Bengaluru'],
    [{ lat: 26.92, lng: 70.9 }, 'Near Jaisalmer', 'Jaisalmer'],
  ])('describes %j as %s', async (point, label, localityLabel) => {
    expect(await service.reverseGeocode(point)).toEqual({ label, localityLabel });
  });

  it('names the locality, not the landmark, for offers', async () => {
    expect(await service.findLocality({ lat: 12.937, lng: 77.627 })).toBe('Koramangala');
  });
});

describe('with imported places', () => {
  const CSV = `name,category,locality,lat,lng
Chai Adda,cafe,,12.9351,77.6251
Chai Adda,cafe,,12.9701,77.7501
Orion Mall,mall,,13.01234,77.55432
Cubbon Park,bus_stop,,12.977,77.594
Sitar Works,shop,Lanka,25.28,83.0`;

  async function createImportedService() {
    const dataDirectory = createDataDirectory();
    await importPlaces([writeInputFile(dataDirectory, 'city.csv', CSV)], {
      dataDirectory,
      credits: ['City survey'],
    });
    return { dataDirectory, service: createBundledGeoService(dataDirectory) };
  }

  it('ranks the closest branch first, unless the query names a locality', async () => {
    const { service } = await createImportedService();
    const findFirstLocality = async (query: string, biasPoint: Point) =>
      (await service.searchPlaces(query, biasPoint)).places[0]?.localityLabel;
    expect(await findFirstLocality('chai adda', KORAMANGALA)).toBe('Koramangala, Bengaluru');
    expect(await findFirstLocality('chai adda', WHITEFIELD)).toBe('Whitefield, Bengaluru');
    expect(await findFirstLocality('chai adda whitefield', KORAMANGALA)).toBe('Whitefield, Bengaluru');
  });

  it('lists a curated place once, at its imported position, with the credit', async () => {
    const { service } = await createImportedService();
    const { places, credits } = await service.searchPlaces('orion mall');
    expect(places.filter(({ label }) => label === 'Orion Mall')).toMatchObject([
      { lat: 13.01234, lng: 77.55432 },
    ]);
    expect(credits).toEqual(['City survey']);
  });

  it('does not move a curated place to a bus stop of the same name', async () => {
    const { service } = await createImportedService();
    expect((await service.searchPlaces('cubbon park')).places[0]).toMatchObject({ lat: 12.976, lng: 77.593 });
  });

  it('serves localities and routes without reading the imported places', async () => {
    const { service, dataDirectory } = await createImportedService();
    writeInputFile(dataDirectory, IMPORTED_PLACES_FILE, 'invalid JSON');
    expect(await service.findLocality({ lat: 25.281, lng: 83.001 })).toBe('Lanka');
    expect(service.estimateRoute(KORAMANGALA, WHITEFIELD, 0).distanceM).toBeGreaterThan(14_000);
    await expect(service.searchPlaces('chai')).rejects.toThrow('JSON');
  });
});

it('estimates routes with the settings file', () => {
  const directory = createDataDirectory();
  writeInputFile(directory, 'routeSettings.json', '{ "roadFactorAt1Km": 1, "roadFactorDecay": 0 }');
  expect(createBundledGeoService(directory).estimateRoute(KORAMANGALA, WHITEFIELD, 0).distanceM).toBe(
    Math.round(calculateDistanceM(KORAMANGALA, WHITEFIELD)),
  );
});
