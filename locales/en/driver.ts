export const driver = {
  tab: 'Drive',
  onlineSwitch: 'Online',
  goOnline: 'Go online',
  useThisPhone: 'Use this phone',
  allowNotifications: 'Turn on notifications',
  statusReason: 'Reason: {{reason}}',
  availability: {
    pending: {
      title: 'Approval pending',
      message: 'We are checking your vehicle and licence. You can go online once you are approved.',
    },
    suspended: {
      title: 'Account suspended',
      message: 'You cannot take rides for now. Contact Tipahi support to sort this out.',
    },
    deletionPending: {
      title: 'Deletion pending',
      message: 'You asked us to delete your data, so you cannot take rides.',
    },
    offline: { title: 'You are offline', message: 'Go online to get rides.' },
    otherPhone: { title: 'Online on another phone', message: 'Rides go to that phone, not this one.' },
    noSignal: { title: 'No signal', message: 'Rides cannot reach you until your internet is back.' },
    locating: { title: 'You are online', message: 'Finding your location…' },
    staleLocation: {
      title: 'Location not updating',
      message: 'Rides cannot reach you until we know where you are.',
    },
    waiting: { title: 'You are online', message: 'Waiting for rides near you.' },
  },
  locationFaults: {
    permissionDenied: {
      message: 'Tipahi needs your location to find rides near you and show riders where you are.',
      action: 'Allow location',
    },
    permissionBlocked: {
      message:
        'Tipahi needs your location to find rides near you and show riders where you are. Allow it in settings.',
      action: 'Open settings',
    },
    locationOff: {
      message: 'Location is switched off on this phone. Switch it on so that Tipahi knows where you are.',
      action: 'Try again',
    },
    approximateOnly: {
      message:
        'Tipahi knows only roughly where you are. Turn on Precise location in settings, so that it can find rides and measure your fare.',
      action: 'Open settings',
    },
    updatesStopped: {
      message: 'Location updates stopped. Tipahi is restarting them. It helps to be under open sky.',
    },
  },
  queuedRide: 'Your last ride is saved on this phone. It is sent as soon as you have signal.',
  silentOffers: 'Notifications are off, so you may not hear a new ride. Turn them on to avoid missing one.',
  battery: {
    title: 'Keep Tipahi running',
    message:
      'Battery saving can stop Tipahi while you use maps, and you would miss rides. In battery settings, choose Tipahi, then “Don’t optimise” or “Unrestricted”.',
    open: 'Open battery settings',
    dismiss: 'Not now',
  },
  disclosure: {
    title: 'Location while you drive',
    message:
      'Tipahi collects location data to find you rides, show riders where you are and measure the fare, even when the app is closed or not in use.',
    onlineOnly: 'Only while you are online',
    onlineOnlyDetail: 'It stops when you go offline and have no ride.',
    visibility: 'Your rider can follow and share the trip',
    visibilityDetail: 'Other riders see a rough position with no name.',
    nextStep: 'Allow it all the time',
    nextStepDetail: 'Your phone asks next. You can drive without it, but updates may stop.',
    decline: 'Not now',
  },
  tracking: {
    runningTitle: 'You are online on Tipahi',
    runningBody: 'Your location is used to find rides and measure the fare.',
    stoppedTitle: 'Your location stopped updating',
    stoppedBody: 'Open Tipahi to start it again. Until then, rides cannot reach you.',
  },
} as const;
