export const payment = {
  title: 'Payment',
  methods: { cash: 'Cash', upi: 'UPI', wallet: 'Wallet' },
  methodLabel: 'Pay with',
  unavailable: 'Unavailable',
  walletShort: 'Your wallet is {{amount, rupees}} short. Add money or pay another way.',
  amountDue: 'To pay',
  paidWith: { cash: 'Paid in cash', upi: 'Paid by UPI', wallet: 'Paid from wallet' },
  tripSummary: '{{distanceM, distance}} · {{durationS, duration}}',
  payWith: {
    cash: 'Pay driver {{amount, rupees}}',
    upi: 'Pay {{amount, rupees}} by UPI',
    wallet: 'Pay {{amount, rupees}} from wallet',
  },
  retryUpi: 'Try UPI again',
  offline: 'You are offline. You can still hand cash to your driver.',
  openFailed: 'Could not open the payment. Check that you have a UPI app.',
  stages: {
    upiPending: {
      title: 'Waiting for your UPI payment',
      message: 'Finish paying in your UPI app, or choose another way to pay.',
    },
    upiFailed: {
      title: 'UPI payment failed',
      message: 'Try again or pay another way. Any money that reaches us late goes to your wallet.',
    },
    cashPending: {
      title: 'Waiting for your driver to confirm',
      message: 'Hand over {{amount, rupees}}. You do not have to wait here.',
    },
    disputed: {
      title: 'Your driver did not get the cash',
      message: 'If you did pay, report it from this ride in Rides. If not, please pay now.',
    },
  },
  ratingPrompt: 'How was your ride with {{name}}?',
  ratingPromptNoName: 'How was your ride?',
  ratingThanks: 'Thanks for your rating',
  submitRating: 'Submit rating',
  viewReceipt: 'View receipt',
} as const;
