export const operatorFares = {
  fields: {
    baseFare: 'Base fare',
    perKm: 'Per km',
    perMin: 'Per minute',
    minFare: 'Minimum fare',
    cancelFee: 'Cancellation fee',
  },
  default: 'Default',
  defaultNotice: 'Default fares apply until you save your own. Check each one against your city’s tariff.',
  editTitle: '{{vehicle}} fares',
  preview: 'Sample trips',
  trip: '{{distanceM, distance}}, {{durationS, duration}}',
  change: '{{previous, rupees}} → {{next, rupees}}',
  review: 'Review and save',
  confirmTitle: 'Save these fares?',
  confirmMessage: 'They apply from the next quote. Booked rides keep their fares.',
  confirm: 'Save fares',
  largeChange:
    'This is a large change: a {{distanceM, distance}} trip goes from {{previousFare, rupees}} to {{fare, rupees}}. Check for a typing slip.',
  cancelFeeGuideline:
    'The cancellation fee is over 10% of the minimum fare. Check that your state allows this.',
  saved: 'Fares saved.',
} as const;
