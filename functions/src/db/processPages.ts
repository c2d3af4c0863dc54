import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import { createPage, type PageCursor, type QuerySpec } from '@/domain/data/query';
import type { Database } from '@/functions/src/db/database';

/** Processes every result of a paged query. A document that fails does not stop the others. */
export async function processPages<Name extends CollectionName>(
  db: Database,
  queryPage: (startAfter: PageCursor | null) => QuerySpec<Name>,
  processDocument: (document: DocumentOf<Name>) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let cursor: PageCursor | null = null;
  do {
    const spec: QuerySpec<Name> = queryPage(cursor);
    const documents = await db.query(spec);
    await Promise.all(
      documents.map((document) => processDocument(document).catch((error: unknown) => errors.push(error))),
    );
    cursor = createPage(spec, documents).nextCursor;
  } while (cursor);
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} documents could not be processed`);
}
