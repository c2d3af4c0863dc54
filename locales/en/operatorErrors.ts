/** Refusals that only an operator can receive. `errors` includes them. */
export const operatorErrors = {
  account_deleted: 'This account has been deleted.',
  fee_being_paid:
    'The rider is paying this fee with another ride. Once that ride is paid, refund the fee from it.',
  fee_not_due: 'This fee is no longer due. If it was paid, refund it from the ride that paid it.',
  payout_already_recorded: 'A payout with this reference is already recorded for this driver.',
  payout_too_large: 'This driver is owed only {{maxAmount, rupees}}.',
  refund_too_large: 'Only {{maxAmount, rupees}} of this ride can still be refunded.',
  request_conflict: 'This has already been done, with other details. Check the record first.',
  ride_not_disputed: 'This ride is no longer in dispute.',
  rider_balance_too_low: 'The rider’s wallet has only {{balance, rupees}}.',
  vehicle_changed: 'The driver has just changed the vehicle details. Check them again.',
} as const;
