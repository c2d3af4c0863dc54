export const units = {
  metres: '{{value}} ಮೀ',
  kilometres: '{{value}} ಕಿಮೀ',
  seconds: '{{value}} ಸೆಕೆಂಡ್',
  minutes: '{{value}} ನಿಮಿಷ',
  hours: '{{value}} ಗಂಟೆ',
};
