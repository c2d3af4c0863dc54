export const offer = {
  title: 'New ride',
  secondsLeft_one: '{{count}} second left',
  secondsLeft_other: '{{count}} seconds left',
  pickupDistance: '{{pickupDistanceM, distance}} away',
  tripLength: '{{estDistanceM, distance}} trip · {{estDurationS, duration}}',
  accept: 'Accept',
  decline: 'Decline',
  channelName: 'New rides',
  alertTitle: 'New ride for {{estFare, rupees}}',
  alertBody: '{{pickupLocality}} to {{dropLocality}}. Pickup is {{pickupDistanceM, distance}} away.',
} as const;
