export const payout = {
  title: 'Payout UPI ID',
  missing: 'Add one to receive your online fares',
  notice:
    'Tipahi sends your UPI and wallet fares to this UPI ID. Check it carefully: a payment cannot be undone.',
  upiId: 'UPI ID',
  upiIdHint: 'You can find it in your UPI app, under your profile.',
  upiIdInvalid: 'Enter a UPI ID like name@bank or 9876543210@upi.',
  saved: 'Payouts will go to {{upiId}}.',
} as const;
