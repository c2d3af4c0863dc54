export const connection = {
  noNetwork: 'No internet connection',
  serverUnreachable: 'Cannot reach Tipahi. Reconnecting…',
  offlineTitle: 'Waiting for a connection',
  offlineMessage: 'Check your mobile data or Wi-Fi. Tipahi opens as soon as you are back online.',
} as const;
