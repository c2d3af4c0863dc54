import type {
  OperationAccess,
  OperationInput,
  OperationName,
  OperationResult,
} from '@/domain/api/operations';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { createProfile } from '@/functions/src/operations/account/createProfile';
import { setDriverPhoto } from '@/functions/src/operations/account/setDriverPhoto';
import { setPayoutUpiId } from '@/functions/src/operations/account/setPayoutUpiId';
import { updateVehicle } from '@/functions/src/operations/account/updateVehicle';
import { createCallSession } from '@/functions/src/operations/calls/createCallSession';
import {
  requestDataDeletion,
  withdrawDataDeletion,
} from '@/functions/src/operations/deletion/deletionRequests';
import { getNearbyDrivers } from '@/functions/src/operations/drivers/getNearbyDrivers';
import { setDriverOnline } from '@/functions/src/operations/drivers/setDriverOnline';
import { advanceSearch } from '@/functions/src/operations/matching/advanceMatching';
import { acceptOffer, declineOffer } from '@/functions/src/operations/matching/answerOffer';
import { confirmCashPayment, disputeCashPayment } from '@/functions/src/operations/money/cashPayments';
import { endRide } from '@/functions/src/operations/money/completeRide';
import { createTopUp } from '@/functions/src/operations/money/createTopUp';
import { payRide } from '@/functions/src/operations/money/payRide';
import { getDriverRecord, listDrivers, setDriverStatus } from '@/functions/src/operations/operator/drivers';
import { getFareRules, setFareRule } from '@/functions/src/operations/operator/fareRules';
import { forceEndRide } from '@/functions/src/operations/operator/forceEndRide';
import { listAuditEntries } from '@/functions/src/operations/operator/listAuditEntries';
import { refundRide, resolveDispute } from '@/functions/src/operations/operator/refunds';
import { getRideRecord, listRides, openRideChat } from '@/functions/src/operations/operator/rideRecords';
import {
  exportSettlements,
  getSettlementTotal,
  listSettlements,
  recordPayout,
} from '@/functions/src/operations/operator/settlements';
import { getDaySummary, getQueueCounts } from '@/functions/src/operations/operator/summaries';
import { answerSupportTicket, listSupportTickets } from '@/functions/src/operations/operator/supportTickets';
import { waiveCancelFee } from '@/functions/src/operations/operator/waiveCancelFee';
import { bookRide } from '@/functions/src/operations/rides/bookRide';
import { cancelRide } from '@/functions/src/operations/rides/cancelRide';
import { estimateFares } from '@/functions/src/operations/rides/estimateFares';
import { markArrived } from '@/functions/src/operations/rides/markArrived';
import { rateRide } from '@/functions/src/operations/rides/rateRide';
import { startRide } from '@/functions/src/operations/rides/startRide';
import { closeAlert } from '@/functions/src/operations/safety/closeAlert';
import { endAlert } from '@/functions/src/operations/safety/endAlert';
import { raiseAlert } from '@/functions/src/operations/safety/raiseAlert';
import { createShareLink, revokeShareLink } from '@/functions/src/operations/safety/shareLinks';
import { updateAlertPosition } from '@/functions/src/operations/safety/updateAlertPosition';
import { requestCode } from '@/functions/src/operations/signIn/requestCode';
import { verifyCode } from '@/functions/src/operations/signIn/verifyCode';
import { createSupportTicket } from '@/functions/src/operations/support/createSupportTicket';

export type OperationHandlers = {
  [Name in OperationName]: (
    context: OperationAccess<Name> extends 'public' ? ServerContext : UserContext,
    input: OperationInput<Name>,
  ) => Promise<OperationResult<Name>> | OperationResult<Name>;
};

/** One handler for each entry of the operation map, in alphabetical order. */
export const OPERATION_HANDLERS: OperationHandlers = {
  acceptOffer,
  advanceSearch,
  answerSupportTicket,
  bookRide,
  cancelRide,
  closeAlert,
  confirmCashPayment,
  createCallSession,
  createProfile,
  createSupportTicket,
  createShareLink,
  createTopUp,
  declineOffer,
  disputeCashPayment,
  endAlert,
  endRide,
  estimateFares,
  exportSettlements,
  forceEndRide,
  getDaySummary,
  getDriverRecord,
  getFareRules,
  getNearbyDrivers,
  getQueueCounts,
  getRideRecord,
  getServiceStatus: ({ paymentGateway, callMasking }) => ({
    isPaymentAvailable: paymentGateway !== null,
    isCallAvailable: callMasking !== null,
  }),
  getSettlementTotal,
  listAuditEntries,
  listDrivers,
  listRides,
  listSettlements,
  listSupportTickets,
  markArrived,
  openRideChat,
  payRide,
  raiseAlert,
  rateRide,
  recordPayout,
  refundRide,
  requestCode,
  requestDataDeletion,
  resolveDispute,
  reverseGeocodePoint: ({ geo }, point) => geo.reverseGeocode(point),
  revokeShareLink,
  searchPlaces: ({ geo }, { query, biasPoint }) => geo.searchPlaces(query, biasPoint ?? undefined),
  setDriverOnline,
  setDriverPhoto,
  setDriverStatus,
  setFareRule,
  setPayoutUpiId,
  startRide,
  updateAlertPosition,
  updateVehicle,
  verifyCode,
  waiveCancelFee,
  withdrawDataDeletion,
};
