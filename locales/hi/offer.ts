export const offer = {
  title: 'नई राइड',
  secondsLeft_one: '{{count}} सेकंड बचा',
  secondsLeft_other: '{{count}} सेकंड बचे',
  pickupDistance: '{{pickupDistanceM, distance}} दूर',
  tripLength: '{{estDistanceM, distance}} की राइड · {{estDurationS, duration}}',
  accept: 'राइड लें',
  decline: 'छोड़ें',
  channelName: 'नई राइड',
  alertTitle: '{{estFare, rupees}} की नई राइड',
  alertBody: '{{pickupLocality}} से {{dropLocality}}। पिकअप {{pickupDistanceM, distance}} दूर है।',
};
