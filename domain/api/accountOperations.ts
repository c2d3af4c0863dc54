import {
  optionalLanguageSchema,
  personalDetailsSchema,
  vehicleSchema,
} from '@/domain/account/profileSchemas';
import { ROLES } from '@/domain/account/user';
import { defineOperation } from '@/domain/api/defineOperation';
import { createEnumSchema } from '@/domain/validation';

export const accountOperations = {
  createProfile: defineOperation(
    'signedIn',
    personalDetailsSchema
      .shape({
        role: createEnumSchema(ROLES),
        language: optionalLanguageSchema,
        vehicle: vehicleSchema
          .default(undefined)
          .nullable()
          .optional()
          .when('role', { is: 'driver', then: (schema) => schema.required() }),
      })
      .exact(),
  ),
};
