import { spawnSync } from 'node:child_process';
import { truncateSync } from 'node:fs';
import path from 'node:path';

import { IMPORTED_PLACES_FILE, readPlaceList } from '@/functions/src/gateways/geo/placeFiles';
import { importPlaces, type ImportOptions } from '@/scripts/places/importPlaces';
import { MAX_FILE_BYTES } from '@/scripts/places/readTextFile';

import { createDataDirectory, writeInputFile } from './temporaryDataDirectory';

const CLEAN_CSV =
  'name,name_kn,category,lat,lng\nNeem Park,ಬೇವು ಉದ್ಯಾನ,park,12.91,77.61\nChai Adda,,cafe,12.92,77.62\n';
const CLEAN_PLACES = [
  { name: 'Neem Park', kind: 'park', lat: 12.91, lng: 77.61, aliases: ['ಬೇವು ಉದ್ಯಾನ'] },
  { name: 'Chai Adda', kind: 'food', lat: 12.92, lng: 77.62 },
];

let dataDirectory: string;
beforeEach(() => {
  dataDirectory = createDataDirectory();
});

function readImportedList() {
  return readPlaceList(path.join(dataDirectory, IMPORTED_PLACES_FILE));
}

async function importContent(content: string | Buffer, options: Partial<ImportOptions> = {}) {
  const logLines: string[] = [];
  const filePath = writeInputFile(dataDirectory, 'input.txt', content);
  await importPlaces([filePath], { dataDirectory, log: (line) => logLines.push(line.trim()), ...options });
  return { ...(await readImportedList()), logLines };
}

function createGeoJson(...features: [properties: object | null, type: string, coordinates: unknown][]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map(([properties, type, coordinates]) => ({
      type: 'Feature',
      properties,
      geometry: { type, coordinates },
    })),
  });
}

