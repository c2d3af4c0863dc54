export const notifications = {
  title: 'Notifications',
  channelName: 'Ride updates and messages',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Updates about your rides and payments will show here.',
  markAllRead: 'Mark all as read',
  readLabel: '{{title}}. {{body}} {{time}}',
  unreadLabel: 'Unread. {{title}}. {{body}} {{time}}',
  permissionMessage: 'Turn on notifications to get ride updates and messages while you use other apps.',
  turnOn: 'Turn on',
} as const;
