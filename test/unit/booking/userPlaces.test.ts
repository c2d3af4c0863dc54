import {
  findEmptyCustomSlot,
  findReplacedRecentPlace,
  MAX_RECENT_PLACE_COUNT,
  SAVED_PLACE_SLOTS,
} from '@/domain/places/userPlaces';
import { DROP, getPointNearPickup, PICKUP } from '@/test/support/server/places';

describe('findReplacedRecentPlace', () => {
  const recentPlaces = Array.from({ length: MAX_RECENT_PLACE_COUNT }, (_, index) => ({
    ...getPointNearPickup(index * 500),
    id: `place-${index}`,
    userId: 'asha',
    label: 'Near MG Road',
    usedAt: -index,
  }));

  it('returns the entry within 50 m, whatever its label', () => {
    expect(findReplacedRecentPlace(recentPlaces, { ...getPointNearPickup(530), label: 'Gate 2' })?.id).toBe(
      'place-1',
    );
  });

  it('returns the oldest entry only when the list is full', () => {
    expect(findReplacedRecentPlace(recentPlaces, DROP)).toBe(recentPlaces.at(-1));
    expect(findReplacedRecentPlace(recentPlaces.slice(1), DROP)).toBeUndefined();
  });
});

it('reuses the custom slot of a removed place', () => {
  const places = SAVED_PLACE_SLOTS.map((slot) => ({ ...PICKUP, userId: 'asha', slot, name: slot }));
  expect(findEmptyCustomSlot(places)).toBeUndefined();
  expect(findEmptyCustomSlot(places.filter(({ slot }) => slot !== 'home' && slot !== 'other3'))).toBe(
    'other3',
  );
});
