import { defineOperation } from '@/domain/api/defineOperation';
import { rideIdInputSchema } from '@/domain/validation';

export const callOperations = {
  /** `proxyPhone` belongs to the gateway, which connects it to the ride's other party. */
  createCallSession: defineOperation('signedIn', rideIdInputSchema).withResult<{ proxyPhone: string }>(),
};
