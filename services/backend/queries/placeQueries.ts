import { defineQuery, type QuerySpec } from '@/domain/data/query';
import { MAX_RECENT_PLACE_COUNT } from '@/domain/places/userPlaces';

export function queryRecentPlaces(userId: string): QuerySpec<'recentPlaces'> {
  return defineQuery('recentPlaces', {
    where: [['userId', '==', userId]],
    orderBy: ['usedAt', 'desc'],
    limit: MAX_RECENT_PLACE_COUNT,
  });
}

export function querySavedPlaces(userId: string): QuerySpec<'savedPlaces'> {
  return defineQuery('savedPlaces', { where: [['userId', '==', userId]] });
}
