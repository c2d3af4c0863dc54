export const booking = {
  homeTab: 'Home',
  bookTab: 'Book',
  location: {
    permissionNeeded: 'Tipahi needs your location to find your pickup. Allow it, or type your pickup.',
    unavailable: 'We cannot find you. Turn on your phone’s location, or type your pickup.',
    outsideIndia: 'Tipahi runs only in India. Type a pickup there to book a ride.',
    allow: 'Allow location',
    openSettings: 'Open settings',
  },
} as const;
