import { number, object, string } from 'yup';

import { vehicleSchema } from '@/domain/account/profileSchemas';
import type { Role } from '@/domain/account/user';
import { defineOperation } from '@/domain/api/defineOperation';
import type { Message } from '@/domain/chat/message';
import type { Page } from '@/domain/data/query';
import { DRIVER_STATUSES } from '@/domain/driver/driverProfile';
import { fareRuleSchema } from '@/domain/operator/fareRules';
import { MAX_SEARCH_LENGTH, payoutReferenceSchema, reasonSchema } from '@/domain/operator/inputSchemas';
import type {
  AmountTotal,
  AuditRecord,
  DaySummary,
  DriverRecord,
  FareRuleRecord,
  QueueCounts,
  RideRecord,
  SettlementRecord,
  TicketRecord,
} from '@/domain/operator/records';
import { DISPUTE_OUTCOMES, RIDE_FILTERS } from '@/domain/operator/rideActions';
import type { Ride } from '@/domain/ride/ride';
import { TICKET_STATUSES, ticketTextSchema } from '@/domain/support/ticket';
import {
  createEnumSchema,
  createIntegerSchema,
  emptyInputSchema,
  idSchema,
  paiseSchema,
  rideIdInputSchema,
  textSchema,
} from '@/domain/validation';

/** `cursor` is the `nextCursor` of the previous page. */
export const pageInputSchema = object({
  cursor: object({
    value: number().strict().integer().min(0).max(Date.UTC(2200, 0)).required(),
    // An id that the server derives contains a colon.
    id: string()
      .strict()
      .matches(/^[A-Za-z0-9][\w:-]{0,255}$/)
      .required(),
  })
    .exact()
    .default(undefined)
    .nullable()
    .optional(),
}).exact();

/** A phone or registration number. When present, it replaces the list's filter. */
const searchSchema = textSchema.max(MAX_SEARCH_LENGTH).nullable().optional();
const amountSchema = paiseSchema.min(1);
const rideActionSchema = rideIdInputSchema.shape({ reason: reasonSchema });

export const operatorReadOperations = {
  getDaySummary: defineOperation(
    'operator',
    object({ daysAgo: createIntegerSchema(0, 366) }).exact(),
  ).withResult<DaySummary>(),
  getDriverRecord: defineOperation('operator', object({ driverId: idSchema }).exact()).withResult<
    DriverRecord & { owedAmount: number }
  >(),
  getFareRules: defineOperation('operator', emptyInputSchema).withResult<{ rules: FareRuleRecord[] }>(),
  getQueueCounts: defineOperation('operator', emptyInputSchema).withResult<QueueCounts>(),
  getRideRecord: defineOperation('operator', rideIdInputSchema).withResult<RideRecord>(),
  getSettlementTotal: defineOperation('operator', emptyInputSchema).withResult<AmountTotal>(),
  listAuditEntries: defineOperation('operator', pageInputSchema).withResult<Page<AuditRecord>>(),
  listDrivers: defineOperation(
    'operator',
    pageInputSchema.shape({ status: createEnumSchema(DRIVER_STATUSES), search: searchSchema }),
  ).withResult<Page<DriverRecord>>(),
  listRides: defineOperation(
    'operator',
    pageInputSchema.shape({ filter: createEnumSchema(RIDE_FILTERS), search: searchSchema }),
  ).withResult<Page<Ride>>(),
  listSettlements: defineOperation('operator', pageInputSchema).withResult<Page<SettlementRecord>>(),
  listSupportTickets: defineOperation(
    'operator',
    pageInputSchema.shape({ status: createEnumSchema(TICKET_STATUSES) }),
  ).withResult<Page<TicketRecord>>(),
  /** Newest first. Writes one audit entry for all the pages that share a `requestId`. */
  openRideChat: defineOperation(
    'operator',
    pageInputSchema.shape({ requestId: idSchema, rideId: idSchema }),
  ).withResult<Page<Message & { senderRole: Role }>>(),
};

/** Each writes an audit entry. A `requestId` is a UUID from the client that makes a repeat have no effect. */
export const operatorActionOperations = {
  answerSupportTicket: defineOperation(
    'operator',
    object({ ticketId: idSchema, answer: ticketTextSchema }).exact(),
  ),
  exportSettlements: defineOperation('operator', emptyInputSchema).withResult<{
    fileName: string;
    csv: string;
    isTruncated: boolean;
  }>(),
  forceEndRide: defineOperation(
    'operator',
    rideActionSchema.shape({ status: createEnumSchema(['cancelled', 'completed'] as const) }),
  ),
  recordPayout: defineOperation(
    'operator',
    object({
      requestId: idSchema,
      driverId: idSchema,
      amount: amountSchema,
      reference: payoutReferenceSchema,
    }).exact(),
  ),
  refundRide: defineOperation(
    'operator',
    rideActionSchema.shape({ requestId: idSchema, amount: amountSchema }),
  ),
  resolveDispute: defineOperation(
    'operator',
    rideActionSchema.shape({ outcome: createEnumSchema(DISPUTE_OUTCOMES) }),
  ),
  setDriverStatus: defineOperation(
    'operator',
    object({
      driverId: idSchema,
      status: createEnumSchema(DRIVER_STATUSES),
      reason: reasonSchema.notRequired(),
      /** The vehicle that the operator saw. The request is refused if the driver has changed it since. */
      reviewedVehicle: vehicleSchema.default(undefined).nullable().optional(),
    }).exact(),
  ),
  setFareRule: defineOperation('operator', fareRuleSchema),
  /** `rideId` is the cancelled ride. */
  waiveCancelFee: defineOperation('operator', rideActionSchema),
};
