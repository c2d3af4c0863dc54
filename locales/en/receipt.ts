export const receipt = {
  title: 'Receipt',
  share: 'Share receipt',
  shareTitle: 'Tipahi receipt',
  shareLine: '{{label}}: {{value}}',
  shareFailed: 'Could not share the receipt. Please try again.',
  notPaid: 'Not paid yet',
  cashPending: 'Driver to confirm cash',
  vehicle: 'Vehicle',
  vehicleValue: '{{vehicleType}} · {{regNumber, plate}}',
  driver: 'Driver',
  rideId: 'Ride ID',
  fareTitle: 'Fare details',
  refunded: 'Refunded to wallet',
  total: 'Total',
  lines: {
    base: 'Base fare',
    distance: '{{km}} km × {{perKm, rupees}}/km',
    time: '{{time}} × {{perMin, rupees}}/min',
    minimum: 'Up to the {{minFare, rupees}} minimum',
    rounding: 'Rounding',
    cap_discount: 'Fare cap discount',
    cancel_fee: 'Earlier cancellation fee',
  },
  minutesAndSeconds: '{{minutes}} min {{seconds}} sec',
  explanations: {
    same: 'The fare is the same as the estimate.',
    capped:
      'The ride was longer than expected, so the fare stops at 1.5 times the {{estFare, rupees}} estimate.',
    minimum: 'The ride was short, so the minimum fare applies instead of the {{estFare, rupees}} estimate.',
    moreDistance:
      'The fare is above the {{estFare, rupees}} estimate because the ride was {{distanceM, distance}} longer.',
    moreTime:
      'The fare is above the {{estFare, rupees}} estimate because the ride took {{durationS, duration}} more.',
    lessDistance:
      'The fare is below the {{estFare, rupees}} estimate because the ride was {{distanceM, distance}} shorter.',
    lessTime:
      'The fare is below the {{estFare, rupees}} estimate because the ride took {{durationS, duration}} less.',
  },
  gapNote: 'GPS dropped out, so {{distanceM, distance}} of the distance is estimated.',
} as const;
