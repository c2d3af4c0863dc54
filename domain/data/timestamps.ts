// Code holds times as epoch milliseconds. Firestore holds a top-level field named `at` or `…At` as a timestamp.

type Fields = Record<string, unknown>;

interface DocumentSnapshot {
  id: string;
  data(): Fields | undefined;
}

const TIME_FIELD_PATTERN = /^at$|At$/;

function mapFields(fields: object, convert: (field: string, value: unknown) => unknown): Fields {
  return Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, convert(field, value)]));
}

/** Each Firestore SDK has its own Timestamp class, so `instanceof` does not apply. */
function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

export function encodeValue(field: string, value: unknown): unknown {
  return typeof value === 'number' && TIME_FIELD_PATTERN.test(field) ? new Date(value) : value;
}

export function encodeFields(fields: object): Fields {
  return mapFields(fields, encodeValue);
}

/** Converts the snapshot of a document that exists. */
export function decodeSnapshot<Document>(snapshot: DocumentSnapshot): Document {
  return mapFields({ ...snapshot.data(), id: snapshot.id }, (_field, value) =>
    isTimestamp(value) ? Math.floor(value.toMillis()) : value,
  ) as Document;
}
