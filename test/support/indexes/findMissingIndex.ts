type Order = 'ASCENDING' | 'DESCENDING';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface IndexConfig {
  indexes: { collectionGroup: string; fields: IndexField[] }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string; indexes: Omit<IndexField, 'fieldPath'>[] }[];
}

export interface QueryShape {
  collection: string;
  where?: [field: string, operator: string, value: unknown][];
  orderBy?: [field: string, direction: 'asc' | 'desc'];
  sumField?: string;
}

const RANGE_OPERATORS = ['<', '<=', '>', '>='];

function formatField({ fieldPath, order, arrayConfig }: IndexField) {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

/** The direction of a field does not matter to an equality filter, nor does the order of such fields. */
function formatPrefix(fields: IndexField[]) {
  return fields
    .map(({ fieldPath, arrayConfig }) => `${fieldPath} ${arrayConfig}`)
    .sort()
    .join();
}

function hasSingleFieldIndex({ fieldOverrides }: IndexConfig, collection: string, field: IndexField) {
  const findOverride = (path: string) =>
    fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === path,
    );
  const override = findOverride(field.fieldPath) ?? findOverride('*');
  return (
    !override ||
    override.indexes.some(
      ({ order, arrayConfig }) => order === field.order && arrayConfig === field.arrayConfig,
    )
  );
}

/** Describes the index that production Firestore needs for `query`, or returns null if `config` has it. */
export function findMissingIndex(config: IndexConfig, query: QueryShape): string | null {
  const { collection, where = [], orderBy, sumField } = query;
  const prefix: IndexField[] = where
    .filter(([, operator]) => !RANGE_OPERATORS.includes(operator))
    .map(([fieldPath, operator]) =>
      operator === 'array-contains'
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const rangePaths = where.filter(([, operator]) => RANGE_OPERATORS.includes(operator)).map(([path]) => path);
  // Firestore sorts by orderBy, then by each other range field in alphabetical order and the same direction.
  const order: Order = orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING';
  const sortPaths = new Set([...(orderBy ? [orderBy[0]] : []), ...rangePaths.sort()]);
  // A sum reads its values from the index.
  if (sumField) sortPaths.add(sumField);
  const suffix = [...sortPaths].map((fieldPath) => ({ fieldPath, order }));
  const requiredFields = [...prefix, ...suffix];

  const canUseSingleFieldIndexes = suffix.length === 0 || requiredFields.length === 1;
  if (
    canUseSingleFieldIndexes &&
    requiredFields.every((field) => hasSingleFieldIndex(config, collection, field))
  ) {
    return null;
  }
  const hasCompositeIndex = config.indexes.some(
    ({ collectionGroup, fields }) =>
      collectionGroup === collection &&
      formatPrefix(fields.slice(0, prefix.length)) === formatPrefix(prefix) &&
      fields.slice(prefix.length).map(formatField).join() === suffix.map(formatField).join(),
  );
  return hasCompositeIndex ? null : `${collection} (${requiredFields.map(formatField).join(', ')})`;
}
