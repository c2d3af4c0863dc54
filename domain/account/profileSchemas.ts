import { object, type InferType } from 'yup';

import { LANGUAGES, ROLES } from '@/domain/account/user';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import { normalizeIdentifier, normalizeLine } from '@/domain/normalizeText';
import { createEnumSchema, createNormalizedSchema } from '@/domain/validation';

// firestore.rules repeats the name and email limits.
export const MAX_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
const MAX_MAKE_MODEL_LENGTH = 60;

/** State series (KA01AB1234, DL1CAA1111, KA011234), Bharat series (21BH0001AA) and pre-1989 (MYS1234). */
const REG_NUMBER_PATTERN =
  /^([A-Z]{2}(\d{1,2}[A-Z]{1,3}|\d{2})\d{1,4}|\d{2}BH\d{4}[A-Z]{1,2}|[A-Z]{3}\d{1,4})$/;
/** Formats differ by state and year, so the operator checks the licence itself. */
const LICENCE_NO_PATTERN = /^(?=.*\d)[A-Z\d]{5,24}$/;

export const optionalLanguageSchema = createEnumSchema(LANGUAGES).nullable().optional();

export const nameSchema = createNormalizedSchema(normalizeLine)
  .required('accountValidation.nameRequired')
  .max(MAX_NAME_LENGTH, 'accountValidation.nameLength')
  .matches(/\p{L}/u, { message: 'accountValidation.nameLetters', excludeEmptyString: true });

/** Casts an empty string to null. */
export const emailSchema = createNormalizedSchema((text) => normalizeLine(text).toLowerCase())
  .transform((email: unknown) => (email === '' ? null : email))
  .max(MAX_EMAIL_LENGTH, 'accountValidation.email')
  .email('accountValidation.email')
  .matches(/\.[^.@]{2,}$/, 'accountValidation.email')
  .nullable();

export const personalDetailsSchema = object({ name: nameSchema, email: emailSchema });
export type PersonalDetails = InferType<typeof personalDetailsSchema>;

export const vehicleSchema = object({
  vehicleType: createEnumSchema(VEHICLE_TYPES),
  regNumber: createNormalizedSchema(normalizeIdentifier)
    .required('accountValidation.regNumber')
    .matches(REG_NUMBER_PATTERN, 'accountValidation.regNumber'),
  makeModel: createNormalizedSchema(normalizeLine)
    .required('accountValidation.makeModelRequired')
    .max(MAX_MAKE_MODEL_LENGTH, 'accountValidation.makeModelLength'),
  licenceNo: createNormalizedSchema(normalizeIdentifier)
    .required('accountValidation.licenceNo')
    .matches(LICENCE_NO_PATTERN, 'accountValidation.licenceNo'),
}).exact();

export const newProfileSchema = personalDetailsSchema
  .shape({
    role: createEnumSchema(ROLES),
    language: optionalLanguageSchema,
    vehicle: vehicleSchema
      .default(undefined)
      .nullable()
      .optional()
      .when('role', { is: 'driver', then: (schema) => schema.required() }),
  })
  .exact();
export type NewProfile = InferType<typeof newProfileSchema>;