describe('CSV', () => {
  it.each([
    ['no changes', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['pipes', CLEAN_CSV.replaceAll(',', '|')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['a BOM and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
    ['other header names', CLEAN_CSV.replace(/.*/, ' Place Name ,NAME:KN,Type,Latitude (deg),LONGITUDE')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')],
    ['a title above the header', `Places; "draft, 2027\n\n${CLEAN_CSV}`],
    ['padded values', CLEAN_CSV.replaceAll(',', '\u00a0, ')],
    ['degrees, minutes and seconds', CLEAN_CSV.replace('12.91', '12° 54′ 36″ N').replace('77.61', '77.61°E')],
  ])('reads a file with %s', async (_, content) => {
    expect((await importContent(content)).places).toEqual(CLEAN_PLACES);
  });

  it('counts duplicates and skipped rows by cause', async () => {
    const { places, logLines } = await importContent(
      `${CLEAN_CSV}CHAI-ADDA,,,12.9201,77.6199\n,,,12.9,77.6\nA,,,,77.6\nB,,,n/a,77.6\nC,,,51.5,0.1\nD,,,77.6,12.9\nE, F,,,12.9,77.6\n`,
    );
    expect(places).toEqual(CLEAN_PLACES);
    expect(logLines.slice(1, 7)).toEqual([
      '9 rows: 2 added, 1 duplicates',
      '1 skipped: no name',
      '2 skipped: missing or invalid coordinates',
      '1 skipped: outside India',
      '1 skipped: latitude and longitude swapped',
      '1 skipped: more fields than the header',
    ]);
  });

  it('adds to earlier imports without repeating them, unless told to replace them', async () => {
    const otherCsv = 'name,lat,lng\nChai Adda,13.1,77.5';
    await importContent(CLEAN_CSV);
    expect((await importContent(CLEAN_CSV)).places).toEqual(CLEAN_PLACES);
    expect((await importContent(otherCsv)).places).toHaveLength(3);
    expect((await importContent(otherCsv, { replace: true, kind: 'shop' })).places).toMatchObject([
      { kind: 'shop' },
    ]);
  });
});

it('reads GTFS stops with their translations and attributions', async () => {
  writeInputFile(dataDirectory, 'attributions.txt', 'organization_name\nCity Transit\n');
  writeInputFile(
    dataDirectory,
    'translations.txt',
    'table_name,field_name,language,translation,record_id\nstops,stop_name,hi,नदी,S\n',
  );
  const { places, credits } =
    await importContent(`stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
S,River,12.9,77.6,1,
P,River,12.9,77.6,0,S
E,River Gate A,12.9,77.6,2,S
B,Old Mill,12.8,77.5,,`);
  expect(places).toEqual([
    { name: 'River Metro Station', kind: 'metro_station', lat: 12.9, lng: 77.6, aliases: ['नदी'] },
    { name: 'Old Mill', kind: 'bus_stop', lat: 12.8, lng: 77.5 },
  ]);
  expect(credits).toEqual(['City Transit']);
});

it('reads an OpenStreetMap GeoJSON export and credits it', async () => {
  const ring = [
    [77, 12],
    [77.2, 12],
    [77.2, 12.2],
    [77, 12],
  ];
  const { places, credits } = await importContent(
    createGeoJson(
      [
        { '@id': 'node/1', name: 'ಕೋಟೆ', 'name:en': 'Fort', old_name: 'Kote;Qila', place: 'suburb' },
        'Point',
        [77.6, 12.9, 900],
      ],
      [{ name: 'Neem Park', leisure: 'park' }, 'Polygon', [ring]],
      [{ name: 'Mill Road', highway: 'residential' }, 'LineString', ring.slice(0, 3)],
      [{ name: 'Blue Line', type: 'route' }, 'LineString', ring],
      [{ name: 'Unplaced' }, 'Point', null],
      [null, 'Point', [77.6, 12.9]],
    ),
  );
  expect(places).toEqual([
    { name: 'Fort', kind: 'locality', lat: 12.9, lng: 77.6, aliases: ['ಕೋಟೆ', 'Kote', 'Qila'] },
    { name: 'Neem Park', kind: 'park', lat: 12.1, lng: 77.1 },
    { name: 'Mill Road', kind: 'road', lat: 12, lng: 77.2 },
  ]);
  expect(credits).toEqual(['© OpenStreetMap contributors (ODbL)']);
});

describe('a refused file', () => {
  async function expectRefusal(filePath: string, expectedMessage: string) {
    await importContent(CLEAN_CSV);
    const validPath = writeInputFile(dataDirectory, 'valid.csv', 'name,lat,lng\nNew Place,13,77');
    await expect(importPlaces([validPath, filePath], { dataDirectory, replace: true })).rejects.toThrow(
      expectedMessage,
    );
    expect((await readImportedList()).places).toEqual(CLEAN_PLACES);
  }

  it.each([
    ['Latin-1', Buffer.from('name,lat,lng\nCafé,12.9,77.6', 'latin1'), 'not UTF-8'],
    ['UTF-16 without a BOM', Buffer.from('name,lat,lng\nCafe,12.9,77.6', 'utf16le'), 'not UTF-8'],
    ['swapped columns', CLEAN_CSV.replace('lat,lng', 'lng,lat'), 'swapped in 2 of 2 rows'],
    ['swapped GeoJSON positions', createGeoJson([{ name: 'A' }, 'Point', [12.9, 77.6]]), 'swapped'],
    ['a missing column', 'name,lat\nA,12.9', 'no header'],
    ['no content', '', 'no header'],
    ['no usable row', 'name,lat,lng\nLondon,51.5,-0.1', '1 skipped: outside India'],
    ['an unbalanced quote', CLEAN_CSV.replace('Chai', '"Chai'), 'line 3 has an unbalanced quote'],
    ['truncated JSON', '{"type":"FeatureCollection","features":[', 'invalid JSON'],
    ['other JSON', '[{"name":"A"}]', 'not a GeoJSON FeatureCollection'],
  ])('changes nothing: %s', async (_, content, expectedMessage) => {
    await expectRefusal(writeInputFile(dataDirectory, 'invalid.csv', content), expectedMessage);
  });

  it('changes nothing: over the size limit', async () => {
    const filePath = writeInputFile(dataDirectory, 'large.csv', CLEAN_CSV);
    truncateSync(filePath, MAX_FILE_BYTES + 1);
    await expectRefusal(filePath, 'the size limit is 100 MB');
  });

  it('makes the command exit with status 1 and name the cause', () => {
    const commandArguments = [
      '--import',
      'tsx',
      'scripts/places/main.ts',
      '--data-directory',
      dataDirectory,
      'missing.csv',
    ];
    expect(spawnSync(process.execPath, commandArguments, { encoding: 'utf8' })).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Nothing was imported.*missing.csv: the file does not exist/),
    });
  });
});
