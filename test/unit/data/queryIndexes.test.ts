import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '@/dev/backend/environment';
import indexConfig from '@/firestore.indexes.json';
import { DELETION_TREATMENTS } from '@/functions/src/operations/deletion/deletionTreatments';
import { findMissingIndex, type QueryShape } from '@/test/support/indexes/findMissingIndex';

const QUERY_DIRECTORIES = ['functions/src/db/queries', 'services/backend/queries'];
const SOURCE_DIRECTORIES = ['app', 'components', 'functions/src', 'hooks', 'scripts', 'services', 'store'];
const DELETION_STEPS_FILE = path.join(REPOSITORY_ROOT, 'functions/src/operations/deletion/deletionSteps.ts');
const MAX_PARAMETER_COUNT = 4;

function listSourceFiles(directory: string) {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => path.join(REPOSITORY_ROOT, directory, file));
}

/** Calls `buildQuery` with every combination of present and null arguments, since a filter can be optional. */
function listQueryShapes(buildQuery: (...parameters: unknown[]) => QueryShape) {
  return Array.from({ length: 2 ** MAX_PARAMETER_COUNT }, (_, nullMask) => nullMask).flatMap((nullMask) => {
    const parameters = Array.from({ length: MAX_PARAMETER_COUNT }, (_, index) =>
      nullMask & (1 << index) ? null : '1',
    );
    try {
      return [buildQuery(...parameters)];
    } catch (error) {
      // A parameter that is not nullable can make the function throw.
      if (nullMask === 0) throw error;
      return [];
    }
  });
}

const queryFiles = QUERY_DIRECTORIES.flatMap(listSourceFiles);
const queryFunctions = queryFiles.flatMap((file) =>
  Object.entries(jest.requireActual<Record<string, () => QueryShape>>(file)).filter(
    ([, value]) => typeof value === 'function',
  ),
);

describe('firestore.indexes.json', () => {
  it.each(queryFunctions)('has an index for %s', (_name, buildQuery) => {
    for (const query of listQueryShapes(buildQuery)) {
      expect(query.collection).toEqual(expect.any(String));
      expect(findMissingIndex(indexConfig, query)).toBeNull();
    }
  });

  it('has an index for each field that data deletion queries', () => {
    const missingIndexes = Object.entries(DELETION_TREATMENTS).flatMap(([collection, steps]) =>
      (Array.isArray(steps) ? steps : []).flatMap((step) => {
        if (!('field' in step)) return [];
        const operator = step.field.endsWith('Ids') ? 'array-contains' : '==';
        return findMissingIndex(indexConfig, { collection, where: [[step.field, operator, 'id']] }) ?? [];
      }),
    );
    expect(missingIndexes).toEqual([]);
  });

  it('is checked against every query, since no other file defines one', () => {
    const otherFiles = SOURCE_DIRECTORIES.flatMap(listSourceFiles).filter(
      (file) => !queryFiles.includes(file) && file !== DELETION_STEPS_FILE,
    );
    expect(
      otherFiles.filter((file) => /defineQuery\(|\b(where|orderBy): \[/.test(readFileSync(file, 'utf8'))),
    ).toEqual([]);
  });

  it('declares each index and field override once', () => {
    const keys = [
      ...indexConfig.indexes.map((index) => JSON.stringify(index)),
      ...indexConfig.fieldOverrides.map(
        ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
      ),
    ];
    expect(keys).toEqual([...new Set(keys)]);
  });

  it.each<[string, QueryShape]>([
    ['pings (at ASCENDING)', { collection: 'pings', orderBy: ['at', 'asc'] }],
    ['pings (lat ASCENDING)', { collection: 'pings', where: [['lat', '==', 1]] }],
    [
      'driverProfiles (lastSeenAt ASCENDING)',
      { collection: 'driverProfiles', where: [['lastSeenAt', '<', 1]] },
    ],
    [
      'pings (rideId ASCENDING, riderId ASCENDING, at ASCENDING)',
      {
        collection: 'pings',
        where: [
          ['rideId', '==', 'a'],
          ['riderId', '==', 'b'],
        ],
        orderBy: ['at', 'asc'],
      },
    ],
    [
      'rides (status ASCENDING, estFare ASCENDING)',
      {
        collection: 'rides',
        where: [
          ['status', '==', 'started'],
          ['estFare', '>', 1],
        ],
      },
    ],
  ])('lacks the index %s', (expectedIndex, query) => {
    expect(findMissingIndex(indexConfig, query)).toBe(expectedIndex);
  });
});
