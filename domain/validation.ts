import { boolean, number, object, string, type NumberSchema, type StringSchema } from 'yup';

// Messages that a form can show are translation keys.

/** Cutting text inside an emoji leaves one. It has no UTF-8 encoding, so Firestore cannot store it. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

/** A trimmed string. Unlike `string()`, it does not cast other types. */
export const textSchema = string().transform((_cast: unknown, original: unknown) =>
  typeof original === 'string' ? original.replace(LONE_SURROGATE_PATTERN, '').trim() : original,
);

/** A string that `normalize` rewrites to its canonical form before the other rules run. */
export function createNormalizedSchema(normalize: (text: string) => string): StringSchema {
  return textSchema.transform((value: unknown) => (typeof value === 'string' ? normalize(value) : value));
}

export function createEnumSchema<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string<Value>().strict().oneOf(values).required();
}

export function createIntegerSchema(min: number, max: number): NumberSchema<number> {
  return number().strict().integer().min(min).max(max).required();
}

export const idSchema = string()
  .strict()
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/)
  .required();
export const booleanSchema = boolean().strict().required();
export const epochMsSchema = number().strict().min(0).max(Date.UTC(2200, 0)).required();
export const paiseSchema = createIntegerSchema(0, 1_000_000_000);
export const emptyInputSchema = object({}).exact();
export const optionalIdSchema = idSchema.nullable().optional();

export const rideIdInputSchema = object({ rideId: idSchema }).exact();

export const MAX_LABEL_LENGTH = 200;

const labelSchema = textSchema.max(MAX_LABEL_LENGTH);

/** A pickup, a drop or a search result is a valid point. Handlers ignore its labels. */
export const pointSchema = object({
  lat: number().strict().min(-90).max(90).required(),
  lng: number().strict().min(-180).max(180).required(),
  label: labelSchema.nullable(),
  // Holds two names: a locality and its city.
  localityLabel: textSchema.max(2 * MAX_LABEL_LENGTH).nullable(),
}).exact();
export const optionalPointSchema = pointSchema.default(undefined).nullable().optional();
export const placeSchema = pointSchema.shape({ label: labelSchema.required() });
