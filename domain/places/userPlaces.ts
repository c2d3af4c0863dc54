import { calculateDistanceM, type Place } from '@/domain/geo/point';
import { normalizeLine } from '@/domain/normalizeText';
import { createNormalizedSchema } from '@/domain/validation';

export const MAX_RECENT_PLACE_COUNT = 10;
export const MAX_PLACE_NAME_LENGTH = 30;
const SAME_PLACE_RADIUS_M = 50;

export const PRESET_SLOTS = ['home', 'work'] as const;
const CUSTOM_SLOTS = [
  'other1',
  'other2',
  'other3',
  'other4',
  'other5',
  'other6',
  'other7',
  'other8',
] as const;
/** A user has one document for each slot, so the rules bound the number of saved places. */
export const SAVED_PLACE_SLOTS = [...PRESET_SLOTS, ...CUSTOM_SLOTS] as const;

export type PresetSlot = (typeof PRESET_SLOTS)[number];
export type SavedPlaceSlot = (typeof SAVED_PLACE_SLOTS)[number];

export interface DescribedPlace extends Place {
  localityLabel?: string;
}

export interface RecentPlace extends DescribedPlace {
  id: string;
  userId: string;
  usedAt: number;
}

export interface SavedPlaceKey {
  slot: SavedPlaceSlot;
  /** Null for a preset slot, whose name is translated. */
  name: string | null;
}

export interface SavedPlace extends SavedPlaceKey, DescribedPlace {
  userId: string;
}

export const placeNameSchema = createNormalizedSchema(normalizeLine)
  .max(MAX_PLACE_NAME_LENGTH, 'places.nameTooLong')
  .required('places.nameRequired');

export function isPresetSlot(slot: SavedPlaceSlot): slot is PresetSlot {
  return PRESET_SLOTS.some((presetSlot) => presetSlot === slot);
}

export function sortSavedPlaces(places: readonly SavedPlace[]): SavedPlace[] {
  return SAVED_PLACE_SLOTS.flatMap((slot) => places.filter((place) => place.slot === slot));
}

export function findEmptyPresetSlots(places: readonly SavedPlace[]): PresetSlot[] {
  return PRESET_SLOTS.filter((slot) => places.every((place) => place.slot !== slot));
}

export function findEmptyCustomSlot(places: readonly SavedPlace[]): SavedPlaceSlot | undefined {
  return CUSTOM_SLOTS.find((slot) => places.every((place) => place.slot !== slot));
}

/**
 * Returns the entry of `recentPlaces` (newest first) that `place` overwrites: its duplicate, or the oldest
 * entry of a full list.
 */
export function findReplacedRecentPlace(
  recentPlaces: readonly RecentPlace[],
  place: Place,
): RecentPlace | undefined {
  const duplicate = recentPlaces.find((recent) => calculateDistanceM(recent, place) <= SAME_PLACE_RADIUS_M);
  return duplicate ?? recentPlaces[MAX_RECENT_PLACE_COUNT - 1];
}
