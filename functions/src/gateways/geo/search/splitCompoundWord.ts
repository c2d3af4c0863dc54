import {
  findHomophones,
  isCommonWord,
  type PlaceIndex,
} from '@/functions/src/gateways/geo/search/placeIndex';
import { isNumber } from '@/functions/src/gateways/geo/search/tokenize';

const MIN_COMPOUND_LENGTH = 5;
const MIN_PART_LENGTH = 2;
const MAX_PART_LENGTH = 20;
const RESPELLING_COST = 3;
const UNKNOWN_PART_COST = 10;
const UNKNOWN_LETTER_COST = 2;

interface Segmentation {
  parts: string[];
  cost: number;
}

/** Returns the negative log probability of `part` as a word, or Infinity if no name contains it. */
function calculatePartCost(index: PlaceIndex, part: string): number {
  const costs = findHomophones(index, part).map(
    ({ spelling, nameIds }) =>
      Math.log(index.names.length / nameIds.length) + (spelling === part ? 0 : RESPELLING_COST),
  );
  return Math.min(...costs);
}

/**
 * Returns the most probable division of `token` into two or more indexed words, or `[token]` if it has
 * none. Unless `token` is indexed itself, its last part may be unknown: incomplete or mistyped.
 */
export function splitCompoundWord(index: PlaceIndex, token: string): string[] {
  if (token.length < MIN_COMPOUND_LENGTH || isNumber(token) || isCommonWord(index, token)) return [token];
  const isIndexed = index.wordBySpelling.has(token);
  const bestByLength = new Map<number, Segmentation>([[0, { parts: [], cost: 0 }]]);
  for (let start = 0; start < token.length; start++) {
    const head = bestByLength.get(start);
    if (!head) continue;
    const maxEnd = Math.min(start + MAX_PART_LENGTH, start === 0 ? token.length - 1 : token.length);
    for (let end = Math.min(start + MIN_PART_LENGTH, maxEnd); end <= maxEnd; end++) {
      const part = token.slice(start, end);
      const unknownCost =
        end === token.length && !isIndexed ? UNKNOWN_PART_COST + UNKNOWN_LETTER_COST * part.length : Infinity;
      const cost = head.cost + Math.min(calculatePartCost(index, part), unknownCost);
      if (cost < (bestByLength.get(end)?.cost ?? Infinity))
        bestByLength.set(end, { parts: [...head.parts, part], cost });
    }
  }
  return bestByLength.get(token.length)?.parts ?? [token];
}
