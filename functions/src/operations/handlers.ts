import type {
  OperationAccess,
  OperationInput,
  OperationName,
  OperationResult,
} from '@/domain/api/operations';
import type { ServerContext, UserContext } from '@/functions/src/context';
import { createProfile } from '@/functions/src/operations/account/createProfile';
import { confirmCashPayment, disputeCashPayment } from '@/functions/src/operations/money/cashPayments';
import { endRide } from '@/functions/src/operations/money/completeRide';
import { createTopUp } from '@/functions/src/operations/money/createTopUp';
import { payRide } from '@/functions/src/operations/money/payRide';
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
  confirmCashPayment,
  createProfile,
  createTopUp,
  disputeCashPayment,
  endRide,
  getServiceStatus: ({ paymentGateway, callMasking }) => ({
    isPaymentAvailable: paymentGateway !== null,
    isCallAvailable: callMasking !== null,
  }),
  payRide,
  requestCode,
  reverseGeocodePoint: ({ geo }, point) => geo.reverseGeocode(point),
  searchPlaces: ({ geo }, { query, biasPoint }) => geo.searchPlaces(query, biasPoint ?? undefined),
  verifyCode,
};
