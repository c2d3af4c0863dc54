import type { CollectionName, DocumentOf } from '@/domain/data/collections';
import type { Page, PageCursor, QuerySpec } from '@/domain/data/query';
import type { Database } from '@/functions/src/db/database';

/** Processes every result of `spec`, `spec.limit` at a time. A document that fails does not stop the others. */
export async function processPages<Name extends CollectionName>(
  db: Database,
  spec: QuerySpec<Name>,
  processDocument: (document: DocumentOf<Name>) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let startAfter: PageCursor | null = null;
  do {
    const page: Page<DocumentOf<Name>> = await db.queryPage({ ...spec, startAfter });
    await Promise.all(
      page.items.map((document) => processDocument(document).catch((error: unknown) => errors.push(error))),
    );
    startAfter = page.nextCursor;
  } while (startAfter);
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} documents of ${spec.collection} could not be processed`,
    );
  }
}
