import { PLACE_KINDS, type PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import { getColumnValue, normalizeColumnName, type PlaceRow } from '@/scripts/places/placeRow';

/** Other category names and OpenStreetMap tag values for each kind. */
const KIND_ALIASES: Partial<Record<PlaceKind, string>> = {
  locality: 'suburb village',
  neighbourhood: 'neighborhood quarter hamlet area',
  airport: 'aerodrome',
  railway_station: 'railway rail train station halt',
  metro_station: 'metro subway lightrail monorail',
  bus_stop: 'bus stop',
  landmark: 'attraction museum monument zoo themepark stadium marketplace',
  college: 'university',
  park: 'garden',
  lake: 'water reservoir',
  road: 'street motorway trunk primary secondary tertiary',
  venue: 'cinema theatre eventsvenue communitycentre sportscentre',
  hotel: 'hostel guesthouse',
  government: 'police postoffice courthouse townhall',
  place_of_worship: 'temple mosque church gurudwara',
  residential: 'apartments apartment',
  food: 'restaurant cafe fastfood pub bar',
  clinic: 'doctors dentist pharmacy',
};

/** In order of precedence: a metro station has both station=subway and railway=station. */
const OSM_KIND_TAGS =
  'place aeroway station railway amenity tourism leisure shop office highway natural building landuse'.split(
    ' ',
  );

const kindByAlias = new Map(
  (Object.keys(PLACE_KINDS) as PlaceKind[]).flatMap((kind) =>
    [kind, ...(KIND_ALIASES[kind]?.split(' ') ?? [])].map(
      (alias) => [normalizeColumnName(alias), kind] as const,
    ),
  ),
);

export function parsePlaceKind(text: string | undefined): PlaceKind | undefined {
  return text ? kindByAlias.get(normalizeColumnName(text)) : undefined;
}

/** Returns the kind that the row's category column or OpenStreetMap tags state, if any. */
export function classifyRow(row: PlaceRow): PlaceKind | undefined {
  if (row.highway === 'residential') return 'road';
  const candidates = [
    getColumnValue(row, 'kind'),
    ...OSM_KIND_TAGS.map((tag) => row[tag]),
    row.shop && 'shop',
    row.office && 'office',
  ];
  return candidates.map(parsePlaceKind).find(Boolean);
}
