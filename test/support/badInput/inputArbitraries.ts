import fc from 'fast-check';
import { ObjectSchema, type Schema } from 'yup';

/** Lists the ids that suit an input field, such as those of rides for `rideId`. */
export type IdLookup = (fieldName: string) => string[];

type Fields = Record<string, unknown>;
interface SchemaNode {
  path: string[];
  schema: Schema;
}

const RAW_JSON_PLACEHOLDER = '"raw-json"';
const SAMPLE_TEXTS = [
  'Main gate',
  '+919876501234',
  '1234',
  '123456',
  'KA05MN4321',
  'asha@example.com',
  'asha@okbank',
  '/9j/4AAQ',
];
const UNUSUAL_TEXTS = [
  'Gate \ud83d',
  'a\u0000b',
  '{{amount}} $t(errors.network)',
  '<b>a</b>',
  '=A1',
  'ಬೆಂಗಳೂರು 🛺',
  '__proto__',
  '(a+)+$[',
];
const SAMPLE_NUMBERS = [12.97, 12.99, 77.6, 77.62, 3, 500, 5_000, 1_000_000];
const VALUES_BY_TYPE: Record<string, unknown[]> = {
  string: ['text', '1', 'true'],
  number: [0, 1234, -1.5],
  boolean: [true, false],
  array: [[], ['text'], [{}]],
  object: [{}, { toString: 1 }, { toJSON: 1 }, { '@type': 'unknown' }, { length: 1e9 }],
};

function listNodes(schema: Schema, path: string[] = []): SchemaNode[] {
  const fields =
    schema instanceof ObjectSchema ? Object.entries(schema.fields as Record<string, Schema>) : [];
  return [{ path, schema }, ...fields.flatMap(([name, field]) => listNodes(field, [...path, name]))];
}

function getBound(schema: Schema, name: 'min' | 'max') {
  return schema.describe().tests.find((test) => test.name === name)?.params?.[name] as number | undefined;
}

/** Generates input in which each field passes its own schema, boundary values and unusual text included. */
export function generateValidInput(schema: Schema, listIds: IdLookup, fieldName = ''): fc.Arbitrary<unknown> {
  if (schema instanceof ObjectSchema) {
    const fields = Object.entries(schema.fields as Record<string, Schema>);
    return fc.record(
      Object.fromEntries(fields.map(([name, field]) => [name, generateValidInput(field, listIds, name)])),
    );
  }
  const ids = listIds(fieldName);
  const candidates = [
    ...schema.describe().oneOf,
    ...[getBound(schema, 'min'), getBound(schema, 'max')].filter((bound) => bound !== undefined),
    ...SAMPLE_TEXTS,
    ...UNUSUAL_TEXTS,
    ...SAMPLE_NUMBERS,
    true,
    false,
    [],
  ];
  const values = (ids.length > 0 ? ids : candidates).filter((value) => schema.isValidSync(value));
  return values.length > 0 ? fc.constantFrom(...values) : fc.string();
}

function replaceValue(
  input: unknown,
  [name, ...otherNames]: string[],
  replace: (value: unknown) => unknown,
): unknown {
  if (name === undefined) return replace(input);
  return { ...(input as Fields), [name]: replaceValue((input as Fields)[name], otherNames, replace) };
}

export interface Mutation {
  kind: string;
  /** Returns the JSON text of the bad input. */
  apply(input: unknown): string;
}

function listNodeMutations({ path, schema }: SchemaNode): Mutation[] {
  const createMutation = (kind: string, replace: (value: unknown) => unknown, rawJson = ''): Mutation => ({
    kind,
    // JSON.stringify overflows the stack on deep values, so those are spliced in as text.
    apply: (input) =>
      JSON.stringify(replaceValue(input, path, replace)).replace(RAW_JSON_PLACEHOLDER, rawJson),
  });
  const replaceWith = (kind: string, values: unknown[]) =>
    values.map((value) => createMutation(kind, () => value));
  const fieldName = path.at(-1) ?? '';
  const mutations = [
    ...replaceWith(
      'wrong type',
      Object.entries(VALUES_BY_TYPE).flatMap(([type, values]) => (type === schema.type ? [] : values)),
    ),
    ...replaceWith('long value', [
      'a'.repeat(250_000),
      '9'.repeat(250_000),
      'a@'.repeat(125_000),
      Array(20_000).fill(0),
    ]),
    ...[10, 20_000].flatMap((depth) => [
      createMutation('deep value', () => 'raw-json', `${'['.repeat(depth)}${']'.repeat(depth)}`),
      createMutation('deep value', () => 'raw-json', `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
    ]),
  ];
  if (fieldName && !schema.spec.optional) mutations.push(...replaceWith('missing key', [undefined]));
  if (/^id$|Id$/.test(fieldName))
    mutations.push(
      ...replaceWith('malformed id', [
        'a/b',
        'a/b/c',
        '/',
        '../users/a',
        '.',
        '__name__',
        'a\n',
        'a'.repeat(2_000),
      ]),
    );
  if (schema.type === 'number') {
    const [min = -1e299, max = 1e299] = [getBound(schema, 'min'), getBound(schema, 'max')];
    mutations.push(...replaceWith('out of range', [min - 1, max + 1, -1e300, 1e300, 2 ** 63]));
  }
  if (schema.type === 'object') {
    for (const key of [
      'extra',
      'isOperator',
      'a.b',
      '',
      'constructor',
      '__proto__',
      'hasOwnProperty',
      '@type',
    ])
      mutations.push(
        createMutation('extra key', (value) => ({ ...(value as Fields), [key]: { isOperator: true } })),
      );
  }
  return mutations;
}

/** Generates a change that no operation accepts. Each kind of change is equally likely. */
export function generateMutation(schema: Schema): fc.Arbitrary<Mutation> {
  const mutations = listNodes(schema).flatMap(listNodeMutations);
  const kinds = [...new Set(mutations.map(({ kind }) => kind))];
  return fc.oneof(
    ...kinds.map((kind) => fc.constantFrom(...mutations.filter((mutation) => mutation.kind === kind))),
  );
}
