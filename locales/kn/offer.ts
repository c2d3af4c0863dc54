export const offer = {
  title: 'ಹೊಸ ರೈಡ್',
  secondsLeft_one: '{{count}} ಸೆಕೆಂಡ್ ಉಳಿದಿದೆ',
  secondsLeft_other: '{{count}} ಸೆಕೆಂಡ್ ಉಳಿದಿವೆ',
  pickupDistance: '{{pickupDistanceM, distance}} ದೂರ',
  tripLength: '{{estDistanceM, distance}} ರೈಡ್ · {{estDurationS, duration}}',
  accept: 'ಒಪ್ಪಿಕೊಳ್ಳಿ',
  decline: 'ಬೇಡ',
  channelName: 'ಹೊಸ ರೈಡ್‌ಗಳು',
  alertTitle: '{{estFare, rupees}} ಬಾಡಿಗೆಯ ಹೊಸ ರೈಡ್',
  alertBody: '{{pickupLocality}} ಇಂದ {{dropLocality}}. ಪಿಕಪ್ {{pickupDistanceM, distance}} ದೂರ ಇದೆ.',
};
