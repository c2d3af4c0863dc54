interface PlaceKindProperties {
  /** From 0 to 1: how likely a rider means a place of this kind when several names match equally. */
  prominence: number;
  /** Words that match a place of this kind even if its name lacks them. */
  keywords: string;
  /** Set for areas only: the typical distance from the centre to the boundary. */
  areaRadiusM?: number;
}

const propertiesByKind = {
  city: { prominence: 1, keywords: '', areaRadiusM: 30_000 },
  town: { prominence: 0.75, keywords: '', areaRadiusM: 2000 },
  locality: { prominence: 0.9, keywords: '', areaRadiusM: 2000 },
  neighbourhood: { prominence: 0.6, keywords: '', areaRadiusM: 800 },
  airport: { prominence: 0.9, keywords: 'airport' },
  railway_station: { prominence: 0.75, keywords: 'railway station' },
  metro_station: { prominence: 0.7, keywords: 'metro station' },
  bus_station: { prominence: 0.6, keywords: 'bus station stop' },
  bus_stop: { prominence: 0.3, keywords: 'bus stop' },
  mall: { prominence: 0.65, keywords: 'mall' },
  tech_park: { prominence: 0.6, keywords: 'tech park' },
  landmark: { prominence: 0.55, keywords: '' },
  junction: { prominence: 0.5, keywords: 'junction' },
  hospital: { prominence: 0.45, keywords: 'hospital' },
  college: { prominence: 0.45, keywords: 'college' },
  park: { prominence: 0.4, keywords: 'park' },
  lake: { prominence: 0.35, keywords: 'lake' },
  road: { prominence: 0.35, keywords: 'road' },
  venue: { prominence: 0.35, keywords: '' },
  hotel: { prominence: 0.3, keywords: 'hotel' },
  school: { prominence: 0.3, keywords: 'school' },
  government: { prominence: 0.3, keywords: 'office' },
  place_of_worship: { prominence: 0.3, keywords: '' },
  residential: { prominence: 0.25, keywords: 'apartments' },
  office: { prominence: 0.25, keywords: 'office' },
  food: { prominence: 0.2, keywords: 'restaurant' },
  clinic: { prominence: 0.2, keywords: 'clinic' },
  bank: { prominence: 0.2, keywords: 'bank' },
  fuel: { prominence: 0.2, keywords: 'petrol pump' },
  shop: { prominence: 0.2, keywords: 'shop' },
  other: { prominence: 0.2, keywords: '' },
} satisfies Record<string, PlaceKindProperties>;

export type PlaceKind = keyof typeof propertiesByKind;

export const PLACE_KINDS: Record<PlaceKind, PlaceKindProperties> = propertiesByKind;

export function isAreaKind(kind: PlaceKind): boolean {
  return PLACE_KINDS[kind].areaRadiusM !== undefined;
}
