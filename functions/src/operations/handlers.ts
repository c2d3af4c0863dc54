import type {
  OperationAccess,
  OperationInput,
  OperationName,
  OperationResult,
} from '@/domain/api/operations';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { createProfile } from '@/functions/src/operations/account/createProfile';
import { setDriverPhoto } from '@/functions/src/operations/account/setDriverPhoto';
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
import { bookRide } from '@/functions/src/operations/rides/bookRide';
import { cancelRide } from '@/functions/src/operations/rides/cancelRide';
import { estimateFares } from '@/functions/src/operations/rides/estimateFares';
import { markArrived } from '@/functions/src/operations/rides/markArrived';
import { rateRide } from '@/functions/src/operations/rides/rateRide';
import { startRide } from '@/functions/src/operations/rides/startRide';
import { requestCode } from '@/functions/src/operations/signIn/requestCode';
import { verifyCode } from '@/functions/src/operations/signIn/verifyCode';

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
  bookRide,
  cancelRide,
  confirmCashPayment,
  createCallSession,
  createProfile,
  createTopUp,
  declineOffer,
  disputeCashPayment,
  endRide,
  estimateFares,
  getNearbyDrivers,
  getServiceStatus: ({ paymentGateway, callMasking }) => ({
    isPaymentAvailable: paymentGateway !== null,
    isCallAvailable: callMasking !== null,
  }),
  markArrived,
  payRide,
  rateRide,
  requestCode,
  requestDataDeletion,
  reverseGeocodePoint: ({ geo }, point) => geo.reverseGeocode(point),
  searchPlaces: ({ geo }, { query, biasPoint }) => geo.searchPlaces(query, biasPoint ?? undefined),
  setDriverOnline,
  setDriverPhoto,
  startRide,
  updateVehicle,
  verifyCode,
  withdrawDataDeletion,
};
