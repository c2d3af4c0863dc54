import { defineQuery, type QuerySpec } from '@/domain/data/query';

export function queryPendingOffers(driverId: string): QuerySpec<'offers'> {
  return defineQuery('offers', {
    where: [
      ['driverId', '==', driverId],
      ['response', '==', 'pending'],
    ],
  });
}
