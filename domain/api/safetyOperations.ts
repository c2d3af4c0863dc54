import { object } from 'yup';

import { defineOperation } from '@/domain/api/defineOperation';
import { reasonSchema } from '@/domain/operator/inputSchemas';
import type { SosAlert } from '@/domain/safety/sosAlert';
import { epochMsSchema, idSchema, pointSchema, rideIdInputSchema } from '@/domain/validation';

const positionSchema = pointSchema.shape({ at: epochMsSchema }).default(undefined);
const alertIdInputSchema = object({ alertId: idSchema }).exact();

export const safetyOperations = {
  /** Returns the same URL until the link is revoked. */
  createShareLink: defineOperation('signedIn', rideIdInputSchema).withResult<{ url: string }>(),
  revokeShareLink: defineOperation('signedIn', rideIdInputSchema),
  /** A repeat sends only the messages that the gateway has not accepted. */
  raiseAlert: defineOperation(
    'signedIn',
    alertIdInputSchema.shape({ rideId: idSchema, position: positionSchema.nullable().optional() }),
  ).withResult<{ alert: SosAlert }>(),
  updateAlertPosition: defineOperation(
    'signedIn',
    object({ position: positionSchema.required() }).exact(),
  ).withResult<{ hasActiveAlert: boolean }>(),
  endAlert: defineOperation('signedIn', alertIdInputSchema),
  closeAlert: defineOperation('operator', alertIdInputSchema.shape({ note: reasonSchema })),
};
