import { object } from 'yup';

import { jpegBase64Schema } from '@/domain/account/driverPhoto';
import { newProfileSchema, vehicleSchema } from '@/domain/account/profileSchemas';
import { upiIdSchema } from '@/domain/account/upiId';
import { defineOperation } from '@/domain/api/defineOperation';
import { emptyInputSchema } from '@/domain/validation';

export const accountOperations = {
  createProfile: defineOperation('signedIn', newProfileSchema),
  requestDataDeletion: defineOperation('signedIn', emptyInputSchema),
  /** A null `jpegBase64` removes the photo. */
  setDriverPhoto: defineOperation(
    'signedIn',
    object({ jpegBase64: jpegBase64Schema.nullable().defined() }).exact(),
  ),
  setPayoutUpiId: defineOperation('signedIn', object({ upiId: upiIdSchema }).exact()),
  updateVehicle: defineOperation('signedIn', object({ vehicle: vehicleSchema }).exact()),
  withdrawDataDeletion: defineOperation('signedIn', emptyInputSchema),
};
