import type { CollectionName, DocumentOf } from '@/domain/data/collections';

export const PAGE_SIZE = 20;

export type FieldOf<Name extends CollectionName> = keyof DocumentOf<Name> & string;
type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** A query as plain data, which either Firestore SDK can run and a test can check against the indexes. */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  where?: [field: FieldOf<Name>, operator: Operator, value: unknown][];
  orderBy?: [field: FieldOf<Name>, direction: 'asc' | 'desc'];
  /** Requires orderBy. */
  startAfter?: PageCursor | null;
  limit?: number;
}

/** The orderBy value and id of the last document of the previous page. */
export interface PageCursor {
  value: number;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}

export function defineQuery<Name extends CollectionName>(
  collection: Name,
  clauses: Omit<QuerySpec<Name>, 'collection'>,
): QuerySpec<Name> {
  return { collection, ...clauses };
}

/** Wraps the result of `spec`, which must have a limit and order by a numeric or time field. */
export function createPage<Name extends CollectionName>(
  spec: QuerySpec<Name>,
  items: DocumentOf<Name>[],
): Page<DocumentOf<Name>> {
  const lastItem = items.at(-1);
  if (!lastItem || !spec.orderBy || items.length !== spec.limit) return { items, nextCursor: null };
  return { items, nextCursor: { value: Number(lastItem[spec.orderBy[0]]), id: lastItem.id } };
}
