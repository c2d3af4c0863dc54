import { cleanText, ImportError, normalizeColumnName, type PlaceRow } from '@/scripts/places/placeRow';

type Position = [lng: number | string, lat: number | string];

function toRecord(value: unknown): Record<string, unknown> {
  return typeof value === 'object' && value !== null ? (value as Record<string, unknown>) : {};
}

function listPositions(coordinates: unknown): Position[] {
  if (!Array.isArray(coordinates) || coordinates.length === 0) return [];
  return Array.isArray(coordinates[0]) ? coordinates.flatMap(listPositions) : [coordinates as Position];
}

function calculateMidrange(values: number[]): number {
  return (
    (values.reduce((min, value) => Math.min(min, value)) +
      values.reduce((max, value) => Math.max(max, value))) /
    2
  );
}

/** Returns the centre of a polygon's bounding box, or the middle vertex of any other geometry. */
function findRepresentativePosition(geometry: unknown): Position | undefined {
  const { type, coordinates, geometries } = toRecord(geometry);
  if (Array.isArray(geometries)) return findRepresentativePosition(geometries[0]);
  const positions = listPositions(coordinates);
  if (positions.length === 0 || (type !== 'Polygon' && type !== 'MultiPolygon')) {
    return positions[Math.floor(positions.length / 2)];
  }
  return [
    calculateMidrange(positions.map(([lng]) => Number(lng))),
    calculateMidrange(positions.map(([, lat]) => Number(lat))),
  ];
}

function convertFeature(feature: unknown): PlaceRow {
  const { properties, geometry } = toRecord(feature);
  const { tags, ...otherProperties } = toRecord(properties);
  const row: PlaceRow = {};
  for (const [key, value] of Object.entries({ ...otherProperties, ...toRecord(tags) })) {
    const values = [value].flat().filter((item) => typeof item === 'string' || typeof item === 'number');
    row[normalizeColumnName(key)] = cleanText(values.join(';'));
  }
  const position = findRepresentativePosition(geometry);
  return position ? { ...row, lng: String(position[0]), lat: String(position[1]) } : row;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError(`invalid JSON: ${(error as SyntaxError).message}`);
  }
}

/** Calls `onRow` with the properties and position of each feature. */
export function parseGeoJson(text: string, onRow: (row: PlaceRow) => void): void {
  const root = toRecord(parseJson(text));
  const features = root.type === 'Feature' ? [root] : root.features;
  if (!Array.isArray(features)) {
    throw new ImportError('the JSON is not a GeoJSON FeatureCollection: it has no "features" array.');
  }
  features.forEach((feature) => onRow(convertFeature(feature)));
}
