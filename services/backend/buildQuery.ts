import type * as liteSdk from 'firebase/firestore/lite';

import type { CollectionName } from '@/domain/data/collections';
import type { QuerySpec } from '@/domain/data/query';
import { encodeValue } from '@/domain/data/timestamps';

type QuerySdk = Pick<
  typeof liteSdk,
  'collection' | 'documentId' | 'limit' | 'orderBy' | 'query' | 'startAfter' | 'where'
>;

/** `sdk` is the full or the Lite module, and `firestore` an instance of the same one. */
export function buildQuery<Name extends CollectionName>(
  sdk: QuerySdk,
  firestore: liteSdk.Firestore,
  spec: QuerySpec<Name>,
): liteSdk.Query {
  const constraints: liteSdk.QueryConstraint[] = [];
  for (const [field, operator, value] of spec.where ?? []) {
    constraints.push(sdk.where(field, operator, encodeValue(field, value)));
  }
  if (spec.orderBy) {
    const [field, direction] = spec.orderBy;
    constraints.push(sdk.orderBy(field, direction), sdk.orderBy(sdk.documentId(), direction));
    if (spec.startAfter)
      constraints.push(sdk.startAfter(encodeValue(field, spec.startAfter.value), spec.startAfter.id));
  }
  if (spec.limit !== undefined) constraints.push(sdk.limit(spec.limit));
  return sdk.query(sdk.collection(firestore, spec.collection), ...constraints);
}
