import type { TestServer } from '@/test/support/server';

/** Returns each match of `values` in the path or fields of any document. */
export async function scanDatabase({ firestore }: TestServer, values: string[]) {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .flatMap((snapshot) => {
      const text = JSON.stringify([snapshot.ref.path, snapshot.data()]);
      return values
        .filter((value) => text.includes(value))
        .map((value) => ({ value, path: snapshot.ref.path }));
    });
}
