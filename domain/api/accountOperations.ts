import { newProfileSchema } from '@/domain/account/profileSchemas';
import { defineOperation } from '@/domain/api/defineOperation';

export const accountOperations = {
  createProfile: defineOperation('signedIn', newProfileSchema),
};
