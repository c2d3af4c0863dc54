export const payment = {
  title: 'ಪೇಮೆಂಟ್',
  methods: { cash: 'ಕ್ಯಾಶ್', upi: 'UPI', wallet: 'ವಾಲೆಟ್' },
  methodLabel: 'ಪೇಮೆಂಟ್ ವಿಧಾನ',
  unavailable: 'ಸದ್ಯಕ್ಕೆ ಇಲ್ಲ',
  walletShort: 'ವಾಲೆಟ್‌ನಲ್ಲಿ {{amount, rupees}} ಕಡಿಮೆ ಇದೆ. ಹಣ ಹಾಕಿ ಅಥವಾ ಬೇರೆ ರೀತಿ ಪೇಮೆಂಟ್ ಮಾಡಿ.',
  amountDue: 'ಕೊಡಬೇಕಾದ ಹಣ',
  paidWith: { cash: 'ಕ್ಯಾಶ್ ಪೇಮೆಂಟ್ ಆಗಿದೆ', upi: 'UPI ಪೇಮೆಂಟ್ ಆಗಿದೆ', wallet: 'ವಾಲೆಟ್ ಪೇಮೆಂಟ್ ಆಗಿದೆ' },
  tripSummary: '{{distanceM, distance}} · {{durationS, duration}}',
  payWith: {
    cash: 'ಡ್ರೈವರ್‌ಗೆ {{amount, rupees}} ಕೊಡಿ',
    upi: 'UPI ಮೂಲಕ {{amount, rupees}} ಕೊಡಿ',
    wallet: 'ವಾಲೆಟ್‌ನಿಂದ {{amount, rupees}} ಕೊಡಿ',
  },
  retryUpi: 'UPI ಮತ್ತೆ ಟ್ರೈ ಮಾಡಿ',
  offline: 'ಇಂಟರ್ನೆಟ್ ಇಲ್ಲ. ಆದರೂ ಡ್ರೈವರ್‌ಗೆ ಕ್ಯಾಶ್ ಕೊಡಬಹುದು.',
  openFailed: 'ಪೇಮೆಂಟ್ ತೆರೆಯಲಿಲ್ಲ. ಫೋನ್‌ನಲ್ಲಿ UPI ಆ್ಯಪ್ ಇದೆಯಾ ಚೆಕ್ ಮಾಡಿ.',
  stages: {
    upiPending: {
      title: 'ನಿಮ್ಮ UPI ಪೇಮೆಂಟ್‌ಗೆ ಕಾಯುತ್ತಿದ್ದೇವೆ',
      message: 'UPI ಆ್ಯಪ್‌ನಲ್ಲಿ ಪೇಮೆಂಟ್ ಮುಗಿಸಿ, ಅಥವಾ ಬೇರೆ ವಿಧಾನ ಆರಿಸಿ.',
    },
    upiFailed: {
      title: 'UPI ಪೇಮೆಂಟ್ ಫೇಲ್ ಆಗಿದೆ',
      message: 'ಮತ್ತೆ ಟ್ರೈ ಮಾಡಿ ಅಥವಾ ಬೇರೆ ರೀತಿ ಕೊಡಿ. ನಮಗೆ ತಡವಾಗಿ ಬಂದ ಹಣ ನಿಮ್ಮ ವಾಲೆಟ್‌ಗೆ ಹೋಗುತ್ತದೆ.',
    },
    cashPending: { title: 'ಡ್ರೈವರ್ ಕನ್ಫರ್ಮ್ ಮಾಡಬೇಕಿದೆ', message: '{{amount, rupees}} ಕೊಡಿ. ನೀವು ಇಲ್ಲಿ ಕಾಯಬೇಕಿಲ್ಲ.' },
    disputed: {
      title: 'ಡ್ರೈವರ್‌ಗೆ ಕ್ಯಾಶ್ ಸಿಕ್ಕಿಲ್ಲ',
      message: 'ಹಣ ಕೊಟ್ಟಿದ್ದರೆ “ರೈಡ್‌ಗಳು” ಪುಟದಲ್ಲಿ ಈ ರೈಡ್ ತೆರೆದು ದೂರು ಕೊಡಿ. ಇಲ್ಲದಿದ್ದರೆ ಈಗ ಪೇಮೆಂಟ್ ಮಾಡಿ.',
    },
  },
  ratingPrompt: '{{name}} ಜೊತೆ ರೈಡ್ ಹೇಗಿತ್ತು?',
  ratingPromptNoName: 'ರೈಡ್ ಹೇಗಿತ್ತು?',
  ratingThanks: 'ರೇಟಿಂಗ್‌ಗೆ ಧನ್ಯವಾದ',
  submitRating: 'ರೇಟಿಂಗ್ ಕಳಿಸಿ',
  viewReceipt: 'ರಸೀದಿ ನೋಡಿ',
};
