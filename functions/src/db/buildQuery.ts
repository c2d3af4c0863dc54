import { FieldPath, Filter, type Firestore, type Query } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/data/collections';
import type { FieldOf, QuerySpec } from '@/domain/data/query';
import { encodeValue } from '@/domain/data/timestamps';

export interface ServerQuerySpec<Name extends CollectionName> extends QuerySpec<Name> {
  /** Matches a value in any of up to 30 ranges, with both ends included. */
  whereInRanges?: [field: FieldOf<Name>, ranges: [first: string, last: string][]];
}

/** The index of a sum ends with `sumField`. */
export interface SumQuerySpec<Name extends CollectionName> extends QuerySpec<Name> {
  sumField: FieldOf<Name>;
}

export function buildQuery<Name extends CollectionName>(
  firestore: Firestore,
  spec: ServerQuerySpec<Name>,
): Query {
  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of spec.where ?? []) {
    query = query.where(field, operator, encodeValue(field, value));
  }
  if (spec.whereInRanges) {
    const [field, ranges] = spec.whereInRanges;
    const filters = ranges.map(([first, last]) =>
      Filter.and(Filter.where(field, '>=', first), Filter.where(field, '<=', last)),
    );
    query = query.where(Filter.or(...filters));
  }
  if (spec.orderBy) {
    const [field, direction] = spec.orderBy;
    query = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
    if (spec.startAfter)
      query = query.startAfter(encodeValue(field, spec.startAfter.value), spec.startAfter.id);
  }
  return spec.limit === undefined ? query : query.limit(spec.limit);
}
