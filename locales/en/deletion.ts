export const deletion = {
  title: 'Delete my data',
  removedTitle: 'What is deleted',
  removed: {
    rider: 'Your name, number, email, places, contacts, messages, notifications and routes.',
    driver:
      'Your name, number, email, photo, vehicle, licence, places, contacts, messages, notifications and routes.',
  },
  keptTitle: 'What stays',
  kept: 'Ride and payment records, for our accounts. They keep no name, number or address of yours.',
  timingTitle: 'You have {{graceDays}} days to change your mind',
  timing: 'You cannot start a new ride in that time. After it, this cannot be undone.',
  moneyTitle: 'Use or settle this first',
  moneyMessage: 'Once your data is deleted, we cannot link this money to you.',
  openAmounts: {
    walletBalance: 'In your wallet',
    unpaidRides: 'Unpaid rides',
    cancelFees: 'Cancellation fees due',
    owedToDriver: 'Tipahi owes you',
    owedByDriver: 'You owe Tipahi',
  },
  moneyError: 'We could not check your balance and dues.',
  confirmTitle: 'Delete your data?',
  confirmMessage:
    'Your account and personal details will be deleted on {{date}}. Ride and payment records stay, without your name.',
  confirm: 'Yes, delete',
  keepAccount: 'Keep my account',
  pendingTitle: 'Deletion pending',
  pendingDate: 'Your data will be deleted on {{date}}.',
  pendingMessage:
    'Your data will be deleted on {{date}}. Until then you cannot start a new ride, and you can still change your mind.',
  review: 'Review or withdraw',
  withdrawn: 'Your account will not be deleted.',
  page: {
    intro:
      'Enter the mobile number of your Tipahi account. We will confirm it by SMS, then delete your data after {{graceDays}} days.',
    money: 'Use any wallet balance and settle any dues first. Afterwards we cannot link that money to you.',
    withdrawHint: 'To keep your account, sign in to the Tipahi app before then and open Account.',
    noAccountTitle: 'Nothing to delete',
    noAccount: 'Tipahi has no account for this number.',
  },
} as const;
