import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/data/collections';
import type { FieldOf, QuerySpec } from '@/domain/data/query';
import { encodeValue } from '@/domain/data/timestamps';

/** The index of a sum ends with `sumField`. */
export interface SumQuerySpec<Name extends CollectionName> extends QuerySpec<Name> {
  sumField: FieldOf<Name>;
}

export function buildQuery<Name extends CollectionName>(firestore: Firestore, spec: QuerySpec<Name>): Query {
  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of spec.where ?? []) {
    query = query.where(field, operator, encodeValue(field, value));
  }
  if (spec.orderBy) {
    const [field, direction] = spec.orderBy;
    query = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
    if (spec.startAfter)
      query = query.startAfter(encodeValue(field, spec.startAfter.value), spec.startAfter.id);
  }
  return spec.limit === undefined ? query : query.limit(spec.limit);
}
