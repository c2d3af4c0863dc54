import { defineOperation } from '@/domain/api/defineOperation';
import { emptyInputSchema } from '@/domain/validation';

export const statusOperations = {
  getServiceStatus: defineOperation('signedIn', emptyInputSchema).withResult<{
    isPaymentAvailable: boolean;
    isCallAvailable: boolean;
  }>(),
};
