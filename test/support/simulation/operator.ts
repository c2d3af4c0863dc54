import { DISPUTE_OUTCOMES } from '@/domain/operator/rideActions';

import type { City } from './city';
import { sendRequest } from './network';
import type { Process } from './scheduler';

export const OPERATOR_UID = 'operator';
const reason = 'Checked with both parties';

/** The operator settles disputes, waives some fees, refunds some rides and pays some drivers. */
export async function* reviewRide(city: City, rideId: string): Process {
  const { random } = city;
  const { disputedAt, cancelFee, paidAt, driverId } = city.rides.get(rideId)!;
  const amount = random.drawInteger(1, 5_000);
  const requestId = `review-${rideId}`;
  if (disputedAt) {
    const outcome = random.drawItem(DISPUTE_OUTCOMES);
    yield* sendRequest(city, OPERATOR_UID, 'resolveDispute', { rideId, outcome, reason });
  } else if (cancelFee > 0 && random.drawBoolean(0.3)) {
    yield* sendRequest(city, OPERATOR_UID, 'waiveCancelFee', { rideId, reason });
  } else if (paidAt && random.drawBoolean(0.05)) {
    yield* sendRequest(city, OPERATOR_UID, 'refundRide', { requestId, rideId, amount, reason });
  } else if (driverId && random.drawBoolean(0.05)) {
    const reference = `UTR${random.drawInteger(1e8, 1e9)}`;
    yield* sendRequest(city, OPERATOR_UID, 'recordPayout', { requestId, driverId, amount, reference });
  }
}
