import type { Point } from '@/domain/geo/point';
import { isAreaKind, type PlaceKind } from '@/functions/src/gateways/geo/placeKinds';

export interface PlaceRecord extends Point {
  name: string;
  kind: PlaceKind;
  /** Names in other scripts, former names and abbreviations. */
  aliases?: string[];
  /** The containing area. Without it, the closest known area is shown. */
  locality?: string;
  /** Set at load time for places of a curated list, which outrank others of their kind. */
  isCurated?: boolean;
}

/** The format of every place file in functions/data. */
export interface PlaceList {
  credits: string[];
  /** Marks a selection of well-known places whose approximate coordinates yield to imported ones. */
  isCurated?: boolean;
  places: PlaceRecord[];
}

/** Returns a key that is equal for names that differ only in case, spacing or punctuation. */
export function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]+/gu, '');
}

export function isWellKnown({ kind, isCurated = false }: PlaceRecord): boolean {
  return isCurated || isAreaKind(kind);
}

export function listNames({ name, aliases = [] }: PlaceRecord): string[] {
  return [name, ...aliases];
}
